import type {ReactElement} from 'react';
import {Segments} from '../../controls/Segments';
import {correctKey, correctTempo} from '../../flows/corrections';
import {keyLabel, spoken} from '../../labels/music';
import {bpmLabel} from '../../labels/units';
import {Detail, Stack} from '../../Primitives';
import {isSameKey, keyOf, type Song, tempoOf} from '../../records/song';
import {useAppDispatch} from '../hooks';

interface GuessesProps {
  label: string;
  texts: string[];
  /** Negative for none. */
  chosen: number;
  onChoose(index: number): void;
}

function Guesses({label, texts, chosen, onChoose}: GuessesProps): ReactElement | null {
  return texts.length === 0 ? null : (
    <Stack>
      <Detail aria-hidden>{label}</Detail>
      <Segments
        label={label}
        columns={texts.length}
        segments={texts.map((text, value) => ({value, label: text, spoken: spoken(text)}))}
        value={chosen}
        onChange={onChoose}
      />
    </Stack>
  );
}

export function KeyGuesses({song}: {song: Song}): ReactElement {
  const dispatch = useAppDispatch();
  const guesses = song.keyGuesses ?? [];
  return (
    <Guesses
      label="Likeliest keys"
      texts={guesses.map(keyLabel)}
      chosen={guesses.findIndex(guess => isSameKey(guess, keyOf(song)))}
      onChoose={index => dispatch(correctKey(guesses[index]))}
    />
  );
}

export function TempoGuesses({song}: {song: Song}): ReactElement {
  const dispatch = useAppDispatch();
  // The detected tempo alone is no choice.
  const guesses = song.bpmGuesses?.some(bpm => bpm !== song.bpm) ? song.bpmGuesses : [];
  const texts = guesses.map(bpmLabel);
  return (
    <Guesses
      label="Likeliest tempos"
      texts={texts}
      chosen={texts.indexOf(bpmLabel(tempoOf(song) ?? 0))}
      onChoose={index => dispatch(correctTempo(guesses[index]))}
    />
  );
}
