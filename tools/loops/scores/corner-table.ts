import type {Score} from '../score';

// Brushes and a bass in two, which walks only into each new phrase.
export const score: Score = {
  chords: `
    F     | Fmaj7  | Gm7    | C7
    F     | Dm7    | Gm7    | C7
    Fmaj7 | F7     | Bbmaj7 | Bb6
    F     | Gm7 C7 | F6     | F C7`,
  swing: {unit: 8, ratio: 0.66},
  drums: {
    kit: 'brush',
    patterns: {
      stir: {tightSnare: 'o o o o', snare: 'x Xo x Xo', pedalHat: '. x . x', kick: 'o . o .'},
      ride: {ride: 'x Xo x Xo', snare: '. o . o', pedalHat: '. x . x', kick: 'o . o .'},
      nudge: {snare: '. . .x .', kick: '. . . .x'},
      fill: {
        ride: 'x Xo . .',
        snare: '. .o Xox X..',
        lowTom: '. . . .xx',
        pedalHat: '. x . x',
        kick: 'o . x .',
      },
    },
    form: `
      stir stir stir stir+nudge
      stir stir stir stir+nudge
      ride ride ride ride+nudge
      ride ride ride fill`,
  },
  band: [
    {
      sound: 'jazzGuitar',
      level: -2,
      pan: 0.5,
      voicing: 'shell',
      around: 'A3',
      strumMs: 6,
      rhythm: `x' X' x' X'`,
    },
    {
      sound: 'piano',
      level: -1,
      pan: -0.4,
      voicing: 'rooted',
      around: 'D4',
      strumMs: 3,
      rhythm: `X -.x - -. | x -. x' .`,
    },
    {
      sound: 'vibraphone',
      level: -3,
      pan: 0.1,
      notes: `
        A4 - -C5 D5C5 | A4 C5 - -.   | Bb4 - -D5 F5D5     | E5 - C5 -.
        F5 - -D5 C5A4 | C5 A4 - -.   | Bb4A4 G4Bb4 D5 Bb4 | G4 - - -.
        A4 - -C5 E5F5 | Eb5 C5 - -.  | D5 - -F5 A5F5      | G5 F5 - -.
        C5 -A4 F4 A4  | Bb4 D5 C5 E4 | F4 - - -.          | . . . .G4`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      F1! - C2 -C2? | F2! - A1 -    | G1! - D2 -G1?  | C2! Bb1 A1 G1
      F1! - A1 -C2  | D2! - A1 -A1? | G1! - Bb1 -B1  | C2! G1 C2 E2
      F2! - C2 -C2? | F1! G1 A1 F1  | Bb1! - F2 -F2? | Bb1! D2 Bb1 G1
      F1! - C2 -A1  | G1! - C2 -E2  | F2! - C2 A1    | F1! A1 C2 E1`,
  },
};
