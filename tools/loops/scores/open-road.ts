import type {Score} from '../score';

// Heartland rock: the bass locks to the kick under strummed and chugging guitars.
export const score: Score = {
  chords: `
    A | %   | D     | A
    A | F#m | Esus4 | E
    A | %   | D     | Bm7
    A | E   | A     | D E`,
  drums: {
    kit: 'room',
    patterns: {
      verse: {hat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x x .'},
      chorus: {ride: 'xo xo xo xo', snare: '. X . X', kick: 'X .x x .x', tambourine: '. x . x'},
      turn: {hat: 'xo xo xo .', snare: '. X .x XX', kick: 'X .x x .'},
      fill: {
        ride: 'xo xo . .',
        snare: '. X Xoxx .',
        midTom: '. . . Xx..',
        floorTom: '. . . ..Xx',
        kick: 'X .x x x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      verse+crash  verse  verse  verse
      verse        verse  verse  turn
      chorus+crash chorus chorus chorus
      chorus+crash chorus chorus fill`,
  },
  band: [
    {
      sound: 'steelGuitar',
      level: 0,
      pan: -0.5,
      voicing: 'barre',
      around: 'B3',
      strumMs: 9,
      rhythm: 'X xu -u xu | x Xu -u Xu',
    },
    {
      sound: 'overdrivenGuitar',
      level: -3,
      pan: 0.55,
      voicing: 'power',
      around: 'E3',
      strumMs: 3,
      rhythm: `
        X'o' o'X' o'o' X'o' | %           | %          | %
        %                   | %           | X - - -    | X'x' x'x' X'x' X'x'
        X -x - -x'          | X -x - x'x' | X -x - -x' | X -x - x'x'
        X -x - -x'          | X -x - x'x' | X -x - -x' | X - X -`,
    },
    {
      sound: 'rockOrgan',
      level: -7,
      pan: 0.1,
      voicing: 'close',
      around: 'A4',
      rhythm: `
        . . . . | %       | %       | %
        %       | %       | x - - - | x - - -
        x - - - | - - - - | x - - - | %
        %       | %       | %       | x - x -`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      A1! -A1 A1 -   | A1! -A1 - C#2   | D2! -D2 D2 -  | A1! -A1 - E1
      A1! -A1 A1 G#1 | F#1! -F#1 F#1 - | E1! -E1 E1 -  | E1! - F#1 G#1
      A1! -A1 - E2   | A1! - B1 C#2    | D2! -D2 - C#2 | B1! -B1 - F#1
      A1! -A1 - F#1  | E1! -E1 - G#1   | A1! -A1 - C#2 | D2! - E2 E1`,
  },
};
