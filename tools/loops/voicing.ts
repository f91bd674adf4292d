import {pitchClass} from '../../theory/scales';
import type {Chord} from './chords';

type Voicing = number[];

const ascending = (keys: number[]): number[] => [...keys].sort((a, b) => a - b);
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Every close-position inversion. A five-note chord leaves its root to the bass. */
function inversions(intervals: number[]): Voicing[] {
  const tones = ascending(intervals.slice(-4).map(pitchClass));
  return tones.map((_, turn) => [...tones.slice(turn), ...tones.slice(0, turn).map(t => t + 12)]);
}

/** The shapes that each kind may choose from, in semitones above the chord's root. */
const SHAPES = {
  close: inversions,
  rooted: (intervals: number[]) =>
    inversions(intervals).map(shape => [shape[0] < 7 ? -12 : 0, ...shape]),
  open: (intervals: number[]) =>
    inversions(intervals).map(shape =>
      ascending(shape.map((tone, index) => (index === shape.length - 2 ? tone - 12 : tone))),
    ),
  shell: ([root, third, fifth, seventh = fifth]: number[]) => [
    ascending([root, third, seventh]),
    ascending([root, seventh, third + 12]),
  ],
  barre: ([root, third, fifth, seventh = 12, colour = fifth]: number[]) => [
    ascending([root, fifth, seventh, third + 12, pitchClass(colour) + 12]),
    ascending([root, fifth, seventh, third + 12, fifth + 12, 24]),
  ],
  power: ([root, , fifth]: number[]) => [[root, fifth, 12]],
};

export type VoicingKind = keyof typeof SHAPES;

const centreOf = (voicing: Voicing): number => sum(voicing) / voicing.length;

/** Counts what players avoid: a semitone on top, minor ninths, and narrow intervals low down. */
function roughness(voicing: Voicing): number {
  const top = voicing.length - 1;
  return (
    Number(voicing[top] - voicing[top - 1] === 1) +
    voicing.filter(key => voicing.includes(key + 13)).length +
    voicing.filter((key, index) => key < 48 && voicing[index + 1] - key < 5).length
  );
}

function movement(from: Voicing, to: Voicing): number {
  const toNearest = (a: Voicing, b: Voicing): number =>
    sum(a.map(key => Math.min(...b.map(other => Math.abs(other - key)))));
  const topLine = Math.abs(from[from.length - 1] - to[to.length - 1]);
  return (toNearest(from, to) + toNearest(to, from) + topLine) / 2;
}

function candidates(chord: Chord, kind: VoicingKind, around: number): Voicing[] {
  return SHAPES[kind](chord.intervals).map(shape => {
    const root = chord.root + 12 * Math.round((around - chord.root - centreOf(shape)) / 12);
    return shape.map(tone => root + tone);
  });
}

interface Path {
  voicings: Voicing[];
  cost: number;
}

const cheapest = (paths: Path[]): Path => paths.reduce((a, b) => (b.cost < a.cost ? b : a));

/** A voicing for each chord, with the least movement all the way round the loop. */
export function voiceChords(chords: Chord[], kind: VoicingKind, around: number): Voicing[] {
  const extend = ({voicings, cost}: Path, next: Voicing): Path => ({
    voicings: [...voicings, next],
    cost:
      cost +
      movement(voicings[voicings.length - 1], next) +
      12 * roughness(next) +
      Math.abs(centreOf(next) - around) / 2,
  });
  const [openings, ...rest] = chords.map(chord => candidates(chord, kind, around));
  const rounds = openings.flatMap(opening =>
    [...rest, [opening]].reduce(
      (paths, choices) => choices.map(next => cheapest(paths.map(path => extend(path, next)))),
      [{voicings: [opening], cost: 0}],
    ),
  );
  return cheapest(rounds).voicings.slice(0, -1);
}
