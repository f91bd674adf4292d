// Watches the chord display against the deck's playhead, for the browser tests and benchmarks.
import type {Page} from 'playwright-core';
import type {Loop} from '../../loops/loop';
import {changesOf} from '../../loops/chart';
import {spokenChord} from '../../labels/chords';
import {chordIn} from '../../theory/chords';
import {find} from './user';

export interface Frame {
  /** The chord as a screen reader hears it. */
  chord: string;
  /** The playhead once the frame was painted. */
  positionMs: number;
  /** On the page's clock. */
  beganMs: number;
  paintedMs: number;
}

interface Fiber {
  return: Fiber;
  memoizedProps?: {value?: {positionMs?(): number}};
}

/** Every frame of the next `seconds`. */
export function watchChords(page: Page, seconds: number): Promise<Frame[]> {
  return find(page, 'img', /^Chord /).evaluate(async (display, forMs) => {
    // The page has no other way to the deck than the context that the screens read it from.
    let fiber: Fiber = Object.entries(display).find(([key]) => key.startsWith('__reactFiber'))![1];
    while (!fiber.memoizedProps?.value?.positionMs) {
      fiber = fiber.return;
    }
    const deck = fiber.memoizedProps.value;
    const frames: Frame[] = [];
    const afterPaint = new MessageChannel();
    const begun: number[] = [];
    afterPaint.port1.onmessage = () =>
      frames.push({
        chord: display.ariaLabel!.replace(/^Chord |,.*/g, ''),
        positionMs: deck.positionMs!(),
        beganMs: begun.shift()!,
        paintedMs: performance.now(),
      });
    for (const end = performance.now() + forMs; performance.now() < end;) {
      begun.push(await new Promise(requestAnimationFrame));
      afterPaint.port2.postMessage(null);
    }
    return frames;
  }, seconds * 1000);
}

export function chartedChordAt(loop: Loop, ms: number): string {
  const begun = changesOf(loop).filter(({beat}) => (beat * 60_000) / loop.bpm <= Math.max(0, ms));
  return spokenChord(chordIn(loop, begun[begun.length - 1]));
}
