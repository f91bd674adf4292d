import {findLoop} from '../loops/songs';
import {keyOf, type Song, tempoOf} from '../records/song';
import {keyLabel} from './music';
import {timeLabel} from './time';
import {bpmLabel} from './units';

export const DIFFICULTY_NAMES = {easy: 'Easy', medium: 'Medium', hard: 'Hard'};

export const AVAILABILITY_PROBLEMS = {
  available: null,
  unavailable: 'Unavailable',
  unplayable: 'Cannot be played',
};

/** The line under a song's title. */
export function songFacts(song: Song): string {
  const [key, bpm] = [findLoop(song.id) ?? keyOf(song), tempoOf(song)];
  return [
    song.artist,
    key && keyLabel(key),
    bpm && bpmLabel(bpm),
    song.style ?? timeLabel(song.durationMs),
    song.difficulty && DIFFICULTY_NAMES[song.difficulty],
  ]
    .filter(Boolean)
    .join(' · ');
}
