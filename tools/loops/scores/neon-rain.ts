import type {Score} from '../score';

// Synth-pop: a verse of six bars and a chorus of eight over pulsing eighths.
export const score: Score = {
  chords: `
    F#m | %       | D   | E
    F#m | C#m7    | F#m | A
    Bm7 | F#m     | D   | C#m7
    F#m | F#m C#m`,
  drums: {
    kit: 'power',
    patterns: {
      verse: {kick: 'X . Xx .', snare: '. X . X', hat: 'xoxo xoxo xoxo xoxo'},
      chorus: {
        kick: 'X x X x',
        snare: '. X . X',
        clap: '. x . x',
        hat: 'xo.o xo.o xo.o xo.o',
        openHat: '.o .o .o .o',
      },
      rise: {snare: '. . ..oo ..xx'},
      fill: {
        kick: 'X x X x',
        snare: '. X . .',
        highTom: '. ..xx X... .',
        midTom: '. . ..xx .',
        floorTom: '. . . X.Xx',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      verse+crash verse      verse        verse
      verse       verse+rise chorus+crash chorus
      chorus      chorus     chorus       chorus
      chorus      fill`,
  },
  band: [
    {
      sound: 'polysynth',
      level: -2,
      pan: -0.4,
      voicing: 'rooted',
      around: 'C#4',
      rhythm: `X-.x -.x- .x' x-`,
    },
    {
      sound: 'fmPiano',
      level: -3,
      pan: 0.5,
      voicing: 'close',
      around: 'A4',
      rhythm: '1234 3212 3432 1232',
    },
    {
      sound: 'warmPad',
      level: -6,
      pan: 0,
      voicing: 'open',
      around: 'F#4',
      rhythm: `
        x - - - | %       | % | %
        %       | %       | % | %
        %       | %       | % | %
        %       | x - x -`,
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      F#1!F#1' F#1F#1' F#1F#1' C#2E2  | F#2!F#1' F#1F#1' F#1F#1' A1C#2
      D2!D2' D2D2' D2D2' A1D2         | E2!E2' E2E2' B1B1' E1E1'
      F#1!F#1' F#1F#1' F#1F#1' A1B1   | C#2!C#2' C#2C#2' G#1G#1' E1G#1
      F#1!F#1' F#2F#1' F#1F#2' F#1G#1 | A1!A1' A2A1' A1A2' E2C#2
      B1!B1' B2B1' B1F#2' B1A1        | F#1!F#1' F#2F#1' F#1F#2' E2C#2
      D2!D2' A2D2' D2A2' F#2D2        | C#2!C#2' G#2C#2' C#2G#2' E2C#2
      F#2!F#2' C#2F#2' A1C#2' F#1A1   | F#1!F#1' A1B1 C#2! G#1E1`,
  },
};
