import type {Score} from '../score';

// A hoedown with banjo rolls, where the bass keeps up with the fiddle.
export const score: Score = {
  chords: `
    C | %  | F   | C
    C | Am | Dm7 | G7
    C | Em | F   | C
    F | G7 | C   | C G7`,
  drums: {
    kit: 'room',
    patterns: {
      hoe: {snare: 'oo Xo oo Xo', kick: 'X . X .', hat: 'x x x x'},
      stomp: {snare: 'o.oo X.oo o.oo X.oo', kick: 'X x X x', tambourine: '. x . x'},
      turn: {snare: 'oo Xo Xoxx X.x.', kick: 'X . X x'},
      fill: {
        snare: 'X.xx X.xx Xx.. .',
        midTom: '. . ..xx .',
        floorTom: '. . . XX',
        kick: 'X x x x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      hoe+crash   hoe   hoe   hoe
      hoe         hoe   hoe   turn
      stomp+crash stomp stomp stomp
      stomp       stomp stomp fill`,
  },
  band: [
    {
      sound: 'banjo',
      level: -3,
      pan: 0.55,
      voicing: 'close',
      around: 'G4',
      rhythm: '1!2 41! 24 1!4 | 2!3 42! 34 3!1',
    },
    {
      sound: 'steelGuitar',
      level: -1,
      pan: -0.5,
      voicing: 'barre',
      around: 'C4',
      strumMs: 5,
      rhythm: `1 X'. 2 X'u'`,
    },
    {
      sound: 'fiddle',
      level: -3,
      pan: 0,
      notes: `
        C5E5 G5E5 C5D5 E5G5 | A5G5 E5D5 C5 G4     | A4C5 F5C5 A5 F5     | G5E5 C5E5 G4 -.
        C5E5 G5E5 C5D5 E5G5 | A5G5 E5C5 A4 C5     | D5E5 F5A5 F5D5 C5A4 | B4+G5 - -. .
        E5+C6 -G5 E5G5 C6   | G5+B5 -G5 E5 -.     | F5+A5 -F5 C5F5 A5   | E5+G5 - C5 -.
        A4C5 F5A5 G5F5 E5C5 | B4D5 G5F5 D5B4 G4B4 | E4+C5! - - -.       | . . . G4B4`,
    },
  ],
  bass: {
    sound: 'upright',
    notes: `
      C2!C2 G1C2 E2G2 E2D2  | C2!C2 G1G1 C2D2 Eb2E2
      F2!F2 C2F2 A2F2 E2D2  | C2!E2 G2A2 G2E2 C2G1
      C2!C2 G1C2 E2D2 C2B1  | A1!A1 E2A1 C2E2 A1C#2
      D2!D2 A1D2 F2D2 A1Ab1 | G1!G1 D2F2 G2G1 A1B1
      C2!E2 G2C3 G2E2 C2D2  | E2!E2 B1E2 G2B2 G2E2
      F2!A2 C3A2 F2C2 A1B1  | C2!C2 E2G2 C3G2 E2C2
      F1!F1 A1C2 F2C2 F1F#1 | G1!G1 B1D2 G2F2 D2B1
      C2!D2 Eb2E2 G2A2 G2E2 | C2!C2 E2C2 G1!G1 A1B1`,
  },
};
