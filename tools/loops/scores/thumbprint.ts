import type {Score} from '../score';

// Slap: thumbed roots, popped octaves and dead notes in between.
export const score: Score = {
  chords: `
    Em7   | %   | Am7 | Em7
    Em9   | Em7 | Am9 | Bm7
    Cmaj7 | Bm7 | Em7 | Em7 B7#9`,
  drums: {
    kit: 'room',
    patterns: {
      tight: {hat: 'Xoxo xoxo Xoxo xoxo', snare: '. X . X', kick: 'X..x ..x. x.x. .'},
      ghost: {
        hat: 'Xoxo xoxo Xoxo xo..',
        openHat: '. . . .x',
        snare: '. X..o .o.. X',
        kick: 'X..x . x.x. .x..',
      },
      bell: {
        rideBell: 'x x x x',
        ride: '.o .o .o .o',
        snare: '. X..o .o.. X',
        kick: 'X..x ..x. x.x. .',
      },
      fill: {
        hat: 'Xoxo x . .',
        snare: '. X.oo X.xX .',
        highTom: '. . . xx..',
        floorTom: '. . . ..XX',
        kick: 'X..x . .x.. x',
      },
      crash: {crash: 'x . . .'},
    },
    form: `
      tight+crash ghost tight ghost
      tight       ghost tight ghost
      bell+crash  bell  tight fill`,
  },
  band: [
    {
      sound: 'fmPiano',
      level: -1,
      pan: -0.4,
      voicing: 'rooted',
      around: 'E4',
      rhythm: `X --.x' . x- | x -. .x-- -.x'.`,
    },
    {
      sound: 'cleanGuitar',
      level: -3,
      pan: 0.55,
      voicing: 'close',
      around: 'B4',
      strumMs: 3,
      rhythm: `mmx'm X'mmu' mmx'm X'mu'm`,
    },
    {
      sound: 'trumpet',
      level: -6,
      pan: 0.1,
      notes: `
        . . . .       | %              | %                    | . . .B4D5. E5!'.G5E5
        -. . . .      | . . . .        | %                    | . . .B4D5. F#5!'.D5B4
        G5 --E5- - -. | F#5 --D5- - -. | E5!'. . ..B4D5 E5!'. | . . D5!'..B4' .`,
    },
  ],
  bass: {
    sound: 'slap',
    notes: `
      E1!-xE2!' x.E1E1 G1xE2!'. D2E2x.      | E1!-xE2!' x.E1. G2!'xE2'x B1D2B1G1
      A1!-xA2!' x.A1A1 C2xA2!'. G2A2xE2     | E1!-xE2!' xE1G1A1 B1xB2!'. A2G2E2D2
      E1!-xE2!' x.E1E1 G1xE2!'. F#2G2xE2    | E1!-E2!'E1 xE2!'E1x D2E2G2!'E2 D2B1G1G#1
      A1!-xA2!' x.A1A1 E2xA2!'. B2C3xA2     | B1!-xB2!' x.B1B1 D2xB2!'. A2F#2D2B1
      C2!-C3!'C2 xC3!'C2x G2xB2!'. G2E2C2.  | B1!-B2!'B1 xB2!'B1x F#2xA2!'. F#2D2B1G1
      E1!-xE2!' x.E1E1 G1A1B1D2 E2!'xG2!'E2 | E1!-xE2!' xG1A1A#1 B1!-xB2!' A2F#2B1F#1`,
  },
};
