import type {Score} from '../score';

// Salsa in two-three clave. The tumbao skips the first beat and takes each chord early.
export const score: Score = {
  chords: `
    Am       | Am - - Dm | Dm - - E7 | E7 - - Am
    Am       | Am - - G  | G - - E7  | E7 - - Am
    Am       | Am - - Dm | Dm - - Am | Am - - F
    F - - E7 | E7 - - Am | Am        | Am - - E7`,
  drums: {
    kit: 'standard',
    patterns: {
      two: {
        clave: '. X X .',
        rim: 'x x xx .x',
        mutedConga: 'oo Xo oo .',
        highConga: '. . . xx',
        kick: '. .o . x',
      },
      three: {
        clave: 'X .X . X',
        rim: 'x xx .x .x',
        mutedConga: 'oo X. .o .',
        lowConga: '. .x x .',
        highConga: '. . . xx',
        kick: '. .o . x',
      },
      bell: {cowbell: 'X oo X oo'},
      cha: {shaker: 'Xo xo Xo xo'},
      fill: {clave: 'X .X . X', highTimbale: 'X xxx Xx .', lowTimbale: '. . . Xx', kick: 'x . . x'},
      crash: {crash: 'x . . .'},
    },
    form: `
      two+cha+crash  three+cha  two+cha  three+cha
      two+cha        three+cha  two+cha  three+cha
      two+bell+crash three+bell two+bell three+bell
      two+bell       three+bell two+bell fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 1,
      pan: -0.3,
      notes: `
        A3+A4! C4+E4A3+A4 .C4+E4 .A3+A4   | .C4+E4 .A3+A4 .C4+E4 .D4+D5
        D4+D5! F4+A4D4+D5 .F4+A4 .B3+B4   | .E4+G#4 .B3+B4 .D4+G#4 .A3+A4
        A3+A4! C4+E4A3+A4 .C4+E4 .C4+C5   | .E4+A4 .C4+C5 .E4+A4 .G3+G4
        G3+G4! B3+D4G3+G4 .B3+D4 .G#3+G#4 | .B3+E4 .G#3+G#4 .B3+E4 .A3+A4
        A3+A4! C4+E4A3+A4 .C4+E4 .A3+A4   | .C4+E4 .A3+A4 .C4+E4 .D4+D5
        D4+D5! F4+A4D4+D5 .F4+A4 .C4+C5   | .E4+A4 .C4+C5 .E4+A4 .C4+C5
        C4+C5! F4+A4C4+C5 .F4+A4 .B3+B4   | .E4+G#4 .B3+B4 .D4+G#4 .A3+A4
        A3+A4! C4+E4A3+A4 .C4+E4 .A3+A4   | .C4+E4 .A3+A4 .C4+E4 B3+E4G#3+G#4`,
    },
    {
      sound: 'nylonGuitar',
      level: -5,
      pan: 0.5,
      voicing: 'rooted',
      around: 'C4',
      strumMs: 5,
      rhythm: `X x' x x'`,
    },
    {
      sound: 'brass',
      level: -4,
      pan: 0.15,
      notes: `
        . . . .                | %
        %                      | %
        %                      | %
        %                      | . .B4+E5' .B4+E5' G#4+D5'
        A4+C5! - -. .          | . .A4+C5' B4+D5'C5+E5' .
        D5+F5! - -. A4+D5'     | C5+E5 - -. .
        A4+C5! -A4+C5' . A4+F5 | G#4+E5 - -G#4+D5' .
        A4+C5!' .E4+A4 - -.    | . . . .`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      A1! -E2 - A1 | -A1? .E2 - D2!   | - -A1 - E2!  | -E2? .B1 G#1 A1!
      - -E2 - A2   | -G2 E2C2 A1 G1!  | - -D2 B1 E2! | -E2? .B1 E1 A1!
      - -E2 C2 A1  | -A1? .C2 E2 D2!  | - -F2 D2 A1! | -A1? .E2 C2 F2!
      - -C2 F1 E1! | -G#1 B1D2 E2 A1! | - -E2 - A2   | -E2 C2A1 E1! G#1`,
  },
};
