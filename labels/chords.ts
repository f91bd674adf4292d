import type {Chord} from '../theory/chords';
import {spoken} from './music';

const WORDS: Record<string, string> = {maj: 'major', m: 'minor', dim: 'diminished'};

/** "B flat minor 7 flat 5" for B♭m7♭5. */
export function spokenChord({rootName, quality}: Chord): string {
  const parts = quality.match(/maj|dim|sus|add|m|♭?\d+|./g) ?? [];
  return [rootName, ...parts].map(part => spoken(WORDS[part] ?? part).trim()).join(' ');
}
