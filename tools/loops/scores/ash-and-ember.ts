import type {Score} from '../score';

// Thrash: a down-picked pedal riff, then double kicks under open chords.
export const score: Score = {
  chords: `
    F#m | % | %   | A E
    F#m | % | D   | C#m
    F#m | % | Bm  | F#m
    D   | E | F#m | F#m C#`,
  drums: {
    kit: 'power',
    patterns: {
      riff: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'Xx .x Xx .x'},
      double: {ride: 'X x X x', snare: '. X . X', kick: 'xoxo xoxo xoxo xoxo'},
      stop: {crash: 'x . x .', snare: '. X . XX', kick: 'Xx .x X .'},
      fill: {snare: 'Xxxx Xxxx . .', midTom: '. . Xxxx .', floorTom: '. . . XxX.', kick: 'X x x x'},
      crash: {crash: 'X . . .'},
    },
    form: `
      riff+crash   riff   riff   stop
      riff         riff   riff   stop
      double+crash double double double
      double+crash double double fill`,
  },
  band: [
    {
      sound: 'distortedGuitar',
      level: -1,
      pan: -0.6,
      notes: `
        F#2+C#3!F#2' F#2'A2+E3 F#2'F#2' C#3+F#3!F#2' | F#2+C#3!F#2' F#2'B2+F#3 F#2'F#2' A2+E3!G#2
        F#2+C#3!F#2' F#2'A2+E3 F#2'F#2' C#3+F#3!F#2' | A2+E3! -A2' E2+B2! -E2'
        F#2+C#3!F#2' F#2'A2+E3 F#2'F#2' C#3+F#3!F#2' | F#2+C#3!F#2' F#2'B2+F#3 F#2'F#2' A2+E3!C#3
        D3+A3!D3' D3'D3+A3 D3'D3' D3+A3!D3'          | C#3+G#3! -C#3' C#3+G#3! -
        F#2+C#3+F#3! - - -                           | - - F#2'F#2' F#2'F#2'
        B2+F#3+B3! - - -                             | F#2+C#3+F#3! - - -
        D3+A3+D4! - - -                              | E3+B3+E4! - - -
        F#3+C#4! - - -                               | F#3+C#4! - C#3+G#3! -`,
    },
    {
      sound: 'overdrivenGuitar',
      level: -2,
      pan: 0.6,
      voicing: 'close',
      around: 'A3',
      strumMs: 2,
      rhythm: 'X - -x - | X - X -',
    },
    {
      sound: 'strings',
      level: -5,
      pan: 0.1,
      notes: `
        . . . .          | %                 | %                | %
        %                | %                 | %                | %
        A4+F#5 - - -     | A4+C#5 - C#5+A5 - | D5+B5 - D5+F#5 - | C#5+A5 - - -
        A4+F#5 - D5+A5 - | B4+G#5 - - -      | A4+F#5 - - -     | A4+C#5 - G#4+C#5 -`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      F#1!F#1 F#1A1 F#1F#1 C#2!F#1 | F#1!F#1 F#1B1 F#1F#1 A1!G#1
      F#1!F#1 F#1A1 F#1F#1 C#2!F#2 | A1!A1 E2A1 E1!E1 B1E1
      F#1!F#1 F#1A1 F#1F#1 C#2!F#1 | F#1!F#1 F#1B1 F#1F#1 A1!C#2
      D2!D2 D2A2 D2D2 F#2!D2       | C#2!C#2 G#2C#2 E2!C#2 B1G#1
      F#1!F#1 F#2F#1 F#1F#2 F#1F#1 | F#2!E2 C#2A1 F#1F#1 G#1A1
      B1!B1 B2B1 F#2D2 B1A1        | F#1!F#1 F#2F#1 A1B1 C#2A1
      D2!D2 D3D2 A2F#2 D2D#2       | E2!E2 E3E2 B2G#2 E2F2
      F#2!F#2 A2F#2 C#3A2 F#2C#2   | F#2!C#2 A1F#1 C#2!C#2 G#1F1`,
  },
};
