import type {Score} from '../score';

// Sixties Detroit: snare on every beat, and a restless bass full of chromatic approaches.
export const score: Score = {
  chords: `
    Eb | Eb6    | Fm7    | Bb7
    Eb | Cm7    | Abmaj7 | Bb9sus4
    Eb | Gm7 Ab | Eb     | Fm7 Bb7`,
  swing: {unit: 16, ratio: 0.53},
  drums: {
    kit: 'standard',
    patterns: {
      back: {hat: 'xo xo xo xo', snare: '. X . X', kick: 'X ...x x.x. .', tambourine: '. X . X'},
      stomp: {
        hat: 'xo xo xo xo',
        snare: 'x X x X',
        kick: 'X .x .x .x',
        tambourine: 'xoxo Xoxo xoxo Xoxo',
      },
      fill: {
        hat: 'xo xo . .',
        snare: 'x X ..xx X.o.',
        highTom: '. . X... .',
        floorTom: '. . . .x.x',
        kick: 'X .x . x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      back+crash  back  back  back
      back        back  back  stomp
      stomp+crash stomp stomp fill`,
  },
  band: [
    {
      sound: 'piano',
      level: 0,
      pan: -0.35,
      voicing: 'rooted',
      around: 'Eb4',
      rhythm: 'X -x x -o | x -x X -.',
    },
    {
      sound: 'cleanGuitar',
      level: -6,
      pan: 0.6,
      voicing: 'close',
      around: 'Bb4',
      strumMs: 5,
      rhythm: `. X'. . X'.`,
    },
    {
      sound: 'vibraphone',
      level: -5,
      pan: 0.25,
      notes: `
        G4+Eb5 -Bb4 C5 Bb4 | G4 - - .      | Ab4+F5 -C5 Eb5 C5 | Bb4+D5 - - .
        G4+Eb5 -Bb4 C5 Bb4 | Eb5+G5 - - .  | Eb5 -C5 Ab4 C5    | Bb4+F5 - - .
        Eb5+G5 -F5 Eb5 Bb4 | D5 Bb4 C5 Eb5 | G4+Eb5 - - .      | Ab4+C5 - Ab4+D5 -`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      Eb2!--Bb1 -Eb2xG2 Bb2-G2- Eb2Bb1C2D2   | Eb2!--Eb2' x-G1Bb1 C2-Bb1G1 -Eb2-E2
      F2!--C2 -F2xAb2 F2-Eb2C2 Ab1-A1-       | Bb1!--F2 -Bb2xAb2 F2-D2Bb1 -C2Db2D2
      Eb2!--Bb1 -Eb2xG2 Bb2C3Bb2G2 Eb2-D2Db2 | C2!--G1 -C2xEb2 G2-Eb2C2 -Bb1-A1
      Ab1!--Eb2 -Ab2xG2 Ab2-Eb2C2 Ab1-A1-    | Bb1!-Bb1F2 Bb2-Ab2F2 Eb2-C2Bb1 -C2-D2
      Eb2!-Eb2G2 -Bb2xEb3 -Bb2G2- Eb2Bb1Ab1- | G1!-Bb1D2 G2-xG1 Ab1!-C2Eb2 Ab2-F2E2
      Eb2!--Bb1 -G1Bb1C2 Eb2-G2Eb2 -Bb1-E2   | F2!-C2Ab1 F1-Ab1A1 Bb1!-F2Ab2 F2Bb1C2D2`,
  },
};
