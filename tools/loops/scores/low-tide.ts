import type {Score} from '../score';

// Rub-a-dub, with a muted guitar that shadows the bass.
export const score: Score = {
  chords: `
    Bm | Bm F#m | Bm | Em
    Bm | G A    | Bm | Em F#m`,
  swing: {unit: 16, ratio: 0.54},
  drums: {
    kit: 'room',
    patterns: {
      rub: {hat: 'Xoxo xoxo Xoxo xoxo', snare: '. X . X', kick: 'X . X .'},
      dub: {
        hat: 'Xoxo xoxo Xoxo xo..',
        openHat: '. . . .x',
        snare: '. X . X',
        rim: '. ...x ..o. .o..',
        kick: 'X . X ...x',
      },
      fill: {
        hat: 'Xoxo xo.. . .',
        snare: '. X . ..Xx',
        highTom: '. ...x x.x. .',
        floorTom: '. . ...x x...',
        kick: 'X . X .',
      },
      crash: {crash: 'o . . .'},
    },
    form: `
      rub+crash rub rub dub
      rub       dub rub fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D4',
      rhythm: '..X- ..X- ..X- ..X-',
    },
    {
      sound: 'drawbarOrgan',
      level: -7,
      pan: 0.2,
      voicing: 'close',
      around: 'F#4',
      rhythm: 'x - - - | x - x -',
    },
    {
      sound: 'mutedGuitar',
      level: -6,
      pan: 0.55,
      notes: `
        B2.B2B2 D3.F#3. .B3.F#3 D3. | B2.B2B2 D3. F#3.F#3C#3 A2.
        B2.B2B2 D3.F#3. .B3.F#3 D3. | E3.E3E3 G3.E3. .B2.D3 E3.
        B2.B2B2 D3.F#3. .B3.F#3 D3. | G2.G2G2 B2.D3. A2.A2A2 C#3.
        B2.B2B2 D3.F#3. .B3.F#3 D3. | E3.E3B2 G2. F#2.F#2A2 C#3.`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      B1!-B1B1 D2-F#2. .B2.F#2 D2. | B1!-B1B1 D2. F#2-F#2C#2 A1.
      B1!-B1B1 D2-F#2. .B2.F#2 D2. | E2!-E2E2 G2-E2. .B1.D2 E2.
      B1!-B1B1 D2-F#2. .B2.F#2 D2. | G1!-G1G1 B1-D2. A1!-A1A1 C#2.
      B1!-B1B1 D2-F#2. .B2.F#2 D2. | E2!-E2B1 G1. F#1!-F#1A1 C#2.`,
  },
};
