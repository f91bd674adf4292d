import fc from 'fast-check';
import {LOOPS} from '../../../loops/catalogue';
import {pitchClass} from '../../../theory/scales';
import {arrange} from '../../../tools/loops/arrange';
import {readChords} from '../../../tools/loops/chords';
import {readGrid} from '../../../tools/loops/grid';
import {perform} from '../../../tools/loops/perform';
import {keyOf} from '../../../tools/loops/pitch';
import {voiceChords} from '../../../tools/loops/voicing';

const loop = {...LOOPS[0], bpm: 120, bars: 2};
const arranged = changes =>
  arrange(loop, {
    chords: 'C | F',
    drums: {kit: 'standard', patterns: {beat: {kick: 'x . x .'}}, form: 'beat beat'},
    band: [],
    bass: {sound: 'fingered', notes: 'C2 - - -'},
    ...changes,
  });
const bassOf = notes => arranged({bass: {sound: 'fingered', notes}}).bass;
const compingOf = rhythm =>
  arranged({band: [{sound: 'piano', level: 0, voicing: 'close', around: 'E4', strumMs: 9, rhythm}]})
    .band[0];
const times = (text, bars, swing?) =>
  readGrid(text, /x/, bars, swing).map(({start, length}) => [start, length]);
const starts = (text, swing) => times(text, 1, swing).map(([start]) => +start.toFixed(3));
const classes = notes => notes.map(note => pitchClass(note.key)).sort((a, b) => a - b);

describe('the grid', () => {
  it('shares a beat among its cells, and ties over the bar line', () => {
    expect(times('x-.x . . .x | - x . .', 2)).toEqual([
      [0, 0.5],
      [0.75, 0.25],
      [3.5, 1.5],
      [5, 1],
    ]);
  });

  it('repeats a bar at % and a phrase to the end', () => {
    expect(times('x . . . | % \n . x . .', 6).map(([at]) => at)).toEqual([0, 4, 9, 12, 16, 21]);
  });

  it('swings eighths or sixteenths, and leaves triplets alone', () => {
    expect(starts('xx xxx . .', {unit: 8, ratio: 0.6})).toEqual([0, 0.6, 1, 1.333, 1.667]);
    expect(starts('xxxx xx . .', {unit: 16, ratio: 0.6})).toEqual([0, 0.3, 0.5, 0.8, 1, 1.5]);
  });
});

describe('a written line', () => {
  it('has accents, ghost notes, staccato and dead notes', () => {
    const [plain, accent, ghost, short, dead] = bassOf("E1 F#1! Bb1? A1'x").notes;
    expect([plain, accent, ghost, short, dead].map(({key}) => key)).toEqual([28, 30, 34, 33, 33]);
    expect(accent.velocity).toBeGreaterThan(plain.velocity);
    expect(ghost.velocity).toBeLessThan(plain.velocity);
    expect(short.length).toBeLessThan(0.3);
    expect([short.dead, dead.dead]).toEqual([false, true]);
  });

  it('is played loosely, the same every time, and never before the first beat', () => {
    const part = bassOf("E1E1E1E1'E1E1E1E1 E1E1 E1 E1");
    const played = perform(loop, part);
    const strays = played.map(({onSec}, i) => Math.abs(onSec - part.notes[i].start / 2));
    expect(perform(loop, part)).toEqual(played);
    expect(Math.max(...strays)).toBeGreaterThan(0.001);
    expect(Math.max(...strays)).toBeLessThan(0.006);
    played.forEach(({onSec}, i) =>
      expect(onSec).toBeGreaterThanOrEqual(played[i - 1]?.offSec ?? 0),
    );
  });
});

describe('comping', () => {
  it('pushes the coming chord, round the end of the loop too', () => {
    const {notes} = compingOf('. . . .x>');
    expect(classes(notes.slice(0, 3))).toEqual([0, 5, 9]);
    expect(classes(notes.slice(3))).toEqual([0, 4, 7]);
  });

  it('lets go of a chord when the harmony moves on', () => {
    expect(compingOf('x - - - | - - - -').notes.map(({length}) => length)).toEqual([4, 4, 4]);
  });

  it('strums down and up, and picks single voices', () => {
    const order = perform(loop, compingOf('x u 13 4')).sort((a, b) => a.onSec - b.onSec);
    expect(order.slice(0, 9).map(({key}) => key)).toEqual([60, 64, 67, 67, 64, 60, 60, 67, 72]);
  });

  it('moves no voice more than a tone from ii through V to I and back', () => {
    const voicings = voiceChords(readChords('Dm7 | G7 | Cmaj7 | G7', 4), 'close', keyOf('E4'));
    voicings.forEach((voicing, i) =>
      voicing.forEach((key, voice) =>
        expect(Math.abs(key - voicings[(i + 1) % 4][voice])).toBeLessThanOrEqual(2),
      ),
    );
  });

  it('voices any progression with its own tones, near the asked pitch', () => {
    const name = fc
      .tuple(
        fc.constantFrom('C', 'Db', 'E', 'F#', 'Bb'),
        fc.constantFrom('', 'm', '6', '7', 'm7b5', 'maj9', '7#9', '13'),
      )
      .map(parts => parts.join(''));
    const kind = fc.constantFrom('close', 'rooted', 'open', 'shell', 'barre', 'power');
    fc.assert(
      fc.property(fc.array(name, {minLength: 1, maxLength: 8}), kind, (names, chosen) => {
        const chords = readChords(names.join('|'), names.length);
        voiceChords(chords, chosen, 60).forEach((voicing, i) => {
          const tones = chords[i].intervals.map(step => pitchClass(chords[i].root + step));
          expect(tones).toEqual(expect.arrayContaining(voicing.map(pitchClass)));
          expect(new Set(voicing).size).toBe(voicing.length);
          const centre = voicing.reduce((a, b) => a + b) / voicing.length;
          expect(Math.abs(centre - 60)).toBeLessThanOrEqual(6);
        });
      }),
      {seed: 1},
    );
  });
});

it.each([
  [() => bassOf('E1 E1 E1 E1 | E1 E1 E1'), 'Bar 2, "E1 E1 E1", has 3 beats'],
  [() => bassOf('E1 H1 E1 E1'), 'Cannot read "H1" in bar 1'],
  [() => bassOf('E1 . - E1'), 'holds nothing'],
  [() => bassOf('E1 . . . | % | %'), 'do not fill 2'],
  [() => arranged({chords: 'C | Fmn'}), '"Fmn" is not a known chord'],
  [() => arranged({chords: 'C | F/A'}), '"F/A" is not a known chord'],
  [() => arranged({chords: 'C | F G C'}), 'one, two or four chords'],
  [() => arranged({drums: {patterns: {}, form: 'fill'}}), 'has 1 bars, not 2'],
  [() => arranged({drums: {patterns: {}, form: 'fill fill'}}), 'no drum pattern "fill"'],
])('names the mistake in a score: %#', (read, message) => {
  expect(read).toThrow(message);
});
