import type {Score} from '../score';

// City pop: bright sevenths and a melodic sixteenth-note bass.
export const score: Score = {
  chords: `
    B     | Bmaj7      | Emaj7 | F#9sus4
    Badd9 | G#m7       | C#m7  | F#7
    B     | D#m7 Emaj7 | B     | C#m7 F#7`,
  drums: {
    kit: 'standard',
    patterns: {
      cruise: {hat: 'X.xo x.xo X.xo x.xo', snare: '. X . X', kick: 'X..x . x.x. .'},
      open: {
        hat: 'X.xo x.xo X.xo x...',
        openHat: '. . . .x',
        snare: '. X ...o X',
        kick: 'X..x ..x. .x.. .',
      },
      shine: {tambourine: 'oooo xooo oooo xooo'},
      fill: {
        hat: 'X.xo x . .',
        snare: '. X..x .xX. .',
        highTom: '. . ...x xx..',
        floorTom: '. . . ..Xx',
        kick: 'X..x . x x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      cruise+crash       open       cruise       open
      cruise             open       cruise       open
      cruise+shine+crash open+shine cruise+shine fill`,
  },
  band: [
    {
      sound: 'fmPiano',
      level: 0,
      pan: -0.35,
      voicing: 'rooted',
      around: 'D#4',
      rhythm: `X --.x -. x- | x --.x -. .x'`,
    },
    {
      sound: 'mutedGuitar',
      level: -5,
      pan: 0.6,
      voicing: 'close',
      around: 'F#4',
      rhythm: `.1'3'1' 2'.3'. .1'3'1' 2'3'.1'`,
    },
    {
      sound: 'brass',
      level: -6,
      pan: 0.15,
      notes: `
        D#4+B4!'. . . .        | . . .F#4+B4'.F#4+C#5' ..F#4+D#5'.
        G#4+D#5 - -. .         | . . . .
        D#4+B4!'. . . .        | . . .G#4+B4'.G#4+C#5' ..B4+D#5'.
        G#4+E5 - -. .          | A#4+C#5!'..A#4+C#5' . A#4+E5 -.
        B4+F#5! - -. B4+D#5'   | A#4+C#5 - G#4+B4 -
        F#4+D#5 --.F#4+B4 - -. | . . . .`,
    },
  ],
  bass: {
    sound: 'fingered',
    notes: `
      B1!--B1' .xF#2G#2 B2-F#2. D#2C#2B1F#1  | B1!--B1' .xA#2B2 -F#2D#2- B1-C#2D#2
      E2!--E2' .xB1E2 G#2-D#2E2 -B1G#1E1     | F#1!--F#1' .xC#2E2 F#2-E2C#2 -F#1G#1A#1
      B1!--B1' .xF#2B2 C#3D#3-B2 F#2D#2B1A#1 | G#1!--G#1' .xD#2F#2 G#2-F#2D#2 -B1-C2
      C#2!--C#2' .xG#2B2 C#3-B2G#2 E2-C#2E2  | F#2!'..F#2' .xC#2A#1 F#1-F#2E2 C#2A#1F#1A#1
      B1!-B2'B1 .xF#2G#2 B2-F#2. B1-C#2D2    | D#2!--A#1 D#2-F#2D#2 E2!--B1 E2G#2-A#2
      B2!--F#2 .xD#2F#2 B1-D#2F#2 -D#2B1C2   | C#2!--G#1 C#2E2-F2 F#2!-C#2A#1 F#1G#1-A#1`,
  },
};
