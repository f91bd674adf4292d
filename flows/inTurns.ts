import type {Slices} from '../analysis/slices';

// Slices run back to back for this long, then the screen gets its turn.
const TURN_MS = 5;

interface Turns {
  yieldToScreen(): Promise<void>;
  isWanted(): boolean;
  onProgress?(fraction: number): void;
}

/** Runs long work without holding up the screen. Resolves to undefined once it is not wanted. */
export async function inTurns<Result>(
  slices: Slices<Result>,
  {yieldToScreen, isWanted, onProgress}: Turns,
): Promise<Result | undefined> {
  for (;;) {
    await yieldToScreen();
    if (!isWanted()) {
      return undefined;
    }
    const until = Date.now() + TURN_MS;
    let step = slices.next();
    while (!step.done && Date.now() < until) {
      step = slices.next();
    }
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
  }
}
