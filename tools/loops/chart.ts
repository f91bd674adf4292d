import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {Note} from 'tonal';
import {LOOPS} from '../../loops/catalogue';
import type {Change} from '../../loops/chart';
import {BEATS_PER_BAR, type Loop} from '../../loops/loop';
import {pitchClass} from '../../theory/scales';
import {rootName} from '../../theory/spelling';
import {arrange, type Arrangement} from './arrange';
import type {Chord} from './chords';
import {scoreOf} from './score';

const has = ({root, intervals}: Chord, key: number): boolean =>
  intervals.some(interval => pitchClass(root + interval - key) === 0);

/** A chord is pushed when a note that is new with it comes in the beat before, and is held over. */
function firstHeard(chord: Chord, before: Chord, {band, bass}: Arrangement): number {
  const pushes = [...band, bass]
    .flatMap(part => part.notes)
    .filter(({key, dead}) => !dead && has(chord, key) && !has(before, key))
    .filter(({start, length}) => start > chord.start - 1 && start + length > chord.start + 1e-6);
  return Math.min(chord.start, ...pushes.map(note => note.start));
}

/** The chords that the app shows, in terms of the loop's key. */
export function chartOf(loop: Loop, arrangement: Arrangement): Change[] {
  const beats = loop.bars * BEATS_PER_BAR;
  // The next pass's first chord may be pushed into this one.
  const chords = [...arrangement.chords, {...arrangement.chords[0], start: beats}];
  const keyStep = Note.get(rootName(loop)[0]).step;
  return chords
    .map((chord, i) => ({
      beat: i === 0 ? 0 : Number(firstHeard(chord, chords[i - 1], arrangement).toFixed(3)),
      degree: ((Note.get(chord.tonic).step - keyStep + 7) % 7) + 1,
      semitones: pitchClass(chord.root - loop.keyRoot),
      quality: chord.quality.replace(/b(?=\d)/g, '♭').replace(/#/g, '♯'),
    }))
    .filter(change => change.beat < beats);
}

export function writeCharts(): void {
  const lines = LOOPS.map(
    loop => `"${loop.slug}":${JSON.stringify(chartOf(loop, arrange(loop, scoreOf(loop.slug))))}`,
  );
  writeFileSync(join(__dirname, '../../loops/charts.json'), `{\n${lines.join(',\n')}\n}\n`);
}
