import type {Score} from '../score';

// Sunny acoustic pop with claps and a three-three-two pulse.
export const score: Score = {
  chords: `
    C | G   | Am7 | F
    C | C F | C   | Gsus4 G`,
  drums: {
    kit: 'standard',
    patterns: {
      pulse: {kick: 'X ..x. . .', clap: '. X . X', shaker: 'xoxo xoxo xoxo xoxo'},
      full: {kick: 'X .x . x', snare: '. X . X', clap: '. x . x', hat: 'xo xo xo xo'},
      fill: {kick: 'X .x . x', hat: 'xo xo . .', snare: '. X ooxx X.x.', floorTom: '. . . .x.x'},
      crash: {crash: 'x . . .'},
    },
    form: `
      pulse      pulse pulse pulse
      full+crash full  full  fill`,
  },
  band: [
    {
      sound: 'steelGuitar',
      level: 0,
      pan: 0.45,
      voicing: 'barre',
      around: 'C4',
      strumMs: 8,
      rhythm: 'X x-xu -ux- X-xu',
    },
    {
      sound: 'piano',
      level: -3,
      pan: -0.4,
      voicing: 'rooted',
      around: 'E4',
      rhythm: 'X -x - x | x -x x -',
    },
    {
      sound: 'marimba',
      level: -5,
      pan: -0.1,
      notes: `
        E5G5 .E5 C5 .  | D5G5 .D5 B4 . | C5E5 .C5 A4 G4 | A4 .C5 . .
        E5G5 .E5 C6 G5 | G5 E5 F5 A5   | G5E5 .C5 . E5  | D5 C5 B4 D5`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      C2! -C2 - C2   | G1! -G1 - B1   | A1! -A1 - G1   | F1! -F1 - G1
      C2! -C2 -G1 C2 | C2! -E2 F2 -F2 | C2! -C2 -E2 C2 | G1! -G1 -A1 B1`,
  },
};
