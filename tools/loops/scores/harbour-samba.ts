import type {Score} from '../score';

export const score: Score = {
  chords: `
    Dm7    | Dm9      | Gm9    | A7
    Dm7    | Bbmaj7   | Em7b5  | A7b9
    Dm7    | Dm9      | Gm7 C9 | Fmaj7 Bbmaj7
    Dm7    | Em7b5 A7 | Dm7    | Bbmaj7 A7`,
  drums: {
    kit: 'jazz',
    patterns: {
      feet: {kick: 'x..o X..o x..o X..o', pedalHat: '.x .x .x .x', shaker: 'xoox xoox xoox xoox'},
      rim: {
        rim: 'x.x. .x.x .x.. x.x.',
        mutedConga: 'x . x .',
        highConga: '. ..xo . .',
        lowConga: '. . . ..xx',
      },
      ride: {
        ride: 'x.xo x.xo x.xo x.xo',
        snare: 'x.o. .x.o .x.. o.x.',
        highAgogo: 'o.o. . .o.. o...',
        lowAgogo: '. .o.o . ..o.',
      },
      turn: {rim: 'x.x. .x.x . .', snare: '. . .xox ooXo'},
      fill: {
        snare: 'XooX ooXo oX.. .',
        highTom: '. . ..xx .',
        lowTom: '. . . Xxx...',
        floorTom: '. . . ...Xxx',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      feet+rim+crash  feet+rim  feet+rim  feet+rim
      feet+rim        feet+rim  feet+rim  feet+turn
      feet+ride+crash feet+ride feet+ride feet+ride
      feet+ride       feet+ride feet+ride feet+fill`,
  },
  band: [
    {
      sound: 'nylonGuitar',
      level: 1,
      pan: 0.4,
      voicing: 'rooted',
      around: 'C4',
      strumMs: 4,
      rhythm: `X-x- .x-X> -x-. x-x'. | X-x- .x-X> -x-. x'.ou'`,
    },
    {
      sound: 'electricPiano',
      level: -4,
      pan: -0.45,
      voicing: 'close',
      around: 'F4',
      rhythm: `x - -. .x'.. | x --.x> - -.`,
    },
    {
      sound: 'flute',
      level: -3,
      pan: -0.1,
      notes: `
        . . . . | % | % | %
        . . . . | % | % | . . .E5-G5 -Bb5-G5
        A5 --F5- D5 -. | .D5-E5 -F5-A5 - -. | Bb5 --A5G5 -E5-D5 -. | .C5-E5 -A5-F5 - -.
        .A5-F5 -D5-F5 - -. | G5 --Bb5A5 -G5-E5 -C#5 | D5 - - -. | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      D2--D2' A1!-xA1 D2-xF2 A2!G2F2E2      | D2--x A1!-C2D2 -F2-E2 D2!C2A1Ab1
      G1--G1' D2!-xD2 G2-xF2 D2!Bb1G1G#1    | A1--A1' E2!-xG2 -E2-C#2 A1!G1E1A1
      D2--D2' A1!-xA1 D2-F2A2 C3!A2F2D2     | Bb1--Bb1' F2!-xA2 -F2-D2 Bb1!A1G1F1
      E1--E1' Bb1!-xD2 E2-xG2 Bb2!G2E2Bb1   | A1--A1' E2!-xG2 A2!Bb2A2G2 E2C#2A1C#2
      D2!--D2' A1!-xD2 -A2-x D3!C3A2F2      | D2--x A1!-C2D2 -E2F2E2 D2!C2Bb1A1
      G1--G1' D2!-Bb1B1 C2--C2' G2!E2C2E2   | F2--F2' C2!-xA1 Bb1--D2 F2!A2F2E2
      D2--D2' A1!-xA1 D2-xF2 A2!G2F2D2      | E2--E2' Bb1!-G1G#1 A1--C#2 E2!G2E2C#2
      D2--D2' A1!-xD2 -F2-A2 D3!A2F2D2      | Bb1--D2 F2!-xBb2 A2!G2F2E2 C#2A1Bb1C#2`,
  },
};
