import type {Score} from '../score';

// Cha-cha-chá, with cowbell on the beat and the three steps at the end of each bar.
export const score: Score = {
  chords: `
    E | E6   | F#m7 | B7
    E | A B7 | E    | E B7`,
  drums: {
    kit: 'standard',
    patterns: {
      cha: {
        cowbell: 'X x X x',
        guiro: 'x oo x oo',
        mutedConga: 'oo Xo oo .',
        highConga: '. . . xx',
        kick: 'x .o x .',
        pedalHat: '. x . x',
      },
      reply: {lowConga: '. . .x .', lowTimbale: '. . . x'},
      fill: {
        cowbell: 'X x . .',
        highTimbale: '. ..oo Xxxx .',
        lowTimbale: '. . . XX',
        kick: 'x . x x',
      },
      crash: {splash: 'x . . .'},
    },
    form: `
      cha+crash cha+reply cha cha+reply
      cha       cha+reply cha fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 1,
      pan: -0.35,
      voicing: 'rooted',
      around: 'E4',
      rhythm: `X' 1x' x- x'x' | X'1 .x' x- x'x'`,
    },
    {
      sound: 'marimba',
      level: -4,
      pan: 0.5,
      notes: `
        G#4+B4 . B4+E5 B4+E5B4+E5       | G#4+C#5 . . G#4+B4G#4+B4
        A4+C#5 . C#5+F#5 C#5+F#5C#5+F#5 | B4+D#5 . . A4+B4A4+B4
        G#4+B4 . B4+E5 E5+G#5E5+G#5     | C#5+A5 . D#5+F#5 B4+D#5B4+D#5
        G#4+E5 . . B4+E5B4+E5           | G#4+E5 . . A4+D#5A4+D#5`,
    },
    {
      sound: 'strings',
      level: -8,
      pan: 0.1,
      voicing: 'open',
      around: 'B3',
      rhythm: 'x - - - | x - x -',
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      E2! -E2' B1 G#1B1 | E1! -G#1 B1 C#2E2  | F#2! -F#2' C#2 A1A#1 | B1! -D#2 F#2 B1D#2
      E2! -E2' B1 E1G#1 | A1! -C#2 B1 F#2D#2 | E2! -G#2 B2 G#2F#2   | E2! -G#1 B1 B1'B1'`,
  },
};
