import type {Score} from '../score';

// A piano ballad. The bass holds long notes and steps between them.
export const score: Score = {
  chords: `
    Ab | Fm7    | Dbadd9 | Ebsus4 Eb
    Ab | Cm7 Db | Ab Eb  | Ab`,
  drums: {
    kit: 'room',
    patterns: {
      soft: {hat: 'xo xo xo xo', rim: '. X . X', kick: 'x .o x .'},
      full: {hat: 'xo xo xo xo', snare: '. X . X', kick: 'X ...o xx .', tambourine: '. o . o'},
      fill: {
        hat: 'xo xo x .',
        snare: '. X ..oo x...',
        midTom: '. . . .xx.',
        floorTom: '. . . ...X',
        kick: 'X . x .',
      },
      crash: {crash: 'o . . .'},
    },
    form: `
      soft       soft soft soft
      full+crash full full fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 2,
      pan: -0.2,
      voicing: 'rooted',
      around: 'C4',
      strumMs: 8,
      rhythm: 'X -3 x 43 | x -3 x 23',
    },
    {
      sound: 'strings',
      level: -5,
      pan: 0.35,
      voicing: 'open',
      around: 'Eb4',
      rhythm: `
        x - - - | %       | % | x - x -
        x - - - | x - x - | % | x - - -`,
    },
  ],
  bass: {
    sound: 'fretless',
    notes: `
      Ab1! - -Ab1 -G1    | F1! - -F1 Ab1C2 | Db2! - -Db2 -Ab1  | Eb2! - Eb2 Bb1G1
      Ab1! - -Eb2 Ab1Bb1 | C2! -C2 Db2 -F2 | Eb2! -C2 Bb1 -Eb2 | Ab1! - -C2 Bb1G1`,
  },
};
