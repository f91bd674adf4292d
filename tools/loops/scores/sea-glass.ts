import type {Score} from '../score';

// Bossa nova: roots and fifths under a nylon guitar and a rim clave.
export const score: Score = {
  chords: `
    Dmaj7 | D6     | Em7   | A7
    Dmaj7 | D6     | Gmaj7 | Gm6
    F#m7  | Bm7    | Em7   | A9
    D6    | Em7 A7 | D6    | D6 A7`,
  drums: {
    kit: 'jazz',
    patterns: {
      feet: {kick: 'x .o x .o', hat: 'xo Xo xo Xo', cabasa: 'x o x o'},
      three: {rim: 'X .x . x'},
      two: {rim: '. x .x .'},
      fill: {rim: '. x .x .', highTom: '. . x .', lowTom: '. . . xo'},
    },
    form: `
      feet+three feet+two feet+three feet+two
      feet+three feet+two feet+three feet+two
      feet+three feet+two feet+three feet+two
      feet+three feet+two feet+three feet+fill`,
  },
  band: [
    {
      sound: 'nylonGuitar',
      level: 2,
      pan: 0.3,
      voicing: 'rooted',
      around: 'C#4',
      strumMs: 4,
      rhythm: 'X- x- -x -. | 1x -. x- -x',
    },
    {
      sound: 'flute',
      level: -4,
      pan: -0.35,
      notes: `
        F#5 - -E5 D5A4  | - - -. .     | G5 - -F#5 E5B4  | C#5 - -. .
        A5 - -F#5 D5F#5 | - - -. .     | B5 -A5 -F#5 -D5 | E5 - D5 -.
        C#5 -E5 -A5 -   | F#5 - -. .   | G5 -E5 -D5 -B4  | C#5 - E5 -.
        F#5 - -D5 A4    | B4 D5 E5 C#5 | D5 - - -        | -. . . .`,
    },
    {
      sound: 'strings',
      level: -9,
      pan: -0.1,
      voicing: 'open',
      around: 'A3',
      rhythm: `
        x - - - | %       | %       | %
        %       | %       | %       | %
        %       | %       | %       | %
        %       | x - x - | x - - - | x - x -`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      D2! -D2 A1 -A1     | D2! - A1 -D2  | E2! -E2 B1 -B1 | A1! - E1 -A1
      D2! -D2 A1 -A1     | D2! - A1 -F#1 | G1! -G1 D2 -D2 | G1! - Bb1 -G1
      F#1! -F#1 C#2 -C#2 | B1! - F#1 -B1 | E2! - B1 -E2   | A1! - E2 -C#2
      D2! - F#2 -D2      | E2! - A1 -C#2 | D2! - A1 -B1   | D2! - A1 -C#2`,
  },
};
