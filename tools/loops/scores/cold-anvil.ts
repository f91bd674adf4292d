import type {Score} from '../score';

// Groove metal: a stop-start riff that the kick drum doubles.
export const score: Score = {
  chords: `
    C#m | C#m - E B   | C#m | A G#m
    C#m | C#m - E F#m | C#m | A G#`,
  drums: {
    kit: 'power',
    patterns: {
      chug: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'Xx.x ..x. .xx. .'},
      hits: {hat: 'Xo xo Xo xo', snare: '. X . X', kick: 'Xx.x . X.x. x'},
      china: {china: 'x o x o', snare: '. X . X', kick: 'Xx.x ..x. .xx. x.x.'},
      fill: {
        china: 'x x . .',
        snare: '. X Xx.. Xx..',
        lowTom: '. . ..xx .',
        floorTom: '. . . ..XX',
        kick: 'Xx.x . ..xx ..xx',
      },
      crash: {crash: 'X . . .'},
    },
    form: `
      chug+crash  hits chug  hits
      china+crash hits china fill`,
  },
  band: [
    {
      sound: 'distortedGuitar',
      level: -1,
      pan: -0.6,
      voicing: 'power',
      around: 'E3',
      rhythm: `X'x'.x' ..x- .x'X- -. | X'x'.x' . X x`,
    },
    {
      sound: 'overdrivenGuitar',
      level: -3,
      pan: 0.6,
      notes: `
        C#4+E4 - -G#4 E4C#4  | C#4+E4 - B3+G#4 B3+F#4 | C#4+E4 - -G#4 B4G#4  | C#4+A4 - B3+G#4 -
        C#5 -G#4 E4G#4 C#5E5 | C#5 - B4 A4            | G#4 -E4 C#4E4 G#4C#5 | E5 C#5 D#5 C5`,
    },
    {
      sound: 'strings',
      level: -7,
      pan: 0,
      voicing: 'close',
      around: 'G#3',
      rhythm: 'x - - - | x - x x | x - - - | x - x -',
    },
  ],
  bass: {
    sound: 'picked',
    notes: `
      C#2!C#2.C#2 ..C#2- .C#2E2- -C#2   | C#2!C#2.C#2 . E2!E1 B1
      C#2!C#2.C#2 ..C#2- .C#2G#1- B1G#1 | A1!A1.A1 . G#1!G#1 B1
      C#2!C#2.C#2 ..C#2- .C#2E2- G#2E2  | C#2!C#2.C#2 . E2!E2 F#2
      C#2!C#2.C#2 ..C#2- .C#2G#1- E1G#1 | A1!A1.A1 . G#1!G#1 D#2C2`,
  },
};
