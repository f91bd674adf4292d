import {readdirSync} from 'node:fs';
import {LOOPS} from '../../../loops/catalogue';
import {cutOf} from '../../../loops/loop';
import {pitchClass} from '../../../theory/scales';
import {arrange} from '../../../tools/loops/arrange';
import {chordIndexAt} from '../../../tools/loops/chords';
import {keyOf} from '../../../tools/loops/pitch';
import {scoreOf} from '../../../tools/loops/score';

const SCALES = {major: [0, 2, 4, 5, 7, 9, 11], minor: [0, 2, 3, 5, 7, 8, 10]};
const NOTES_PER_SECOND = {easy: [0, 2.2], medium: [2.2, 4], hard: [4, 10]};
const HIGHEST = {easy: 'C3', medium: 'G3', hard: 'D4'};
const WIDEST_LEAP = {easy: 12, medium: 15, hard: 19};

const sum = values => values.reduce((total, value) => total + value, 0);
const arranged = loop => arrange(loop, scoreOf(loop.slug));
const pitched = notes => notes.filter(note => !note.dead);
const bassLine = loop => pitched(arranged(loop).bass.notes);
const shareOf = (notes, holds) =>
  sum(notes.filter(holds).map(note => note.length)) / sum(notes.map(note => note.length));
const valuesOf = (loops, field) => [...new Set(loops.map(loop => loop[field]))].sort();
const barOf = (notes, bar) => notes.filter(note => Math.floor(note.start / 4) === bar);

describe('the catalogue', () => {
  it.each(['id', 'slug', 'title'])('repeats no %s', field => {
    expect(new Set(LOOPS.map(loop => loop[field])).size).toBe(LOOPS.length);
  });

  it('has 40 loops', () => {
    expect(LOOPS).toHaveLength(40);
  });

  it('has no title that contains another', () => {
    const titles = LOOPS.map(loop => loop.title.toLowerCase());
    const contained = titles.filter(a => titles.some(b => a !== b && b.includes(a)));
    expect(contained).toEqual([]);
  });

  it('has at least eight styles, each at every difficulty', () => {
    const styles = valuesOf(LOOPS, 'style');
    expect(styles.length).toBeGreaterThanOrEqual(8);
    for (const style of styles) {
      const loops = LOOPS.filter(loop => loop.style === style);
      expect([style, ...valuesOf(loops, 'difficulty')]).toEqual([style, 'easy', 'hard', 'medium']);
    }
  });

  it('has all 12 roots', () => {
    expect(new Set(LOOPS.map(loop => loop.keyRoot))).toEqual(new Set(Array(12).keys()));
  });

  it.each(['major', 'minor'])('is at least a third %s, at every difficulty', mode => {
    const loops = LOOPS.filter(loop => loop.mode === mode);
    expect(loops.length).toBeGreaterThanOrEqual(LOOPS.length / 3);
    expect(valuesOf(loops, 'difficulty')).toEqual(['easy', 'hard', 'medium']);
  });

  it('runs from 60 to 180 BPM with no gap over 20', () => {
    const tempos = LOOPS.map(loop => loop.bpm).sort((a, b) => a - b);
    expect([tempos[0], tempos.at(-1)]).toEqual([60, 180]);
    expect(Math.max(...tempos.slice(1).map((bpm, i) => bpm - tempos[i]))).toBeLessThanOrEqual(20);
  });

  it('has a loop for every score', () => {
    expect(readdirSync(`${__dirname}/../../../tools/loops/scores`).sort()).toEqual(
      LOOPS.map(loop => `${loop.slug}.ts`).sort(),
    );
  });

  it('has more bass notes to the bar at each difficulty', () => {
    const [easy, medium, hard] = ['easy', 'medium', 'hard'].map(difficulty => {
      const loops = LOOPS.filter(loop => loop.difficulty === difficulty);
      return sum(loops.map(loop => bassLine(loop).length / loop.bars)) / loops.length;
    });
    expect(medium).toBeGreaterThan(easy);
    expect(hard).toBeGreaterThan(medium);
  });

  it('has no two bass lines that share half their bars, in any key', () => {
    const shapes = LOOPS.map(loop => {
      const line = bassLine(loop);
      return Array.from({length: loop.bars}, (_, bar) =>
        barOf(line, bar)
          .map((note, _index, [first]) => `${Math.floor(note.start % 4)}:${note.key - first.key}`)
          .join(),
      );
    });
    const alike = LOOPS.flatMap((loop, i) =>
      LOOPS.filter(
        (_, j) =>
          i !== j && shapes[i].filter(bar => shapes[j].includes(bar)).length >= loop.bars / 2,
      ).map(other => `${loop.slug} and ${other.slug}`),
    );
    expect(alike).toEqual([]);
  });
});

describe.each(LOOPS)('$slug', loop => {
  const {chords, drums, band, bass} = arranged(loop);
  const line = pitched(bass.notes);
  const harmony = pitched(band.flatMap(part => part.notes));
  const inScale = note => SCALES[loop.mode].includes(pitchClass(note.key - loop.keyRoot));
  const inChord = note => {
    const {root, intervals} = chords[chordIndexAt(chords, note.start)];
    return intervals.map(pitchClass).includes(pitchClass(note.key - root));
  };

  it('has a version 4 UUID, 8 to 16 bars and 60 to 180 BPM', () => {
    expect(loop.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
    expect(Math.abs(loop.bars - 12)).toBeLessThanOrEqual(4);
    expect(Math.abs(loop.bpm - 120)).toBeLessThanOrEqual(60);
  });

  it.each([44100, 48000])('lasts a whole number of frames at %d Hz', rate => {
    const frames = cutOf(loop).lengthSec * rate;
    expect(frames).toBeCloseTo(Math.round(frames), 5);
  });

  it('has drums with dynamics in every bar, and a fill in the last', () => {
    const bars = Array.from({length: loop.bars}, (_, bar) =>
      barOf(drums.notes, bar)
        .map(note => `${(note.start % 4).toFixed(2)}:${note.key}`)
        .join(),
    );
    expect(bars).not.toContain('');
    expect(new Set(drums.notes.map(note => note.velocity)).size).toBe(3);
    expect(bars.filter(bar => bar === bars.at(-1)).length).toBeLessThanOrEqual(loop.bars / 4);
  });

  it('has a bass line that one hand can play on four strings', () => {
    const keys = line.map(note => note.key);
    const leaps = keys.map((key, i) => Math.abs(key - keys[(i + 1) % keys.length]));
    expect(Math.min(...keys)).toBeGreaterThanOrEqual(keyOf('E1'));
    expect(Math.max(...keys)).toBeLessThanOrEqual(keyOf(HIGHEST[loop.difficulty]));
    expect(Math.max(...leaps)).toBeLessThanOrEqual(WIDEST_LEAP[loop.difficulty]);
    expect(new Set(line.map(note => note.start)).size).toBe(line.length);
  });

  it(`is as busy as ${loop.difficulty} should be`, () => {
    const [least, most] = NOTES_PER_SECOND[loop.difficulty];
    expect(line.length / cutOf(loop).lengthSec).toBeGreaterThan(least);
    expect(line.length / cutOf(loop).lengthSec).toBeLessThanOrEqual(most);
  });

  it('keeps to the scale of its key', () => {
    expect(shareOf(line, inScale)).toBeGreaterThanOrEqual(0.88);
    expect(shareOf(harmony, inScale)).toBeGreaterThanOrEqual(0.88);
  });

  it('leaves the scale and the chord in the bass only to move on by a semitone', () => {
    const stranded = line.filter(
      (note, i) =>
        !inScale(note) &&
        !inChord(note) &&
        Math.abs(line[(i + 1) % line.length].key - note.key) !== 1,
    );
    expect(stranded).toEqual([]);
  });

  it('has a bass line that follows the chords', () => {
    expect(shareOf(line, inChord)).toBeGreaterThanOrEqual(0.7);
  });

  it('shows its key without the bass', () => {
    const beatsOn = root =>
      sum(chords.filter(chord => chord.root === root).map(chord => chord.end - chord.start));
    const third = SCALES[loop.mode][2];
    expect(beatsOn(loop.keyRoot)).toBe(Math.max(...chords.map(chord => beatsOn(chord.root))));
    expect(chords.find(chord => chord.root === loop.keyRoot)?.intervals).toContain(third);
    for (const step of [0, third, 7]) {
      const isTone = note => pitchClass(note.key - loop.keyRoot) === step;
      expect(shareOf(harmony, isTone)).toBeGreaterThan(0.05);
    }
  });
});
