import {findLoop} from '../loops/songs';
import {keyOf, type Song, tempoOf} from '../records/song';
import {pitchClass} from '../theory/scales';
import {rootName} from '../theory/spelling';
import {keyLabel} from './music';
import {timeLabel} from './time';
import {bpmLabel, signedLabel, UNIT_LABELS} from './units';

export const DIFFICULTY_NAMES = {easy: 'Easy', medium: 'Medium', hard: 'Hard'};

export const AVAILABILITY_PROBLEMS = {
  available: null,
  unavailable: 'Unavailable',
  unplayable: 'Cannot be played',
};

function joined(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "A minor → G minor", or "A → G minor". Where the key is not known, `unknown` and the shift. */
export function heardKeyLabel(
  song: Song,
  {unknown = '', short = false}: {unknown?: string; short?: boolean},
): string {
  const [key, shift] = [keyOf(song) ?? findLoop(song.id), song.pitchSemitones];
  if (!key) {
    return joined([unknown, shift !== 0 && `${signedLabel(shift)} st`]);
  }
  const heard = {mode: key.mode, keyRoot: pitchClass(key.keyRoot + shift)};
  return shift === 0
    ? keyLabel(key)
    : `${short ? rootName(key) : keyLabel(key)} → ${keyLabel(heard)}`;
}

/** "88 BPM · 70 %". */
export function heardTempoLabel(song: Song): string {
  const bpm = tempoOf(song);
  return joined([
    bpm !== null && bpmLabel(bpm),
    song.speedPct !== 100 && UNIT_LABELS.pct(song.speedPct),
  ]);
}

/** The line under a song's title. It may be cut short, so a changed speed or pitch comes first. */
export function songFacts(song: Song): string {
  const heard = [heardKeyLabel(song, {short: true}), heardTempoLabel(song)];
  const isAltered = song.speedPct !== 100 || song.pitchSemitones !== 0;
  return joined([
    ...(isAltered ? [...heard, song.artist] : [song.artist, ...heard]),
    song.style ?? timeLabel(song.durationMs),
    song.difficulty && DIFFICULTY_NAMES[song.difficulty],
  ]);
}
