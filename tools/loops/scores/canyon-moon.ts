import type {Score} from '../score';

// A western trail song at a horse's walk, with a lone trumpet.
export const score: Score = {
  chords: `
    Dm | %  | F  | C
    Dm | Gm | Dm | Bb A`,
  drums: {
    kit: 'jazz',
    patterns: {
      trot: {snare: 'x.oo X.oo x.oo X.oo', kick: 'X . x .', pedalHat: '. x . x'},
      spur: {tambourine: '. x . x', lowTom: '. . . .o'},
      fill: {snare: 'x.oo X.oo Xoxo .', floorTom: '. . . X.xx', kick: 'X . x x'},
    },
    form: `
      trot      trot      trot      trot
      trot+spur trot+spur trot+spur fill`,
  },
  band: [
    {
      sound: 'nylonGuitar',
      level: 1,
      pan: -0.4,
      voicing: 'barre',
      around: 'A3',
      strumMs: 7,
      rhythm: '1-xu X-xu 2-xu X-xu',
    },
    {
      sound: 'cleanGuitar',
      level: -6,
      pan: 0.55,
      voicing: 'close',
      around: 'F4',
      strumMs: 30,
      rhythm: `
        X - - - | % | % | %
        %       | % | % | X - X -`,
    },
    {
      sound: 'trumpet',
      level: -5,
      pan: 0.1,
      notes: `
        D4 -A4 - -    | -. F4G4 A4 D5 | C5 -A4 F4 -  | G4 - -. .
        D5 -F5 - E5D5 | D5 -Bb4 G4 -. | A4 -F4 D4 -. | F4 D4 E4 C#4`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      D2! -. A1 -A1 | D2! -. A1 D2E2  | F2! -. C2 -A1  | C2! -. G1 C2C#2
      D2! -. A1 F1  | G1! -. D2 Bb1C2 | D2! -. F2 D2A1 | Bb1! -Bb1 A1 E2`,
  },
};
