import type {Score} from '../score';

// A slow eight-bar blues in twelve-eight.
export const score: Score = {
  chords: `
    Gm  | Cm7    | Gm | Gm7
    Cm7 | Eb6 D7 | Gm | Gm D7#5`,
  swing: {unit: 8, ratio: 2 / 3},
  drums: {
    kit: 'jazz',
    patterns: {
      slow: {ride: 'Xoo xoo Xoo xoo', snare: '. X . X', kick: 'X ..o X .', pedalHat: '. x . x'},
      lean: {
        ride: 'Xoo xoo Xoo x..',
        snare: '. X ..o X.x',
        kick: 'X ..x X .x.',
        pedalHat: '. x . x',
      },
      fill: {
        ride: 'Xoo xoo . .',
        snare: '. X oxx X..',
        lowTom: '. . . .x.',
        floorTom: '. . oxx ..X',
        kick: 'X . X X',
      },
      crash: {crash: 'o . . .'},
    },
    form: `
      slow+crash slow slow lean
      slow+crash slow slow fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D4',
      strumMs: 4,
      rhythm: 'X-o x-o X-o x-o | X-o x-o X-o Xoo',
    },
    {
      sound: 'drawbarOrgan',
      level: -6,
      pan: 0.35,
      voicing: 'open',
      around: 'D4',
      rhythm: `
        x - - - | %       | %       | %
        %       | x - x - | x - - - | x - x -`,
    },
    {
      sound: 'tenorSax',
      level: -5,
      pan: 0.1,
      notes: `
        . . . .          | . . . .G3Bb3  | D4 --C4 Bb3G3- - | -. . . .D4F4
        G4 --F4 Eb4C4- - | Bb3 -D4 C4 A3 | G3 - - -.        | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      G1!-G1 G1-G1 Bb1-D2 G2D2Bb1 | C2!-C2 C2-C2 Eb2-G2 Eb2C2Bb1
      G1!-G1 G1-Bb1 D2-D2 F2D2Bb1 | G1!-G1 Bb1-D2 G2-F2 D2Bb1B1
      C2!-C2 C2-C2 G1-Bb1 C2Db2D2 | Eb2!-Eb2 Bb1-Eb2 D2!-D2 A1C2F#1
      G1!-G1 G1-G1 Bb1-C2 D2F2D2  | G2! D2Bb1G1 D2!-D2 C2Bb1F#1`,
  },
};
