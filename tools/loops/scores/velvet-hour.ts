import type {Score} from '../score';

// Neo-soul with a lazy sixteenth swing.
export const score: Score = {
  chords: `
    Dbmaj7 | Db6      | Gbmaj9   | Ebm9 Ab9sus4
    Dbadd9 | Fm7 Bbm7 | Ebm7 Ab7 | Db - - Ab9sus4`,
  swing: {unit: 16, ratio: 0.6},
  drums: {
    kit: 'jazz',
    patterns: {
      lazy: {hat: 'X.xo x.x. X.xo x.x.', rim: '. X . X', kick: 'X..o ...x ..x. .'},
      full: {
        hat: 'X.xo x.xo X.xo x.x.',
        snare: '. X .o.. X..o',
        kick: 'X..o ...x x.x. .',
        shaker: '.o .o .o .o',
      },
      fill: {
        hat: 'X.xo x.x. x .',
        snare: '. X .oox X...',
        lowTom: '. . . .x..',
        floorTom: '. . . ..xo',
        kick: 'X..o ...x x .',
      },
      splash: {splash: 'o . . .'},
    },
    form: `
      lazy+splash lazy lazy lazy
      full        full full fill`,
  },
  band: [
    {
      sound: 'electricPiano',
      level: 1,
      pan: -0.25,
      voicing: 'rooted',
      around: 'Db4',
      strumMs: 12,
      rhythm: 'X --.o x -. | x --.o x -x | X --.o x -. | x -. x x',
    },
    {
      sound: 'jazzGuitar',
      level: -5,
      pan: 0.5,
      notes: `
        . . ..Ab4Bb4 Db5-F5-   | Db5+F5 -. . .       | . . ..Bb4Db5 F5-Eb5Db5 | Bb4+Db5 -. . .
        . . ..Ab4Bb4 Db5Eb5F5- | C5+Ab5 -. Db5+F5 -. | Bb4+Gb5 -. C5+Eb5 -.   | Ab4+Db5 - -. .`,
    },
    {
      sound: 'warmPad',
      level: -9,
      pan: 0.2,
      voicing: 'open',
      around: 'F4',
      rhythm: 'x - - - | % | % | x - x -',
    },
  ],
  bass: {
    sound: 'fretless',
    notes: `
      Db2!--Db2? -..Ab1 Db2-F2- Ab2F2Eb2-   | Db2!--Db2? -..Ab1 Bb1-Db2- -.Ab1G1
      Gb1!--Gb1? -..Db2 Gb2-F2- Db2-Bb1Db2  | Eb2!--Bb1 -.Gb1G1 Ab1!--Eb2 -.Bb1C2
      Db2!--Db2? -..Ab2 Bb2Ab2F2- Eb2Db2-E2 | F2!--C2 -.Ab1A1 Bb1!--F2 -.Db2D2
      Eb2!--Bb1 -.Gb2G2 Ab2!--Eb2 -.Ab1C2   | Db2!--Db2? -.F2Ab2 Db3-Ab2F2 Ab1-Bb1C2`,
  },
};
