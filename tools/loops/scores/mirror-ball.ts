import type {Score} from '../score';

// Disco: octaves over four on the floor, with strings in the second half.
export const score: Score = {
  chords: `
    F | Fmaj7  | Gm7    | C9sus4
    F | Dm7    | Bbmaj7 | C7
    F | Fmaj7  | Am7    | Bbmaj7
    F | Gm7 C7 | F      | Bb C`,
  drums: {
    kit: 'standard',
    patterns: {
      floor: {
        kick: 'X X X X',
        snare: '. X . X',
        hat: 'xo.. xo.. xo.. xo..',
        openHat: '.x .x .x .x',
      },
      party: {clap: '. x . x', highConga: '..xo . ..xo .', lowConga: '. ...x . ..xx'},
      turn: {snare: '. . ..o. .oxx'},
      fill: {
        kick: 'X X X X',
        hat: 'xo.. xo.. . .',
        openHat: '.x .x . .',
        snare: '. X Xoxx .',
        highTom: '. . . Xx..',
        lowTom: '. . . ..Xx',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      floor+crash       floor       floor       floor
      floor             floor       floor       floor+turn
      floor+party+crash floor+party floor+party floor+party
      floor+party       floor+party floor+party fill`,
  },
  band: [
    {
      sound: 'cleanGuitar',
      level: -2,
      pan: 0.5,
      voicing: 'close',
      around: 'A4',
      strumMs: 3,
      rhythm: `x'mx'u' mmX'm mu'mu' X'mx'm`,
    },
    {
      sound: 'piano',
      level: -1,
      pan: -0.4,
      voicing: 'rooted',
      around: 'C4',
      rhythm: `X --.x - x'. | x --.x -. x'x'`,
    },
    {
      sound: 'strings',
      level: -4,
      pan: 0,
      notes: `
        . . . .     | %            | %         | %
        %           | %            | %         | . . C5D5E5F5 G5A5Bb5G5
        A5 - - G5F5 | C5 - E5 F5   | E5 - - C5 | D5 - F5 G5
        A5 - - C6   | Bb5 A5 G5 E5 | F5 - - -. | D5'F5' . E5'G5' .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      F1!F2' F1F2' F1-F2'F2' F1F2'        | F1!F2' F1F2' A1A2' F1F#1
      G1!G2' G1G2' G1-G2'G2' Bb1B1        | C2!C3' C2C3' Bb1Bb2' G1G2'
      F1!F2' F1F2' F1-F2'F2' E1E2'        | D2!D3' D2D3' A1A2' C2C3'
      Bb1!Bb2' Bb1Bb2' Bb1-Bb2'Bb2' Bb1B1 | C2!C3' C2C3' C2-E2G2 E2C2Bb1G1
      F1!-F2'F2' F1-F2'F2' A1A2' C2F2'    | F1!-F2'F2' F1-F2'F2' F1F2' G1G#1
      A1!-A2'A2' A1-A2'A2' E2G2 E2A1      | Bb1!-Bb2'Bb2' Bb1-Bb2'Bb2' A1A2' G1G2'
      F1!-F2'F2' F1-F2'F2' A1A2' F1F#1    | G1!G2' Bb1B1 C2!C3' E2C2
      F2!-xF2 C2D2F2. A2G2F2D2 C2A1       | Bb1!Bb2' Bb1B1 C2!C3' C2Bb1A1G1`,
  },
};
