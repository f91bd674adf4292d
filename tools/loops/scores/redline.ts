import type {Score} from '../score';

// Melodic punk: unbroken eighths that run through each chord.
export const score: Score = {
  chords: `
    D | %   | Bm | G
    D | %   | G  | A
    D | A   | Bm | G
    D | G A | D  | Em A`,
  drums: {
    kit: 'power',
    patterns: {
      drive: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'X .x Xx .'},
      wide: {ride: 'X x X x', snare: '. X . X', kick: 'Xx .x Xx .x'},
      build: {snare: 'oo xx xx XX', floorTom: 'oo xx xx XX', kick: 'x x x x'},
      fill: {
        snare: 'X Xxxx . .',
        highTom: '. . Xxxx .',
        lowTom: '. . . Xx..',
        floorTom: '. . . ..Xx',
        kick: 'X . x x',
      },
      crash: {crash: 'X . . .'},
    },
    form: `
      drive+crash drive drive drive
      drive       drive drive build
      wide+crash  wide  wide  wide
      wide+crash  wide  wide  fill`,
  },
  band: [
    {
      sound: 'distortedGuitar',
      level: -1,
      pan: -0.65,
      voicing: 'power',
      around: 'F3',
      strumMs: 2,
      rhythm: 'Xx xX xx Xx | Xx xx Xx xx',
    },
    {
      sound: 'cleanGuitar',
      level: -3,
      pan: 0.6,
      voicing: 'barre',
      around: 'D4',
      strumMs: 5,
      rhythm: 'X xu Xu xu',
    },
    {
      sound: 'overdrivenGuitar',
      level: -4,
      pan: 0.2,
      notes: `
        . . . .      | %            | %            | %
        %            | %            | %            | . . .A4 B4C#5
        D5 -A4 - F#4 | E4 -A4 - C#5 | D5 -B4 - F#4 | G4 -B4 - D5
        F#5 -D5 - A4 | B4 D5 C#5 E5 | D5 - - -     | B4 G4 A4 -.`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      D2!D2 D2A1 D2D2 F#2A2   | D3!A2 F#2A2 D2E2 D2C#2
      B1!B1 B1F#2 B2F#2 D2B1  | G1!G1 B1D2 G2D2 B1C#2
      D2!D2 D2A1 D2F#2 G2E2   | D2!D2 A1F#1 D2D2 A1F#1
      G1!G1 B1G1 D2B1 G2G#2   | A2!A2 E2C#2 A1A1 B1C#2
      D2!D2 F#2D2 A2F#2 D2B1  | A1!A1 C#2A1 E2C#2 A1A#1
      B1!B1 D2B1 F#2D2 B1A1   | G1!G1 G2F#2 G2D2 G2A2
      D3!D3 A2F#2 D2D2 E2F#2  | G2!G2 D2G2 A2!A2 E2C#2
      D2!D2 F#2A2 D3C#3 A2F#2 | E2!E2 G2E2 A2!G2E2C#2 A1C#2`,
  },
};
