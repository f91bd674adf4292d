import {spanOf, widened} from '../../../theory/neck';
import {patternNotes, PATTERNS} from '../../../theory/patterns';
import {SCALE_TYPES} from '../../../theory/scales';

const starts = from =>
  PATTERNS.map(
    pattern => spanOf(patternNotes({type: 'pentaMinor', keyRoot: 9}, pattern, 4, from)).from,
  );

test('A minor pentatonic climbs the neck with Octave up from pattern 4', () => {
  expect(starts(null)).toEqual([5, 7, 9, 0, 2]);
  expect(starts(4)).toEqual([5, 7, 9, 12, 14]);
  expect(starts(1)).toEqual([17, 19, 9, 12, 14]);
});

test('any shape moves twelve frets if that fits, and no view of it leaves the neck', () => {
  for (const type of SCALE_TYPES) {
    for (let keyRoot = 0; keyRoot < 12; keyRoot++) {
      for (const pattern of PATTERNS) {
        const low = patternNotes({type, keyRoot}, pattern, 5);
        const high = patternNotes({type, keyRoot}, pattern, 5, pattern);
        const frets = spanOf(low).to <= 12 ? 12 : 0;
        expect(high).toEqual(low.map(note => ({...note, fret: note.fret + frets})));
        const {from, to} = widened(spanOf(high), 13);
        expect([to - from, from >= 0, to <= 24]).toEqual([12, true, true]);
        expect(high.filter(note => note.fret < from || note.fret > to)).toEqual([]);
      }
    }
  }
});
