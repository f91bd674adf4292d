import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {useTheme} from 'styled-components/native';
import {keyLabel} from '../../labels/music';
import {timeLabel} from '../../labels/time';
import {bpmLabel} from '../../labels/units';
import {Detail, Heading} from '../../Primitives';
import {keyOf, type Song, tempoOf} from '../../records/song';

const PROBLEMS = {available: null, unavailable: 'Unavailable', unplayable: 'Cannot be played'};

export function SongRow({song, onPress}: {song: Song; onPress(): void}): ReactElement {
  const theme = useTheme();
  const [key, bpm, problem] = [keyOf(song), tempoOf(song), PROBLEMS[song.availability]];
  const facts = [
    song.artist,
    key && keyLabel(key),
    bpm && bpmLabel(bpm),
    song.style ?? timeLabel(song.durationMs),
    song.difficulty,
  ];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => ({backgroundColor: pressed ? theme.panel : theme.ground, padding: 10})}
    >
      <Heading numberOfLines={2}>{song.title}</Heading>
      <Detail style={problem ? {color: theme.attention} : null}>
        {problem ?? facts.filter(Boolean).join(' · ')}
      </Detail>
    </Pressable>
  );
}
