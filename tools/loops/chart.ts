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

function firstHeard({start}: Chord, {band}: Arrangement): number {
  const pushes = band.flatMap(part => part.notes).filter(note => note.pushedFrom === start);
  return Math.min(start, ...pushes.map(note => note.start));
}

/** The chords that the app shows, in terms of the loop's key. */
export function chartOf(loop: Loop, arrangement: Arrangement): Change[] {
  const beats = loop.bars * BEATS_PER_BAR;
  // The next pass's first chord may be pushed into this one.
  const chords = [...arrangement.chords, {...arrangement.chords[0], start: beats}];
  const keyStep = Note.get(rootName(loop)[0]).step;
  return chords
    .map(chord => ({
      beat: Number(firstHeard(chord, arrangement).toFixed(3)),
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
