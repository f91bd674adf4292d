import type {Score} from '../score';

// A minor twelve-bar with a harmonica that answers at the end of each line.
export const score: Score = {
  chords: `
    Am  | Dm7 | Am | %
    Dm7 | %   | Am | %
    F7  | E7  | Am | Am E7`,
  swing: {unit: 8, ratio: 2 / 3},
  drums: {
    kit: 'standard',
    patterns: {
      shuffle: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'X .o x .'},
      skip: {hat: 'Xo xo Xo x.', openHat: '. . . .o', snare: '. X .o X', kick: 'X .x x .x'},
      fill: {
        hat: 'Xo xo . .',
        snare: '. X Xox .',
        lowTom: '. . . Xx.',
        floorTom: '. . . ..X',
        kick: 'X . x x',
      },
      crash: {crash: 'o . . .'},
    },
    form: `
      shuffle+crash shuffle shuffle skip
      shuffle       shuffle shuffle skip
      shuffle+crash shuffle shuffle fill`,
  },
  band: [
    {
      sound: 'drawbarOrgan',
      level: -3,
      pan: -0.35,
      voicing: 'rooted',
      around: 'C4',
      rhythm: 'x - - -. | x -.x - -. | x - - -. | x - x -.',
    },
    {
      sound: 'cleanGuitar',
      level: -1,
      pan: 0.5,
      voicing: 'barre',
      around: 'C4',
      strumMs: 7,
      rhythm: `x X'. .u X'u'`,
    },
    {
      sound: 'harmonica',
      level: -5,
      pan: 0,
      notes: `
        . . . .       | %              | .E5 G5E5 D5C5A4 C5A4 | - -. . .
        . . . .       | . . . .A4      | C5D5 E5 G5E5D5 C5A4  | - -. . .
        C5 -A4 C5 Eb5 | D5 -B4 G#4 -B4 | A4 - -. .            | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      A1! -A1 C2 E2 | D2! -D2 A1 C2  | A1! -A1 E1 G1 | A1! -A1 B1 C2
      D2! -D2 F2 A1 | D2! -D2 C2 B1  | A1! -A1 C2 E2 | A1! -A1 G1 E1
      F1! -F1 A1 F1 | E1! -E1 G#1 B1 | A1! -A1 C2 E2 | A1! -G1 E1 -E1`,
  },
};
