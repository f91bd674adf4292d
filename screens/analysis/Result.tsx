import {type ReactElement, useState} from 'react';
import {Button} from '../../controls/Button';
import {keyLabel} from '../../labels/music';
import {bpmLabel} from '../../labels/units';
import {Body, Heading, Row, Stack} from '../../Primitives';
import {detectedKeyOf, keyOf, type Song, tempoOf} from '../../records/song';
import {KeyGuesses, TempoGuesses} from './Guesses';
import {KeyCorrection} from './KeyCorrection';
import {TempoCorrection} from './TempoCorrection';

type Part = 'key' | 'tempo';

interface ResultProps {
  song: Song;
  /** The correction that is open at first. */
  first?: Part;
}

/** The key and tempo, and their corrections. Guesses are offered unasked where analysis was unsure. */
export function Result({song, first}: ResultProps): ReactElement {
  const [key, bpm] = [keyOf(song), tempoOf(song)];
  const [open, setOpen] = useState<Part | null>(first ?? null);
  const tempo = bpm === null ? 'no steady tempo' : bpmLabel(bpm);
  const toggle = (part: Part): ReactElement => (
    <Button
      grow
      label={`Wrong ${part}?`}
      text={`Wrong ${part}?`}
      selected={open === part}
      onPress={() => setOpen(open === part ? null : part)}
    />
  );
  return (
    <>
      {(song.analysisState === 'done' || key || bpm !== null) && (
        <Stack aria-live="polite">
          <Heading>{key ? `Key: ${keyLabel(key)}, ${tempo}` : 'Key uncertain'}</Heading>
          {!key && <Body>{`Choose a key by ear. Found ${tempo}.`}</Body>}
        </Stack>
      )}
      {/* Above their buttons: the sheet grows upwards, so those stay under the finger. */}
      {(open ? open === 'key' : !detectedKeyOf(song)) && <KeyGuesses song={song} />}
      {(open ? open === 'tempo' : song.bpm === undefined) && <TempoGuesses song={song} />}
      {open === 'key' && <KeyCorrection song={song} />}
      {open === 'tempo' && <TempoCorrection song={song} />}
      <Row>
        {toggle('key')}
        {toggle('tempo')}
      </Row>
    </>
  );
}
