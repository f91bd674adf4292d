import type {Score} from '../score';

// Jump blues with riffing horns. The bass doubles its notes and turns round in triplets.
export const score: Score = {
  chords: `
    Bb  | Eb6 | Bb | Bb7
    Eb6 | Eb9 | Bb | Dm7 Gm7
    Cm7 | F9  | Bb | Bb F7`,
  swing: {unit: 8, ratio: 0.64},
  drums: {
    kit: 'jazz',
    patterns: {
      jump: {hat: 'Xo Xo Xo Xo', snare: '. X .o X', kick: 'X o x o'},
      ride: {ride: 'X xx X xx', snare: '.o X .o Xo', kick: 'X o x o', pedalHat: '. x . x'},
      fill: {
        snare: 'Xoo Xoo X.. ...',
        highTom: '. . .xx .',
        floorTom: '. . . XxX',
        kick: 'x x x .',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      jump+crash jump jump jump
      ride+crash ride ride ride
      ride       ride jump fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.4,
      voicing: 'rooted',
      around: 'D4',
      rhythm: `X -.x - -. | x'. .x -. x'.`,
    },
    {
      sound: 'jazzGuitar',
      level: -5,
      pan: 0.55,
      voicing: 'close',
      around: 'F4',
      strumMs: 4,
      rhythm: `.x' .x' .x' .x'`,
    },
    {
      sound: 'brass',
      level: -4,
      pan: 0.15,
      notes: `
        D4+Bb4!' .F4+D5 -D4+Bb4' .    | . .G4+Bb4' G4+C5G4+Bb4' .
        D4+Bb4!' .F4+D5 -D4+Bb4' .    | . .F4+Bb4' Ab4+D5! -.
        Eb4+Bb4!' .G4+Eb5 -Eb4+Bb4' . | . .G4+Bb4' G4+Db5G4+Bb4' .
        D4+Bb4!' .F4+D5 -D4+Bb4' .    | F4+A4 -. F4+Bb4 -.
        Eb4+G4!' .G4+C5 - -.          | Eb4+A4!' .A4+C5 - -.
        D4+Bb4!' .F4+D5 -D4+Bb4' .    | . . Eb4+A4! -.`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      Bb1!Bb1 D2D2 F2F2 G2F2     | Eb2!Eb2 G2G2 Bb2G2 Eb2C2
      Bb1!Bb1 D2D2 F2F2 G2A2     | Bb2!Bb2 Ab2F2 D2Bb1 C2Db2D2
      Eb2!Eb2 G2G2 Bb2Bb2 C3Bb2  | Db3!Bb2 G2F2 Eb2Bb1 G1A1
      Bb1!Bb1 D2D2 F2G2 Bb2F2Eb2 | D2!D2 F2F#2 G2!G2 D2Db2
      C2!C2 Eb2Eb2 G2G2 Bb2G2Gb2 | F2!F2 A2A2 C3A2 F2Eb2C2
      Bb1!Bb1 D2D2 Eb2E2 F2F2    | Bb2!F2D2 Bb1G1 F1!F1 G1Ab1A1`,
  },
};
