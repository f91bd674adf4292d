import type {Score} from '../score';

// Honky-tonk: root and fifth, with a walk into each new chord.
export const score: Score = {
  chords: `
    G | %    | C   | G
    % | Em   | Am7 | D7
    G | C D7 | G   | G D7`,
  swing: {unit: 8, ratio: 0.6},
  drums: {
    kit: 'brush',
    patterns: {
      two: {snare: 'oo Xo oo Xo', kick: 'X . x .', pedalHat: '. x . x'},
      stick: {ride: 'x xo x xo', rim: '. X . X', kick: 'X . x .', pedalHat: '. x . x'},
      fill: {snare: 'oo Xo Xox X..', lowTom: '. . . .xx', kick: 'X . x x'},
    },
    form: `
      two   two   two   two
      two   two   two   two
      stick stick stick fill`,
  },
  band: [
    {
      sound: 'steelGuitar',
      level: 0,
      pan: 0.45,
      voicing: 'barre',
      around: 'B3',
      strumMs: 8,
      rhythm: '1 Xu 2 Xu',
    },
    {
      sound: 'honkyTonk',
      level: -5,
      pan: -0.5,
      voicing: 'rooted',
      around: 'D4',
      rhythm: `1 x'. 1 x'.`,
    },
    {
      sound: 'fiddle',
      level: -5,
      pan: -0.1,
      notes: `
        B4 -D5 B4A4 G4  | D4+B4 - -. G4A4  | E4+C5 -E5 G5 E5 | B4+D5 - -. .
        B4 -D5 G5 D5    | G4+E5 -D5 B4 G4  | A4 -B4 C5 E5    | F#4+D5 - -. .
        B4+G5 -E5 D5 B4 | E4+C5 - F#4+A4 - | D4+G4 - - -.    | . . . D4F#4`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      G1! -. D2 -.  | G1! G1' A1 B1 | C2! -. G1 A1  | G1! -. D2 B1
      G1! -. G1 F#1 | E1! -. B1 G1  | A1! A1' B1 C2 | D2! C2 B1 A1
      G1! -. D2 B1  | C2! -. D2 F#1 | G1! -. B1 D2  | G2! -. D2 F#1`,
  },
};
