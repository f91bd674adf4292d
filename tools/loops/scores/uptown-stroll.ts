import type {Score} from '../score';

// Rhythm changes, walked in four.
export const score: Score = {
  chords: `
    Bb6    | Cm7 F7    | Bb6 Gm7 | Cm7 F7
    Bb Bb7 | Eb6       | Bb6     | Cm7 F7
    Bb6    | Cm7 F7    | Dm7 Gm7 | Cm7 F7
    Bb Bb7 | Eb6 Edim7 | Bb6 F7  | Bb6`,
  swing: {unit: 8, ratio: 0.64},
  drums: {
    kit: 'jazz',
    patterns: {
      time: {ride: 'x Xx x Xx', pedalHat: '. X . X', kick: 'o o o o'},
      chat: {snare: '.o . .x .'},
      chop: {rim: '. . . X'},
      bomb: {snare: '. .o . x', kick: '. . . .X'},
      fill: {
        ride: 'x Xx . .',
        snare: '. .x Xox .x',
        highTom: '. . . X.',
        kick: 'o . x .',
        pedalHat: '. X . X',
      },
    },
    form: `
      time      time+chat time      time+bomb
      time      time+chat time      time+bomb
      time+chop time+chop time+chop time+bomb
      time+chop time+chop time+chat fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D4',
      rhythm: `X -.x - -. | x -. x'. . | X -. x -. | x' .X> - -.`,
    },
    {
      sound: 'jazzGuitar',
      level: -4,
      pan: 0.5,
      voicing: 'shell',
      around: 'Bb3',
      strumMs: 5,
      rhythm: `x' X' x' X'`,
    },
    {
      sound: 'tenorSax',
      level: -4,
      pan: 0.1,
      notes: `
        Bb3D4 F4G4 -F4 -. | Eb4D4 C4A3 -. .  | Bb3D4 F4Bb4 -G4 -. | G4Eb4 C4F4 -. .
        D4F4 Bb4 Ab4 F4   | G4 Eb4C4 -Bb3 C4 | D4Bb3 - -. .       | . . . .F3
        Bb3D4 F4G4 -F4 -. | Eb4G4 Bb4A4 -. . | A4F4 D4G4 -Bb4 -.  | G4Eb4 C4F4 -. .
        D4F4 Bb4 Ab4 F4   | G4 Bb4 G4 E4     | F4D4 Bb3 C4 A3     | Bb3! - -. .`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      Bb1! D2 F2 D2  | C2 Eb2 F2 A1     | Bb1! A1 G1 B1  | C2 G1 F1 A1
      Bb1! F2 Ab2 D2 | Eb2 G2 Eb2C2? A1 | Bb1! F1 G1 Bb1 | C2 Eb2 F2 A2
      Bb2! G2 F2 D2  | C2 G2 F2 Eb2     | D2! A1 G1 Bb1  | C2 E2 F2F2? A1
      Bb1! C2 D2 Bb1 | Eb2 Bb1 E2 G2    | F2! D2 C2 F1   | Bb1 D2D2? F2 F1`,
  },
};
