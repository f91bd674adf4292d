import type {Score} from '../score';

// The gallop, with twin guitars in thirds over the second half.
export const score: Score = {
  chords: `
    Em | % | C  | D
    Em | % | G  | Bm
    Em | % | Am | Em
    C  | D | Em | Em B`,
  drums: {
    kit: 'power',
    patterns: {
      gallop: {hat: 'X x X x', snare: '. X . X', kick: 'X.xo x X.xo x'},
      ride: {
        rideBell: 'X x X x',
        ride: '.o .o .o .o',
        snare: '. X . X',
        kick: 'X.xx x.xx X.xx x.xx',
      },
      turn: {hat: 'X x . .', snare: '. X Xxxx XxXx', kick: 'X.xo x x x'},
      fill: {
        snare: 'Xxxx . . .',
        highTom: '. Xxxx . .',
        lowTom: '. . Xxxx .',
        floorTom: '. . . XxXx',
        kick: 'X x x x',
      },
      crash: {crash: 'X . . .'},
    },
    form: `
      gallop+crash gallop gallop gallop
      gallop+crash gallop gallop turn
      ride+crash   ride   ride   ride
      ride+crash   ride   ride   fill`,
  },
  band: [
    {
      sound: 'distortedGuitar',
      level: -1,
      pan: -0.6,
      voicing: 'power',
      around: 'D3',
      rhythm: `X-x'x' x-x'x' X-x'x' x-x'x' | X-x'x' x-x'x' X x`,
    },
    {
      sound: 'overdrivenGuitar',
      level: -1,
      pan: 0.5,
      notes: `
        G3+E4 - - B3+G4          | - - A3+F#4 G3+E4
        G3+E4 - - -              | A3+F#4 - - -
        B3+G4 - - E4+B4          | - - D4+A4 B3+G4
        D4+B4 - - -              | D4+F#4 - - -.
        G4+B4 -E4+G4 G4+B4 B4+E5 | G4+B4 F#4+A4E4+G4 E4+G4 -
        A4+C5 -E4+A4 A4+C5 C5+E5 | G4+B4 - E4+G4 -
        E4+G4 G4+C5 C5+E5 G4+C5  | F#4+A4 A4+D5 D5+F#5 A4+D5
        G4+E5 - G4+B4 -          | E4+G4 - D#4+F#4 -`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      E2!-E2E2 E2-E2E2 E2!-E2E2 E2-E2E2 | E2!-E2E2 E2-E2E2 G2F#2 E2D2
      C2!-C2C2 C2-C2C2 C2!-C2C2 G1C2    | D2!-D2D2 D2-D2D2 A1D2 F#2D2
      E2!-E2E2 E2-E2E2 E2!-E2E2 B1-B1B1 | E1!-E1E1 E1-E1E1 G1B1 A1F#1
      G1!-G1G1 G1-G1G1 D2!-D2D2 G1A1    | B1!-B1B1 B1-B1B1 F#2E2 D2B1
      E2!-E2E2 E2-E2E2 B2!-B2B2 G2-G2G2 | E2!-E2E2 E2-E2E2 G2E2 D2B1
      A1!-A1A1 A1-A1A1 E2!-E2E2 A2F#2   | E2!-E2E2 E2-E2E2 B1G1 A1B1
      C2!-C2C2 C2-C2C2 G2!-G2G2 E2C2    | D2!-D2D2 D2-D2D2 A2!-A2A2 F#2D2
      E2!-E2E2 E2-E2E2 E3B2 G2F#2       | E2!-E2E2 G2E2 B1!-B1B1 F#2D#2`,
  },
};
