import type {Score} from '../score';

// Up-tempo minor bop. The walk is broken by skips and triplet drops.
export const score: Score = {
  chords: `
    Cm     | Cm7    | Dm7b5 | G7b9
    Cm     | Cm9    | Fm7   | Bb7
    Ebmaj7 | Abmaj7 | Dm7b5 | G7#5
    Cm     | Fm7 G7 | Cm    | Cm G7`,
  swing: {unit: 8, ratio: 0.6},
  drums: {
    kit: 'jazz',
    patterns: {
      time: {ride: 'X Xo X Xo', pedalHat: '. X . X', kick: 'o o o o', rim: '. x . x'},
      chat: {snare: '.o . .x .o'},
      bomb: {snare: '. .x . .', kick: '. . . .X'},
      fill: {snare: 'Xo xX .x Xox', floorTom: '. . X .', kick: 'x . x .', pedalHat: '. X . X'},
      crash: {crash: 'x . . .'},
    },
    form: `
      time+crash time      time+chat time+bomb
      time       time+chat time      time+bomb
      time+crash time+chat time      time+bomb
      time       time+chat time      fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 1,
      pan: -0.3,
      voicing: 'rooted',
      around: 'Eb4',
      rhythm: `X - -.x - | x -. X' . | X -.x - -. | x -. x -.`,
    },
    {
      sound: 'mutedTrumpet',
      level: -5,
      pan: 0.3,
      notes: `
        G4C5 Eb5G5 - -.  | F5Eb5 D5C5 -G4 -.  | Ab4C5 F5Ab5 -F5 -. | G5F5 D5B4 -G4 -.
        G4C5 Eb5G5 - -.  | Bb5G5 Eb5D5 -C5 -. | C5 Ab4F4 -Eb5 -    | D5 - -. .
        Bb4D5 Eb5G5 - -. | G5Eb5 C5Ab4 -C5 -. | F5 D5C5 Ab4 C5     | B4 Eb5 G5 -.
        G5Eb5 C5G4 - -.  | Ab4C5 Eb5 D5 B4    | C5! - - -.         | . . . .`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      C2!C2? Eb2 G2G2? Eb2   | C3!G2Eb2 C2 Bb1 C2C#2
      D2!D2? F2 Ab2Ab2? F2D2 | G2!D2B1 G1 Ab1 B1G1
      C2! D2Eb2 G2 C3G2      | Eb3!C3G2 Eb2 C2 G2Gb2
      F2!F2? Eb2 C2Ab1 F1A1  | Bb1! D2F2 Ab2F2 D2Bb1
      Eb2!Eb2? G2 Bb2Bb2? A2 | Ab2!Eb2C2 Ab1 C2 Eb2Eb2?
      D2!D2? C2 Ab1F1 Ab1    | G1! B1Eb2 G2F2 D2B1
      C2!C2? G1 C2Eb2 G2Gb2  | F2!C2Ab1 F1 G1G1? B1
      C2! Eb2G2 C3Bb2 G2Eb2  | C2!C2? Ab1 G1!G2 F2D2B1`,
  },
};
