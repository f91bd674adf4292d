/** The song's beat as it enters the effects, on the context's clock. */
export interface BeatClock {
  /** The song's tempo times its speed. */
  bpm: number;
  /**
   * Beats since the song's first, now or at a later time, through any A–B pass on the way. Null if
   * nothing is playing then.
   */
  beatAt(contextSec: number): number | null;
}
