import type {Score} from '../score';

// Two-tone ska: offbeat chops, a trombone tune and a running bass.
export const score: Score = {
  chords: `
    G  | %  | Am | D7
    G  | Em | C  | D
    G  | Bm | C  | G
    Am | D7 | G  | G D7`,
  drums: {
    kit: 'standard',
    patterns: {
      ska: {hat: 'oX oX oX oX', rim: '. X . X', kick: 'x X x X'},
      loud: {hat: 'o. o. o. o.', openHat: '.x .x .x .x', snare: '. X . X', kick: 'X x X x'},
      turn: {hat: 'oX oX . .', snare: '. X X.xx XX', kick: 'x X x .'},
      fill: {snare: 'X.xx Xx . .X', highTimbale: '. . Xxxx X.', kick: 'X . x x'},
      crash: {crash: 'x . . .'},
    },
    form: `
      ska+crash  ska  ska  ska
      ska        ska  ska  turn
      loud+crash loud loud loud
      loud       loud loud fill`,
  },
  band: [
    {
      sound: 'cleanGuitar',
      level: -2,
      pan: 0.5,
      voicing: 'close',
      around: 'B4',
      strumMs: 3,
      rhythm: `.U' .U' .U' .U'`,
    },
    {
      sound: 'percussiveOrgan',
      level: -3,
      pan: -0.45,
      voicing: 'rooted',
      around: 'D4',
      rhythm: '.x .x .x .x',
    },
    {
      sound: 'trombone',
      level: -3,
      pan: 0,
      notes: `
        G3! -B3 D4' B3'  | G3 - -. .B3       | C4! -E4 C4' A3'  | F#3 - -. .D3
        G3! -B3 D4' G4'  | E4 - B3 -.        | E4' E4D4 C4' E4' | D4 - -. .
        G4! -D4 B3' D4'  | F#4 - D4 -.       | E4! -G4 E4' C4'  | D4 - B3 -.
        C4' C4B3 A3' C4' | D4' D4C4 A3' F#3' | G3! - - -.       | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      G1!G1 B1D2 G2 D2B1    | G1!B1 D2E2 D2B1 G1G#1
      A1!A1 C2E2 A2 E2C2    | D2!F#2 A2F#2 D2C2 A1F#1
      G1!G1 B1D2 G2 G2F#2   | E2!E2 G2B2 E2 D2B1
      C2!C2 E2G2 C3G2 E2C2  | D2!D2 F#2A2 D3C3 B2A2
      G2!G2 D2B1 G1 A1A#1   | B1!B1 D2F#2 B2F#2 D2B1
      C2!E2 G2A2 G2E2 C2A1  | G1!B1 D2G2 D2B1 G1G#1
      A1!C2 E2A2 G2E2 C2C#2 | D2!F#2 A2C3 A2F#2 D2F#2
      G2!G2 D2E2 D2B1 A1B1  | G1!G1 B1C#2 D2!C2 A1F#1`,
  },
};
