import {BEATS_PER_BAR, type Loop} from '../../loops/loop';
import {type Chord, chordIndexAt, readChords} from './chords';
import {type Hit, readGrid} from './grid';
import {keyOf, PITCH} from './pitch';
import type {Comping, Drums, Score} from './score';
import {BASS_SOUNDS, type Drum, DRUMS, KITS, SOUNDS} from './sounds';
import {voiceChords} from './voicing';

/** Times are in beats. */
export interface Note {
  key: number;
  velocity: number;
  start: number;
  length: number;
  /** A thud or scratch with no pitch to speak of. */
  dead?: boolean;
  /** How long after the stroke's first string this one sounds. */
  lagSec?: number;
  /** The coming beat, if this note has its chord. */
  pushedFrom?: number;
}

export interface Part {
  name: string;
  role: 'drums' | 'band' | 'bass';
  program: number;
  level: number;
  pan: number;
  notes: Note[];
}

export interface Arrangement {
  chords: Chord[];
  drums: Part;
  band: Part[];
  bass: Part;
}

const VELOCITY = {ghost: 52, plain: 90, accent: 112};
const DRUM_HIT = /[Xxo]/;
const STROKE = /[XxoUum1-6]/;
const NOTES = new RegExp(`${PITCH.source}(?:\\+${PITCH.source})*|x`);

type Reader = (text: string, symbol: RegExp, bars?: number) => Hit[];

function noteOf({symbol, marks, start, length}: Hit, key: number): Note {
  const accent = marks.includes('!') || /^[XU]$/.test(symbol);
  const ghost = marks.includes('?') || symbol === 'o';
  return {
    key,
    velocity: accent ? VELOCITY.accent : ghost ? VELOCITY.ghost : VELOCITY.plain,
    start,
    length: marks.includes("'") ? length * 0.55 : length,
  };
}

function drumNotes({patterns, form}: Drums, bars: number, read: Reader): Note[] {
  const written = form.trim().split(/[\s|]+/);
  if (written.length !== bars) {
    throw new Error(`The drums' form has ${written.length} bars, not ${bars}.`);
  }
  return written.flatMap((names, bar) =>
    names.split('+').flatMap(name => {
      if (!Object.hasOwn(patterns, name)) {
        throw new Error(`There is no drum pattern "${name}".`);
      }
      return Object.entries(patterns[name]).flatMap(([drum, text]) =>
        read(text, DRUM_HIT, 1).map(hit =>
          noteOf({...hit, start: hit.start + bar * BEATS_PER_BAR}, DRUMS[drum as Drum]),
        ),
      );
    }),
  );
}

function lineNotes(text: string, read: Reader): Note[] {
  const hits = read(text, NOTES);
  // A dead note is played where the hand already is.
  let keys: number[] =
    hits
      .find(hit => hit.symbol !== 'x')
      ?.symbol.split('+')
      .map(keyOf) ?? [];
  return hits.flatMap(hit => {
    const dead = hit.symbol === 'x';
    keys = dead ? keys : hit.symbol.split('+').map(keyOf);
    return keys.map(key => ({...noteOf(hit, key), dead}));
  });
}

function stringsOf(symbol: string, voicing: number[]): number[] {
  if (/\d/.test(symbol)) {
    const index = Number(symbol) - 1;
    return [voicing[index % voicing.length] + 12 * Math.floor(index / voicing.length)];
  }
  return /u/i.test(symbol) ? voicing.slice(-4).reverse() : voicing;
}

function compingNotes(comping: Comping, chords: Chord[], read: Reader): Note[] {
  const voicings = voiceChords(chords, comping.voicing, keyOf(comping.around));
  return read(comping.rhythm, STROKE).flatMap(hit => {
    // A push takes the chord of the coming beat, which may be the first of the next pass.
    const beat = hit.marks.includes('>') ? Math.floor(hit.start) + 1 : hit.start;
    const index = Math.max(0, chordIndexAt(chords, beat));
    const end = Math.max(chords[index].end, beat);
    const length = Math.min(hit.length, end - hit.start);
    return stringsOf(hit.symbol, voicings[index]).map((key, string) => ({
      ...noteOf({...hit, length}, key),
      dead: hit.symbol === 'm',
      pushedFrom: beat > hit.start ? beat : undefined,
      lagSec: (string * (comping.strumMs ?? 0)) / 1000,
    }));
  });
}

/** Turns a score into the notes of each instrument, exactly in time. */
export function arrange(loop: Loop, score: Score): Arrangement {
  const read: Reader = (text, symbol, bars = loop.bars) =>
    readGrid(text, symbol, bars, score.swing);
  const chords = readChords(score.chords, loop.bars);
  return {
    chords,
    drums: {
      name: 'drums',
      role: 'drums',
      program: KITS[score.drums.kit],
      level: 0,
      pan: 0,
      notes: drumNotes(score.drums, loop.bars, read),
    },
    band: score.band.map(part => ({
      name: part.sound,
      role: 'band',
      program: SOUNDS[part.sound],
      level: part.level,
      pan: part.pan ?? 0,
      notes: 'notes' in part ? lineNotes(part.notes, read) : compingNotes(part, chords, read),
    })),
    bass: {
      name: 'bass',
      role: 'bass',
      program: BASS_SOUNDS[score.bass.sound],
      level: 0,
      pan: 0,
      notes: lineNotes(score.bass.notes, read),
    },
  };
}
