import type {Score} from '../score';

// Southern soul: a dry backbeat, an organ and a bass figure that hardly lets go.
export const score: Score = {
  chords: `
    Fm  | %      | Bbm7 | Fm
    Fm7 | Ab Bbm | Fm   | Db C7`,
  drums: {
    kit: 'room',
    patterns: {
      dry: {hat: 'Xx ox Xx ox', snare: '. X . X', kick: 'X .x X .', lowTom: '. o . o'},
      push: {hat: 'Xx ox Xx o.', openHat: '. . . .x', snare: '. X ...o X', kick: 'X .x Xx .'},
      fill: {hat: 'Xx ox . .', snare: '. X X.xx X.x.', floorTom: '. . . .x.x', kick: 'X .x x x'},
      crash: {crash: 'o . . .'},
    },
    form: `
      dry+crash dry dry push
      dry       dry dry fill`,
  },
  band: [
    {
      sound: 'drawbarOrgan',
      level: -1,
      pan: -0.35,
      voicing: 'rooted',
      around: 'C4',
      rhythm: `X - -x' . | x -x x -.`,
    },
    {
      sound: 'cleanGuitar',
      level: -4,
      pan: 0.55,
      voicing: 'barre',
      around: 'F4',
      strumMs: 5,
      rhythm: `. X'. .u' X'.`,
    },
    {
      sound: 'brass',
      level: -4,
      pan: 0.1,
      notes: `
        . . . .        | . .C4+F4' Eb4+Ab4'F4+Bb4' Ab4+C5!
        F4+Db5 - -. .  | . .Ab4+C5' F4+Bb4'Eb4+Ab4' C4+F4!
        - -. . .       | Eb4+C5 - F4+Db5 -
        Ab4+C5! - -. . | F4+Ab4!' .F4+Ab4' E4+G4! -.`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      F1!F1' Ab1C2 F2'.Eb2C2 Eb2      | F2! C2Bb1 Ab1F1 -Ab1
      Bb1!Bb1' Db2F2 Bb2'.Ab2F2 Db2C2 | F2! C2Bb1 Ab1F1 -Eb2
      F2!F1' Ab1C2 F2'.Eb2C2 G1       | Ab1!Ab1' C2Ab1 Bb1!Bb1' Db2Eb2
      F2! C2Bb1 Ab1F1 Ab1C2           | Db2!Db2' Ab1Db2 C2!C2' G1E1`,
  },
};
