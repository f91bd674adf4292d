import {notesIn, OPEN_MIDI, spanOf, stringsOf} from '../../../theory/neck';
import {patternNotes, PATTERNS} from '../../../theory/patterns';
import {FORMULAS, inMode, roleOf, SCALE_TYPES} from '../../../theory/scales';
import {degreeName, noteName} from '../../../theory/spelling';
import expected from '../../fixtures/scales.json';

const INTERVALS = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  pentaMajor: [0, 2, 4, 7, 9],
  pentaMinor: [0, 3, 5, 7, 10],
  bluesMajor: [0, 2, 3, 4, 7, 9],
  bluesMinor: [0, 3, 5, 6, 7, 10],
};
const SCALES = SCALE_TYPES.flatMap(type => [...Array(12).keys()].map(keyRoot => ({type, keyRoot})));
const SHAPES = SCALES.flatMap(scale =>
  PATTERNS.flatMap(pattern => [4, 5].map(strings => ({scale, pattern, strings}))),
);

const tab = notes =>
  stringsOf(5)
    .map(string =>
      [string, ...notes.filter(note => note.string === string).map(note => note.fret)].join(' '),
    )
    .join(' | ');

test('all 720 shapes climb their scale without a gap or a repeat, within five frets', () => {
  expect(SHAPES).toHaveLength(720);
  for (const {scale, pattern, strings} of SHAPES) {
    const notes = patternNotes(scale, pattern, strings);
    const played = notes.map(note => OPEN_MIDI[note.string] + note.fret);
    const wanted = [...Array(100).keys()].filter(
      midi =>
        midi >= played[0] &&
        midi <= played.at(-1) &&
        INTERVALS[scale.type].includes((midi - scale.keyRoot + 12) % 12),
    );
    const {from, to} = spanOf(notes);
    expect({scale, pattern, played}).toEqual({scale, pattern, played: wanted});
    expect(to - from).toBeLessThan(5);
    expect(from).toBeGreaterThanOrEqual(0);
    expect(new Set(notes.map(note => note.string)).size).toBe(strings);
  }
});

test('four strings drop B and change nothing else', () => {
  for (const {scale, pattern} of SHAPES) {
    expect(patternNotes(scale, pattern, 4)).toEqual(
      patternNotes(scale, pattern, 5).filter(note => note.string !== 'B'),
    );
  }
});

test.each(Object.entries(expected.patterns))(
  '%s has its five known shapes and degrees',
  (_, scale) => {
    expect(PATTERNS.map(pattern => tab(patternNotes(scale, pattern, 5)))).toEqual(scale.frets);
    expect(FORMULAS[scale.type].semitones.map(degreeName).join(' ')).toBe(scale.degrees);
  },
);

test('all 72 scales are spelt by degree', () => {
  for (const scale of SCALES) {
    const names = INTERVALS[scale.type].map(semitones => noteName(scale, semitones));
    expect(names.join(' ')).toBe(expected.spellings[scale.type][scale.keyRoot]);
  }
});

test.each([
  ['pentaMinor', 'C E♭ G'],
  ['bluesMinor', 'C E♭ G'],
  ['bluesMajor', 'C E G'],
  ['pentaMajor', 'C E G'],
])('the chord tones of C %s are %s', (type, names) => {
  const scale = {type, keyRoot: 0};
  const tones = notesIn(scale, 4, {from: 8, to: 19}).filter(
    note => note.string === 'E' && roleOf(type, note.semitones) !== 'scale',
  );
  expect(tones.map(note => noteName(scale, note.semitones)).join(' ')).toBe(names);
});

test('a change of mode keeps the family', () => {
  expect(
    ['major', 'pentaMajor', 'bluesMajor', 'bluesMinor'].map(type => inMode(type, 'minor')),
  ).toEqual(['minor', 'pentaMinor', 'bluesMinor', 'bluesMinor']);
});
