import type {Slices} from '../../analysis/slices';

/** Runs every slice at once, where there is no screen to keep alive. */
export function finish<Result>(slices: Slices<Result>): Result {
  for (;;) {
    const step = slices.next();
    if (step.done) {
      return step.value;
    }
  }
}
