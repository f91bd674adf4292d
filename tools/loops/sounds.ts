// General MIDI programs and drum keys, counted from 0.

export const SOUNDS = {
  piano: 0,
  honkyTonk: 3,
  electricPiano: 4,
  fmPiano: 5,
  clavinet: 7,
  vibraphone: 11,
  marimba: 12,
  drawbarOrgan: 16,
  percussiveOrgan: 17,
  rockOrgan: 18,
  accordion: 21,
  harmonica: 22,
  nylonGuitar: 24,
  steelGuitar: 25,
  jazzGuitar: 26,
  cleanGuitar: 27,
  mutedGuitar: 28,
  overdrivenGuitar: 29,
  distortedGuitar: 30,
  strings: 48,
  trumpet: 56,
  trombone: 57,
  mutedTrumpet: 59,
  brass: 61,
  tenorSax: 66,
  flute: 73,
  warmPad: 89,
  polysynth: 90,
  banjo: 105,
  fiddle: 110,
  steelDrums: 114,
};

export const BASS_SOUNDS = {upright: 32, fingered: 33, picked: 34, fretless: 35, slap: 36};

export const KITS = {standard: 0, room: 8, power: 16, jazz: 32, brush: 40};

export const DRUMS = {
  kick: 36,
  rim: 37,
  snare: 38,
  clap: 39,
  /** A brush swirl in the brush kit. */
  tightSnare: 40,
  hat: 42,
  floorTom: 43,
  pedalHat: 44,
  lowTom: 45,
  openHat: 46,
  midTom: 47,
  highTom: 48,
  crash: 49,
  ride: 51,
  china: 52,
  rideBell: 53,
  tambourine: 54,
  splash: 55,
  cowbell: 56,
  highBongo: 60,
  lowBongo: 61,
  mutedConga: 62,
  highConga: 63,
  lowConga: 64,
  highTimbale: 65,
  lowTimbale: 66,
  highAgogo: 67,
  lowAgogo: 68,
  cabasa: 69,
  guiro: 73,
  clave: 75,
  shaker: 82,
};

export type Sound = keyof typeof SOUNDS;
export type BassSound = keyof typeof BASS_SOUNDS;
export type Kit = keyof typeof KITS;
export type Drum = keyof typeof DRUMS;
