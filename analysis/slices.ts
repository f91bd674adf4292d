/** Work done a little at each step, which yields how much of it is done, from 0 to 1. */
export type Slices<Result> = Generator<number, Result>;

/** Runs `part`, reporting its progress as the stretch of a larger job between `from` and `to`. */
export function* within<Result>(from: number, to: number, part: Slices<Result>): Slices<Result> {
  for (;;) {
    const step = part.next();
    if (step.done) {
      return step.value;
    }
    yield from + (to - from) * step.value;
  }
}

/** Does `work` on the numbers from 0 up to `count`, `size` of them in each slice. */
export function* inSlices(
  count: number,
  size: number,
  work: (from: number, to: number) => void,
): Slices<void> {
  for (let from = 0; from < count; from += size) {
    yield from / count;
    work(from, Math.min(count, from + size));
  }
}
