import type {Score} from '../score';

// A pentatonic riff that guitar and bass play together, answered by open chords.
export const score: Score = {
  chords: `
    Em | % | %  | G D
    Em | % | Am | Bm
    Em | G | Am | Em
    C  | D | Em | Em D`,
  drums: {
    kit: 'room',
    patterns: {
      riff: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'Xx .x .x .'},
      open: {openHat: 'x o x o', snare: '. X ...o X', kick: 'X .x Xx .', cowbell: 'x x x x'},
      turn: {hat: 'xo xo . .', snare: '. X .X .X', kick: 'Xx . X X'},
      fill: {
        snare: 'X.xx X.xx . .',
        highTom: '. . Xxx. .',
        floorTom: '. . . XxX.',
        kick: 'x x x x',
      },
      crash: {crash: 'X . . .'},
    },
    form: `
      riff+crash riff riff riff
      riff       riff riff turn
      open+crash open open open
      open+crash open open fill`,
  },
  band: [
    {
      sound: 'overdrivenGuitar',
      level: -1,
      pan: -0.6,
      notes: `
        E3+B3!E3+B3' .G3+D4 -E3+B3' A3G3 | E3+B3!E3+B3' .D3+A3 -E3+B3 -.
        E3+B3!E3+B3' .G3+D4 -E3+B3' A3B3 | G3+D4! -G3+D4' D3+A3! -D3+A3'
        E3+B3!E3+B3' .G3+D4 -E3+B3' A3G3 | E3+B3!E3+B3' .D3+A3 -E3+B3 -.
        A2+E3!A2+E3' .C3+G3 -A2+E3 -     | B2+F#3! - B2+F#3' B2+F#3'
        E3+B3! - - -                     | G3+D4! - - -
        A3+E4! - - -                     | E3+B3! - - -
        C3+G3! - - -                     | D3+A3! - - -
        E3+B3! - - -                     | E3+B3! - D3+A3! -`,
    },
    {
      sound: 'percussiveOrgan',
      level: -2,
      pan: 0.5,
      voicing: 'close',
      around: 'G4',
      rhythm: `X - -x' . | x'x' .x - -. | X - -x' . | x -. x -.`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      E1!E1' .G1 -E1' A1G1 | E1!E1' .D2 -E2 B1G1 | E1!E1' .G1 -E1' A1B1 | G1!G1 G1G1 D2!D2 A1F#1
      E1!E1' .G1 -E1' A1G1 | E1!E1' .D2 -E2 B1G1 | A1!A1' .C2 -A1 G1A1  | B1!B1 B1B1 B1' F#1'
      E1!E1 E1E1 E2 E1F#1  | G1!G1 G1G1 G2 G1G#1 | A1!A1 A1A1 C2 A1G1   | E1!E1 E1E1 G1 A1B1
      C2!C2 C2C2 G1 C2C#2  | D2!D2 D2D2 A1 D2D#2 | E2!E2 E2D2 B1 A1G1   | E1!E1 G1B1 D2! A1F#1`,
  },
};
