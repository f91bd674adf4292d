import type {Score} from '../score';

// A power ballad, with long bass notes under a picked guitar.
export const score: Score = {
  chords: `
    Bm | Bm - - A | Gmaj7 | F#m7
    Bm | Em7      | Bm    | G F#`,
  drums: {
    kit: 'power',
    patterns: {
      verse: {hat: 'xo xo xo xo', snare: '. X . X', kick: 'X ...x x .'},
      lift: {ride: 'xo xo xo xo', snare: '. X ...o X', kick: 'X ...x xx .'},
      fill: {
        ride: 'xo xo . .',
        snare: '. X Xo.. .',
        highTom: '. . ..Xx .',
        lowTom: '. . . Xx..',
        floorTom: '. . . ..Xx',
        kick: 'X ...x x x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      verse+crash verse verse verse
      lift+crash  lift  lift  fill`,
  },
  band: [
    {
      sound: 'cleanGuitar',
      level: 0,
      pan: 0.45,
      voicing: 'barre',
      around: 'B3',
      rhythm: '13 45 34 54 | 13 45 43 x',
    },
    {
      sound: 'strings',
      level: -4,
      pan: -0.4,
      voicing: 'open',
      around: 'D4',
      rhythm: `
        x - - - | x - - x | x - - - | %
        %       | %       | %       | x - x -`,
    },
    {
      sound: 'overdrivenGuitar',
      level: -5,
      pan: -0.1,
      notes: `
        . . . .          | %               | %              | . . . C#5E5
        F#5 -E5D5 B4 -D5 | E5 -D5B4 G4 -B4 | D5 -C#5D5 B4 - | B4 D5 C#5 A#4`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      B1! ---B1 B1 -   | B1! ---B1 B1 A1   | G1! ---G1 G1 D2    | F#1! ---F#1 F#1 A1
      B1! ---B1 D2 F#2 | E2! ---E2 B1 G1A1 | B1! ---B1 F#1 B1A1 | G1! ---G1 F#1 -A#1`,
  },
};
