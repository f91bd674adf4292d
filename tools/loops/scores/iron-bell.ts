import type {Score} from '../score';

// Doom: slow, heavy and in unison, under a church-like organ.
export const score: Score = {
  chords: `
    Gm | Gm - Bb F  | Gm | Eb Dm
    Gm | Gm - Bb Cm | Gm | Eb D`,
  drums: {
    kit: 'power',
    patterns: {
      drag: {openHat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x Xx .'},
      toll: {rideBell: 'X x X x', ride: '.o .o .o .o', snare: '. X . X', kick: 'X ...x Xx ...x'},
      fill: {
        crash: 'x x . .',
        snare: '. X Xx.... .',
        highTom: '. . ..xxxx .',
        lowTom: '. . . Xxx...',
        floorTom: '. . . ...Xxx',
        kick: 'X .x x x',
      },
      crash: {crash: 'X . . .'},
    },
    form: `
      drag+crash drag drag drag
      toll+crash toll toll fill`,
  },
  band: [
    {
      sound: 'distortedGuitar',
      level: -1,
      pan: -0.65,
      voicing: 'power',
      around: 'C3',
      strumMs: 3,
      rhythm: `X -x' X - | X -x' X X | X -x' X - | X -x' X -x'`,
    },
    {
      sound: 'rockOrgan',
      level: -3,
      pan: 0.2,
      voicing: 'close',
      around: 'D4',
      rhythm: 'x - - - | x - x x | x - - - | x - x -',
    },
    {
      sound: 'overdrivenGuitar',
      level: -4,
      pan: 0.6,
      notes: `
        G3+D4 - Bb3+G4 - | Bb3+G4 - D4+Bb4 C4+A4 | Bb3+G4 - - -  | Bb3+G4 - A3+F4 -
        D5 -Bb4 G4 -     | G4 -A4 Bb4 C5         | D5 -C5 Bb4 G4 | G4 Bb4 A4 F#4`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      G1! -G1' G1 -F1 | G1! -G1' Bb1 F1 | G1! -G1' G1 Bb1D2 | Eb2! -Eb2' D2 A1F1
      G1! -G1' G2 -D2 | G1! -G1' Bb1 C2 | G1! -G1' D2 Bb1G1 | Eb2! -Bb1 D2 A1F#1`,
  },
};
