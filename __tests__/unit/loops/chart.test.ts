import fc from 'fast-check';
import {Note} from 'tonal';
import {spokenChord} from '../../../labels/chords';
import {LOOPS} from '../../../loops/catalogue';
import {changesOf, passageAt, passagesOf} from '../../../loops/chart';
import {chordIn} from '../../../theory/chords';
import {arrange} from '../../../tools/loops/arrange';
import {chartOf} from '../../../tools/loops/chart';
import {scoreOf} from '../../../tools/loops/score';

const loopOf = slug => LOOPS.find(loop => loop.slug === slug);
const nameIn = (key, chord) => chord && chordIn(key, chord).rootName + chord.quality;
const ascii = name => name.replace(/♭/g, 'b').replace(/♯/g, '#');

function shownAt(slug, ms, range = null) {
  const loop = loopOf(slug);
  const {chord, next, bar} = passageAt(passagesOf(loop, range), ms);
  return [nameIn(loop, chord), nameIn(loop, next), bar];
}

test.each(LOOPS)('$slug has the chart of its score, and is spelt as written', loop => {
  const arrangement = arrange(loop, scoreOf(loop.slug));
  expect(changesOf(loop)).toEqual(chartOf(loop, arrangement));
  expect(changesOf(loop).map(chord => ascii(nameIn(loop, chord)))).toEqual(
    arrangement.chords.map(({tonic, quality}) => tonic + quality),
  );
});

test('in any key, a root is named for its pitch with at most one accidental', () => {
  for (const loop of LOOPS) {
    for (let keyRoot = 0; keyRoot < 12; keyRoot++) {
      const chords = changesOf(loop).map(chord => chordIn({keyRoot, mode: loop.mode}, chord));
      expect(
        chords.filter(
          ({root, rootName}) => rootName.length > 2 || Note.chroma(ascii(rootName)) !== root,
        ),
      ).toEqual([]);
    }
  }
});

test.each([
  [0, 'C6 F6 F♯dim7'],
  [1, 'D♭6 G♭6 Gdim7'],
  [4, 'E6 A6 A♯dim7'],
])('a raised fourth stays one in key %d', (keyRoot, names) => {
  const changes = changesOf(loopOf('uptown-stroll'));
  const chords = [0, 52, 54].map(beat => changes.find(change => change.beat === beat));
  expect(chords.map(chord => nameIn({keyRoot, mode: 'major'}, chord)).join(' ')).toBe(names);
});

test('a pushed chord comes early, round the end of the loop too', () => {
  // Bar 11 has C9 on its third beat, at 25.2 s, and the guitar takes it a sixteenth early.
  expect(shownAt('harbour-samba', 25_040)).toEqual(['Gm7', 'C9', 11]);
  expect(shownAt('harbour-samba', 25_050)).toEqual(['C9', 'Fmaj7', 11]);
  const loop = {...LOOPS[0], bars: 2};
  const arrangement = arrange(loop, {
    chords: 'Am | G',
    drums: {kit: 'standard', patterns: {beat: {kick: 'x . x .'}}, form: 'beat beat'},
    band: [{sound: 'piano', level: 0, voicing: 'close', around: 'E4', rhythm: 'x . . .x>'}],
    bass: {sound: 'fingered', notes: 'A1 - - - | G1 - - -'},
  });
  expect(chartOf(loop, arrangement).map(change => change.beat)).toEqual([0, 3.5, 7.5]);
});

test.each([
  ['the next chord passes over bars that hold', 0, null, ['Am7', 'Dm9', 1]],
  ['the last chord leads to the first', 32_000, null, ['E7', 'Am7', 16]],
  [
    'before B, the next chord is the one at A',
    14_500,
    {aMs: 12_000, bMs: 16_000},
    ['Em7', 'Dm9', 8],
  ],
  ['the chord after B never shows', 16_000, {aMs: 12_000, bMs: 16_000}, ['Em7', 'Dm9', 8]],
  ['a range of one chord has no next', 500, {aMs: 0, bMs: 4000}, ['Am7', undefined, 1]],
])('%s', (_, ms, range, shown) => {
  expect(shownAt('night-shift-funk', ms, range)).toEqual(shown);
});

test('markers rounded to a bar line show that bar and nothing beyond the range', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LOOPS),
      fc.nat(5),
      fc.integer({min: 1, max: 3}),
      (loop, first, bars) => {
        const [aMs, bMs] = [first, first + bars].map(bar => Math.round((bar * 240_000) / loop.bpm));
        const passages = passagesOf(loop, {aMs, bMs});
        expect([aMs, bMs].map(ms => passageAt(passages, ms).bar)).toEqual([
          first + 1,
          first + bars,
        ]);
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['B♭', 'm7♭5', 'B flat minor 7 flat 5'],
  ['F♯', '9sus4', 'F sharp 9 sus 4'],
  ['C', 'maj7', 'C major 7'],
  ['A', '7♯5', 'A 7 sharp 5'],
  ['E', 'dim7', 'E diminished 7'],
])('%s%s is read out as %s', (rootName, quality, words) => {
  expect(spokenChord({rootName, quality})).toBe(words);
});
