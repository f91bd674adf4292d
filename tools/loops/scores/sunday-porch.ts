import type {Score} from '../score';

export const score: Score = {
  chords: `
    G | Em7     | Cadd9  | Dsus4 D
    G | Bm7 Em7 | Am7 D7 | G - C D`,
  swing: {unit: 16, ratio: 0.57},
  drums: {
    kit: 'standard',
    patterns: {
      one: {hat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x x .'},
      two: {
        hat: 'xo xo xo x.',
        openHat: '. . . .o',
        snare: '. X..o .o.. X',
        kick: 'X .x x .x',
      },
      fill: {
        hat: 'xo xo x. .',
        snare: '. X..o .oxx X...',
        midTom: '. . . .x..',
        floorTom: '. . . ..Xx',
        kick: 'X .x x .',
      },
      crash: {crash: 'o . . .'},
      lift: {tambourine: '. x . x'},
    },
    form: 'one+crash one one two | one+lift two+lift one+lift fill',
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.3,
      voicing: 'rooted',
      around: 'B3',
      strumMs: 5,
      rhythm: `
        x -o x --34 | x -o x -. | x -o x --43 | x -o x -o
        x -o x --23 | x -o x -o | x -o x -o | X -o x x`,
    },
    {
      sound: 'drawbarOrgan',
      level: -7,
      pan: 0.3,
      voicing: 'close',
      around: 'G4',
      rhythm: `
        x - - - | % | % | x - x -
        x - - - | x - x - | % | x - x x`,
    },
    {
      sound: 'cleanGuitar',
      level: -5,
      pan: 0.6,
      voicing: 'close',
      around: 'B4',
      strumMs: 6,
      rhythm: `. X'. . X'. | . X'. ...m X'.`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      G1! -G1' G1 -F#1 | E1! -E1' E1 G1B1 | C2! -C2' C2 -G1 | D2! -D2' D2 A1
      G1! -G1' G1 -A1  | B1! -B1' E2 -B1  | A1! -A1' D2 -D2' | G1! -B1 C2 D2`,
  },
};
