import type {Score} from '../score';

// A train beat, with a bass that rocks between root and fifth and runs up to the changes.
export const score: Score = {
  chords: `
    A | %  | % | A7
    D | %  | A | %
    E | E7 | A | F#m
    D | E7 | A | A E7`,
  drums: {
    kit: 'brush',
    patterns: {
      train: {snare: 'xoXo xoXo xoXo xoXo', kick: 'X x X x', pedalHat: '.x .x .x .x'},
      kickUp: {snare: 'xoXo xoXo xoXo xXoX', kick: 'X x X x', pedalHat: '.x .x .x .x'},
      fill: {snare: 'xoXo xoXo XooX ooXo', floorTom: '. . x..x ..x.', kick: 'X x X x'},
      crash: {crash: 'o . . .'},
    },
    form: `
      train+crash train train kickUp
      train       train train kickUp
      train+crash train train kickUp
      train       train train fill`,
  },
  band: [
    {
      sound: 'steelGuitar',
      level: 0,
      pan: -0.45,
      voicing: 'barre',
      around: 'A3',
      strumMs: 6,
      rhythm: '1X 2X 1X 2-xu',
    },
    {
      sound: 'mutedGuitar',
      level: -6,
      pan: 0.6,
      voicing: 'power',
      around: 'E3',
      rhythm: `1'.3'3' 2'.3'3' 1'.3'3' 2'.3'3'`,
    },
    {
      sound: 'harmonica',
      level: -5,
      pan: 0.1,
      notes: `
        C#5+E5 - - -.  | . .E5 F#5E5 C#5B4 | A4 - -. .     | . . E5+G5 -
        D5+F#5 - - -.  | . .F#5 A5F#5 E5D5 | C#5+E5 - -. . | . . . .
        B4+E5 - - -.   | . .B4 D5E5 G#5E5  | E5+A5 - -. .  | F#5 E5C#5 A4 -.
        A4+D5 - F#5 -. | E5 D5 B4 G#4      | A4+C#5 - - -. | . . . .`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      A1!' E1' A1!' E1'E1'  | A1!' E2' A1!' E2'C#2
      A1!' E1' A1!' E1G#1   | A1!' G1' A1B1 C2C#2
      D2!' A1' D2!' A1'A1'  | D2!' F#2' D2C#2 B1G#1
      A1!' E2' A1!' E2'C#2  | A1!' C#2' A1G#1 F#1F1
      E1!' B1' E2!' B1'B1'  | E2!' D2' B1E1 F#1G#1
      A1!' E2' A1!' A1G#1   | F#1!' C#2' F#1A1 B1C#2
      D2!' A1' D2!' D2D#2   | E2!' B1' E1!' F#1G#1
      A1!' C#2' E2F#2 E2C#2 | A1!' E2' E1E1' F#1G#1`,
  },
};
