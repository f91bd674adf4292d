import {createHash} from 'node:crypto';
import {cutOf, type Loop} from '../../loops/loop';
import type {Part} from './arrange';
import {DRUMS} from './sounds';

export interface PlayedNote {
  key: number;
  velocity: number;
  onSec: number;
  offSec: number;
}

/** How far a player may stray from the grid. The drummer is what a student keeps time by. */
const LOOSENESS_SEC = {drums: 0.003, bass: 0.005, band: 0.008};
const VELOCITY_SPREAD = 7;
const DEAD_SEC = 0.022;
const DEAD_VELOCITY = 0.72;
/** The hand lifts just before the next note. */
const LIFT_SEC = 0.015;
/** Shorter than this, a low note has too few cycles to show its pitch. */
const SHORTEST_SEC = 0.075;

const LOUD_DRUMS = [DRUMS.floorTom, DRUMS.lowTom, DRUMS.midTom, DRUMS.highTom, DRUMS.crash];

/** The soundfont's toms, crash and hand percussion are louder than its kick drum. */
function drumBalance(key: number): number {
  if (key === DRUMS.kick) {
    return 1.06;
  }
  if (key >= DRUMS.tambourine) {
    return 0.72;
  }
  return LOUD_DRUMS.includes(key) ? 0.85 : 1;
}

/** Between -1 and 1, mostly near 0, and the same for the same seed. */
function wobble(...seed: (string | number)[]): number {
  const bytes = createHash('sha256').update(seed.join()).digest();
  return (bytes[0] - bytes[1]) / 255;
}

/** An open hi-hat at the loop's end is closed by the next pass, so close it here, unheard. */
function hatClosing(notes: PlayedNote[], lengthSec: number): PlayedNote[] {
  const closings = notes.filter(({key}) => key === DRUMS.hat || key === DRUMS.pedalHat);
  return closings.slice(0, 1).map(({key, onSec, offSec}) => ({
    key,
    velocity: 1,
    onSec: onSec + lengthSec,
    offSec: offSec + lengthSec,
  }));
}

/** A key is let go before it is struck again, or its release would silence the next note. */
function separated(notes: PlayedNote[]): PlayedNote[] {
  return notes.map(note => {
    const next = notes.find(({key, onSec}) => key === note.key && onSec > note.onSec);
    return {...note, offSec: Math.min(note.offSec, (next?.onSec ?? Infinity) - 0.002)};
  });
}

/** The part as a person would play it, the same at every run. */
export function perform(loop: Loop, part: Part): PlayedNote[] {
  const beatSec = 60 / loop.bpm;
  const played = part.notes.map(({key, velocity, start, length, dead, lagSec = 0}) => {
    const stray = LOOSENESS_SEC[part.role] * wobble(loop.slug, part.name, start);
    // The first beat is exact, or the first pass could begin without its attack.
    const onSec = (start === 0 ? 0 : start * beatSec + stray) + lagSec;
    const heldSec = (start + length) * beatSec - LIFT_SEC - onSec;
    const weight = part.role === 'drums' ? drumBalance(key) : dead ? DEAD_VELOCITY : 1;
    return {
      key,
      velocity: Math.round(
        velocity * weight + VELOCITY_SPREAD * wobble(loop.slug, part.name, start, key),
      ),
      onSec,
      offSec: onSec + (dead ? DEAD_SEC : Math.max(SHORTEST_SEC, heldSec)),
    };
  });
  return part.role === 'drums'
    ? [...played, ...hatClosing(played, cutOf(loop).lengthSec)]
    : separated(played);
}
