import type {Score} from '../score';

// Slow funk: land on the first beat, then leave room.
export const score: Score = {
  chords: `
    Cm | Cm7 | Cm     | Fm7
    Cm | Cm7 | Abmaj7 | Gm7 G7`,
  swing: {unit: 16, ratio: 0.56},
  drums: {
    kit: 'standard',
    patterns: {
      pocket: {hat: 'Xo xo Xo xo', snare: '. X ...o X', kick: 'X . xx .', clap: '. x . x'},
      bark: {
        hat: 'Xo xo Xo x.',
        openHat: '. . . .x',
        snare: '. X..o .o.. X',
        kick: 'X ...x .x .',
        clap: '. x . x',
      },
      fill: {hat: 'Xo xo x. .', snare: '. X .oXo X.xx', floorTom: '. . . .x..', kick: 'X . x .'},
      crash: {crash: 'x . . .'},
    },
    form: `
      pocket+crash bark pocket bark
      pocket       bark pocket fill`,
  },
  band: [
    {
      sound: 'clavinet',
      level: -1,
      pan: 0.45,
      voicing: 'rooted',
      around: 'C4',
      rhythm: `X-.1' x'.1'. .1'x'. x'..m | X-.1' x'..x' ..x'. 3'2'1'.`,
    },
    {
      sound: 'percussiveOrgan',
      level: -3,
      pan: -0.4,
      voicing: 'rooted',
      around: 'Eb4',
      rhythm: `X - -. . | . .x' . x-..`,
    },
    {
      sound: 'tenorSax',
      level: -5,
      pan: -0.1,
      notes: `
        . . . .  | . . .G3Bb3. C4'.Eb4C4 | -. . . .       | . . .F4Eb4. C4'.Bb3C4
        -. . . . | . . .G3Bb3. C4'.Eb4G4 | - -. Eb4'C4' . | D4 -. B3'D4' .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      C2! -. C2'C2' .G1 | C2! -. .G1 Bb1'   | C2! -. C2'C2' Eb2' | F2! -. .F1 G1Bb1
      C2! -. C2'C2' .G1 | C2! -. .Eb2 C2Bb1 | Ab1! -. Ab1'Ab1' . | G1! -. G1'G1' .B1`,
  },
};
