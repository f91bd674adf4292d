import type {Score} from '../score';

// Boogie-woogie: the bass climbs to the sixth and back under a two-string guitar figure.
export const score: Score = {
  chords: `
    E6 | %  | E  | E7
    A6 | %  | E6 | %
    B7 | A6 | E  | E B7`,
  swing: {unit: 8, ratio: 0.65},
  drums: {
    kit: 'room',
    patterns: {
      shuffle: {ride: 'X xo X xo', snare: '.o Xo .o Xo', kick: 'x o x o', pedalHat: '. x . x'},
      turn: {ride: 'X xo X .', snare: '.o Xo .o Xxx', kick: 'x o x o'},
      fill: {snare: 'X.o xox Xxx ...', floorTom: '. . . Xxx', kick: 'X . x x'},
      crash: {crash: 'x . . .'},
    },
    form: `
      shuffle+crash shuffle shuffle turn
      shuffle       shuffle shuffle turn
      shuffle+crash shuffle shuffle fill`,
  },
  band: [
    {
      sound: 'overdrivenGuitar',
      level: -3,
      pan: 0.55,
      notes: `
        E3+B3E3+B3' E3+C#4!E3+B3' E3+B3E3+B3' E3+C#4!E3+B3'
        %
        %
        %
        A2+E3A2+E3' A2+F#3!A2+E3' A2+E3A2+E3' A2+F#3!A2+E3'
        %
        E3+B3E3+B3' E3+C#4!E3+B3' E3+B3E3+B3' E3+C#4!E3+B3'
        %
        B2+F#3B2+F#3' B2+G#3!B2+F#3' B2+F#3B2+F#3' B2+G#3!B2+F#3'
        A2+E3A2+E3' A2+F#3!A2+E3' A2+E3A2+E3' A2+F#3!A2+E3'
        E3+B3E3+B3' E3+C#4!E3+B3' E3+B3E3+B3' E3+C#4!E3+B3'
        E3+B3! . B2+F#3! -`,
    },
    {
      sound: 'honkyTonk',
      level: 0,
      pan: -0.4,
      voicing: 'rooted',
      around: 'G#4',
      strumMs: 3,
      rhythm: `X -.x' . x'. | .x' .x' X -. | X -.x' . x'. | Xxx Xxx X x'.`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      E1! G#1 B1 C#2B1  | E2! C#2 B1 G#1B1    | E1! G#1 B1 C#2B1 | E2! D2 B1G#1 E1G#1
      A1! C#2 E2 F#2E2  | A2! F#2 E2C#2 A1F#1 | E1! G#1 B1 C#2B1 | E2! B1 G#1A1 A#1
      B1! D#2 F#2 D#2B1 | A1! C#2 E2 C#2A1    | E1!E1 G#1 A1 A#1 | B1! E2 B1B1 F#1`,
  },
};
