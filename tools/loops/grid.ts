import {BEATS_PER_BAR} from '../../loops/loop';

export interface Swing {
  /** Whether eighths or sixteenths swing. */
  unit: 8 | 16;
  /** The first note's share of a pair: 0.5 is straight, 2/3 a shuffle. */
  ratio: number;
}

/** A struck symbol with the holds that follow it. Times are in beats. */
export interface Hit {
  symbol: string;
  marks: string;
  start: number;
  length: number;
}

/** Splits at `|` and at line ends, writes out `%`, and repeats the whole to fill `count` bars. */
export function readBars(text: string, count: number): string[] {
  const written: string[] = [];
  for (const bar of text.split(/[|\n]/).map(part => part.trim())) {
    if (bar) {
      written.push(bar === '%' ? (written.at(-1) ?? bar) : bar);
    }
  }
  if (count % written.length !== 0) {
    throw new Error(`${written.length} bars from "${written[0]}" do not fill ${count}.`);
  }
  return Array.from({length: count}, (_, index) => written[index % written.length]);
}

function swung(fraction: number, {unit, ratio}: Swing): number {
  const pairs = unit / 8;
  const pair = Math.floor(fraction * pairs);
  const within = fraction * pairs - pair;
  const moved = within < 0.5 ? 2 * within * ratio : 1 - 2 * (1 - within) * (1 - ratio);
  return (pair + moved) / pairs;
}

function readBeats(text: string, bars: number): string[] {
  return readBars(text, bars).flatMap((bar, index) => {
    const beats = bar.split(/\s+/);
    if (beats.length !== BEATS_PER_BAR) {
      throw new Error(`Bar ${index + 1}, "${bar}", has ${beats.length} beats.`);
    }
    return beats;
  });
}

/** Each word is a beat, shared equally by its cells: a `symbol`, a hold (-) or a rest (.). */
export function readGrid(text: string, symbol: RegExp, bars: number, swing?: Swing): Hit[] {
  const cellPattern = new RegExp(`(${symbol.source})([!?'>]*)|[-.]`, 'g');
  const hits: Hit[] = [];
  let sounding: Hit | undefined;
  readBeats(text, bars).forEach((word, beat) => {
    const cells = [...word.matchAll(cellPattern)];
    if (cells.map(([cell]) => cell).join('') !== word) {
      throw new Error(`Cannot read "${word}" in bar ${Math.floor(beat / BEATS_PER_BAR) + 1}.`);
    }
    // Triplets are already where they belong.
    const timeOf = (index: number): number =>
      beat +
      (swing && cells.length % 3 !== 0 ? swung(index / cells.length, swing) : index / cells.length);
    cells.forEach(([cell, struck, marks], index) => {
      if (struck) {
        sounding = {symbol: struck, marks, start: timeOf(index), length: 0};
        hits.push(sounding);
      } else if (cell === '.') {
        sounding = undefined;
      } else if (!sounding) {
        throw new Error(`"${word}" in bar ${Math.floor(beat / BEATS_PER_BAR) + 1} holds nothing.`);
      }
      if (sounding) {
        sounding.length = timeOf(index + 1) - sounding.start;
      }
    });
  });
  return hits;
}
