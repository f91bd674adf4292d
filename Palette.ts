const dark = {
  ground: '#000000',
  panel: '#222222',
  ink: '#ffffff',
  faintInk: '#b0b0b0',
  accent: '#5f9ea0',
  /** Text on an accent or attention fill. */
  onAccent: '#000000',
  attention: '#daa520',
  danger: '#e5534b',
  active: '#2e9e3e',
  track: '#757575',
  rule: '#3a3a3a',
  wood: '#1a1712',
  fretWire: '#5c5a56',
  string: '#a8a8a8',
  inlay: '#4a4844',
  rootNote: '#daa520',
  chordNote: '#5f9ea0',
  scaleNote: '#e8e8e8',
  /** The playing chord's name, and the ring round its root. */
  chordRing: '#ff6ad5',
  noteInk: '#000000',
  noteEdge: '#000000',
};

export type Palette = typeof dark;

const light: Palette = {
  ground: '#ffffff',
  panel: '#e6e6e6',
  ink: '#000000',
  faintInk: '#555555',
  accent: '#2c6a6d',
  onAccent: '#ffffff',
  attention: '#7d5a00',
  danger: '#a31515',
  active: '#1d7a2b',
  track: '#7a7a7a',
  rule: '#c8c8c8',
  wood: '#f1e4c9',
  fretWire: '#a0957f',
  string: '#55504a',
  inlay: '#c4b594',
  rootNote: '#e6b22b',
  chordNote: '#7dbcbe',
  scaleNote: '#ffffff',
  chordRing: '#b0107a',
  noteInk: '#000000',
  noteEdge: '#333333',
};

export const PALETTES = {dark, light};

declare module 'styled-components/native' {
  export interface DefaultTheme extends Palette {}
}
