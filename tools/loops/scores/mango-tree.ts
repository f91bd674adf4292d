import type {Score} from '../score';

// One drop: the kick and rim share the backbeat, and the bass sings in short phrases.
export const score: Score = {
  chords: `
    C | %  | F    | C
    C | Am | Dm G | C - - G`,
  swing: {unit: 16, ratio: 0.58},
  drums: {
    kit: 'standard',
    patterns: {
      drop: {hat: 'x.Xo x.X. x.Xo x.Xo', rim: '. X . X', kick: '. X . X'},
      skip: {hat: 'x.Xo x.X. x.Xo x...', openHat: '. . . .x', rim: '. X ...x X', kick: '. X . X'},
      fill: {
        hat: 'x.Xo x.X. . .',
        rim: '. X . .',
        highTimbale: '. . X.ox .xX.',
        lowTimbale: '. . . ...x',
        kick: '. X . X',
      },
      crash: {crash: 'o . . .'},
    },
    form: `
      drop+crash drop drop skip
      drop       drop drop fill`,
  },
  band: [
    {
      sound: 'cleanGuitar',
      level: -2,
      pan: 0.5,
      voicing: 'close',
      around: 'G4',
      strumMs: 5,
      rhythm: `.X' .X' .X' ..X'u'`,
    },
    {
      sound: 'drawbarOrgan',
      level: -3,
      pan: -0.45,
      voicing: 'rooted',
      around: 'C4',
      rhythm: `.o'xo' .o'xo' .o'xo' .o'xo'`,
    },
    {
      sound: 'electricPiano',
      level: -6,
      pan: -0.1,
      voicing: 'rooted',
      around: 'E4',
      strumMs: 6,
      rhythm: `
        x - - -. | % | %        | %
        %        | % | x - x -. | x - - x`,
    },
    {
      sound: 'steelDrums',
      level: -5,
      pan: 0.1,
      notes: `
        . . . . | .E5 G5E5 C5 . | . . . .     | .G4 C5D5 E5 .
        . . . . | .E5 A5E5 C5 . | F5 D5 B4 D5 | C5 -. . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      C2!-.C2 E2' G2E2 . | C2!-.C2 G1' C2 .   | F1!-.F1 A1' C2A1 . | C2!-.C2 G1' E1G1 .
      C2!-.C2 E2' G2E2 . | A1!-.A1 C2' E2C2 . | D2!-.D2 A1' G1B1 . | C2!-.C2 E2' C2 G1'`,
  },
};
