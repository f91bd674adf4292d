import type {Score} from '../score';

// Steppers: a kick on every beat under a two-bar roots figure.
export const score: Score = {
  chords: `
    Gm | %    | Cm | Gm
    Gm | %    | Eb | Dm
    Gm | %    | Cm | Dm
    Gm | Eb F | Gm | Gm Dm`,
  swing: {unit: 8, ratio: 0.56},
  drums: {
    kit: 'room',
    patterns: {
      step: {kick: 'X x X x', hat: 'xo Xo xo Xo', rim: '. . X .'},
      talk: {kick: 'X x X x', hat: 'xo Xo xo X.', openHat: '. . . .o', rim: '.x . X .x'},
      hands: {highBongo: '. xo . xo', lowConga: 'x . . .', snare: '. . x .'},
      fill: {
        kick: 'X x X x',
        highTimbale: 'X.o xox . .',
        snare: '. . Xox .',
        floorTom: '. . . Xxx',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      step+crash       step       step       talk
      step             step       step       talk
      step+hands+crash step+hands step+hands talk+hands
      step+hands       step+hands step+hands fill`,
  },
  band: [
    {
      sound: 'piano',
      level: -1,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D4',
      rhythm: '. X-.. . X-..',
    },
    {
      sound: 'cleanGuitar',
      level: -5,
      pan: 0.55,
      voicing: 'close',
      around: 'Bb4',
      strumMs: 4,
      rhythm: `. X'u' . X'. | . X'. . X'o'`,
    },
    {
      sound: 'accordion',
      level: -4,
      pan: 0.15,
      notes: `
        G4 -Bb4 D5 - | -. . C5Bb4 G4 | Eb5 - C5 G4  | Bb4 - G4 -.
        . . . .      | %             | %            | %
        D5 -G5 D5 -  | -. . Bb4C5 D5 | Eb5 - G5 Eb5 | D5 - A4 -.
        Bb4 -D5 G4 - | G4 Bb4 A4 C5  | Bb4 G4 - -.  | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      G1!G1 G1' Bb1D2 -. | G2!G2 D2' Bb1G1 -.     | C2!C2 C2' Eb2G2 -.    | G1!G1 Bb1' G1F1 G1'
      G1!G1 G1' Bb1D2 -. | G2!G2 D2' Bb1C2 D2'    | Eb2!Eb2 Eb2' Bb1G1 -. | D2!D2 D2' A1F1 -.
      G1!G1 G1' Bb1D2 -. | G2!G2 D2' Bb1G1 -.     | C2!C2 C2' G1C2 Eb2'   | D2!D2 D2' F2D2 A1'
      G1!G1 G1' Bb1D2 -. | Eb2!Eb2 Bb1' F2!F2 C2' | G2!G2 D2' Bb1G1 -.    | G1!G1 Bb1' D2!A1 F1'`,
  },
};
