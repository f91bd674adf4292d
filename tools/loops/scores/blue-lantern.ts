import type {Score} from '../score';

// A cool minor blues for guitar and organ.
export const score: Score = {
  chords: `
    Dm7    | Gm7  | Dm9 | Dm7
    Gm9    | Gm7  | Dm7 | Dm9
    Bbmaj7 | A7#5 | Dm  | Em7b5 A7`,
  swing: {unit: 8, ratio: 0.66},
  drums: {
    kit: 'brush',
    patterns: {
      time: {
        ride: 'x Xo x Xo',
        tightSnare: 'o . o .',
        snare: '. x . x',
        pedalHat: '. X . X',
        kick: 'o . o .',
      },
      lean: {snare: '.o . .x .', kick: '. . . .x'},
      fill: {
        ride: 'x . . .',
        snare: '.o Xoo xox X..',
        floorTom: '. . . .xx',
        pedalHat: '. X . X',
        kick: 'x . . x',
      },
    },
    form: `
      time time      time time+lean
      time time      time time+lean
      time time+lean time fill`,
  },
  band: [
    {
      sound: 'percussiveOrgan',
      level: -2,
      pan: -0.4,
      voicing: 'rooted',
      around: 'D4',
      rhythm: `X -. x -.x' | x -. x -.`,
    },
    {
      sound: 'jazzGuitar',
      level: -1,
      pan: 0.4,
      notes: `
        D3+D4 .F3+F4 A3+A4 -G3+G4     | -F3+F4 D3+D4 -. .
        D3+D4 .F3+F4 A3+A4 C4+C5A3+A4 | - -. . .
        G3+G4 .Bb3+Bb4 D4+D5 -C4+C5   | -Bb3+Bb4 G3+G4 -. .
        D3+D4 .F3+F4 A3+A4 F3+F4D3+D4 | - -. . .
        A3+A4 -F3+F4 D3+D4 F3+F4      | G3+G4 -F3+F4 C#3+C#4 -.
        D3+D4 - -. .                  | . . . .`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      D2! E2 F2 A1   | G1 Bb1 D2 C#2    | D2! A1 F1 A1 | D2D2? C2 A1 Ab1
      G1! A1 Bb1 D2  | G2 F2 D2Bb1? C#2 | D2! F2 A2 C3 | D3A2F2 D2 C2 A1
      Bb1! D2 F2 Bb1 | A1 G1 A1 C#2     | D2! A2 F2 D2 | E2 Bb1 A1A1? C#2`,
  },
};
