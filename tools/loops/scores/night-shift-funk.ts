import type {Score} from '../score';

export const score: Score = {
  chords: `
    Am7 | %   | Dm9   | Am7
    Am7 | %   | Dm9   | Em7
    Am7 | %   | Fmaj7 | Em7
    Am7 | Dm7 | Fmaj7 | E7sus4 E7`,
  swing: {unit: 16, ratio: 0.54},
  drums: {
    kit: 'standard',
    patterns: {
      one: {
        hat: 'x.o. x.o. x.oo x.o.',
        snare: '.... X..o .o.. X...',
        kick: 'X... ..x. ..x. ....',
      },
      two: {
        hat: 'x.o. x.o. x.o. x...',
        openHat: '. . . .x',
        snare: '.o.. X... .o.o X...',
        kick: 'X... ...x ..x. ....',
      },
      turn: {
        hat: 'x.o. x.o. x.o. ....',
        snare: '.... X..o .o.. XoxX',
        kick: 'X... ...x ..x. ....',
      },
      fill: {
        hat: 'x.o. x.o. . .',
        snare: '.... X.oo Xx.. ....',
        highTom: '. . ..xx .',
        lowTom: '. . . Xx..',
        floorTom: '. . . ..Xx',
        kick: 'X..x ..x. . x',
      },
      crash: {crash: 'x . . .'},
      lift: {tambourine: '..o. x.o. ..o. x.o.'},
    },
    form: `
      one+crash      two      one      two
      one            two      one      turn
      one+crash+lift two+lift one+lift two+lift
      one+lift       two+lift one+lift fill`,
  },
  band: [
    {
      sound: 'electricPiano',
      level: -1,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D4',
      rhythm: `
        X --.x' . ..x- | -. x'. .x-- -.
        X --.x' . ..x- | -. .x'.. x --..`,
    },
    {
      sound: 'cleanGuitar',
      level: -4,
      pan: 0.55,
      voicing: 'close',
      around: 'A4',
      strumMs: 4,
      rhythm: `..mm X'.mu' .mx'. X'.mm | x'.mm X'.mu' .u'm. X'mu'.`,
    },
    {
      sound: 'brass',
      level: -4,
      pan: 0.15,
      notes: `
        . . . . | % | % | . . .E4+A4'.G4+C5' ..E4+A4!-
        -. . . . | . . . . | % | . . .G4+B4'.G4+B4' ..B4+E5!'.
        C5+E5!'. . . . | . . .E4+A4'.G4+C5' ..A4+D5'. | A4+E5! - -. .A4+C5' | G4+B4 - -. .
        E4+A4!'. . . . | . . .F4+A4'.A4+C5' ..A4+D5'. | A4+E5! - -. .A4+C5' | A4+D5 - G#4+B4!'. .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      A1!--. ..A1'. .xE2G2 A2'..G1 | A1!-.. C2-.A1' ..G1- E1G1
      D2!--. ..D2'. .xA1C2 D2'..G1 | A1!-.. A2'..G2 -.E2- D2C2G1-
      A1!--. ..A1'. .xE2G2 A2'..G1 | A1!-.. C2-.A1' ..G1- A1C2
      D2!--. ..D2'. .xF2E2 D2'..B1 | E2!-.. E1-.E1' ..G1- B1G1
      A1!--. ..A1'. .xE2G2 A2'..G1 | A1!-.. C2-.A1' ..G1- E1G1'
      F1!--. ..F1'. .xA1C2 F2'..F1 | E1!-.. E2'..D2 -.B1- G1G#1
      A1!--. ..A1'. .xE2G2 A2'..C2 | D2!-.. F2-.D2' ..C2- A1G1
      F1!--. ..F1'. .xA1C2 F2'..F1 | E1!--E1' ..E2'. E2!D2B1- E1G#1`,
  },
};
