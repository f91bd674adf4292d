import type {Music} from './effect';
import type {Nodes} from './Nodes';
import {HALF_JUMP_SEC, type Sweep} from './Sweep';

const STEER_EVERY_SEC = 0.015;
/** The beat's own rate is measured over this long. */
const SLOPE_SEC = 0.001;
/** A sweep that is further from its beat jumps to it. A nearer one is hurried or held back. */
const JUMP_FROM_SEC = 0.02;
const CATCH_UP_SEC = 0.2;
/** A smaller share of the rate is not worth an event. */
const RATE_TOLERANCE = 1e-5;

/**
 * Keeps a sweep on the song's beats by steering its rate. The sweep runs on by itself in between,
 * so a stall of JavaScript costs accuracy and nothing else.
 */
export class SweepLock {
  private cancelSteering = (): void => {};
  private steeredHz = 0;

  constructor(
    private readonly nodes: Nodes,
    private readonly sweep: Sweep,
  ) {}

  /** A cycle lasts `beats`. While there is no beat to follow, the sweep runs free at `hz`. */
  follow(music: Music, beats: number, hz: number): void {
    this.release();
    const {nodes} = this;
    const {clock, clockFromSec, isPaused} = music;
    // Looking ahead puts the middle of a jump on the A–B seam.
    const aimSec = Math.max(nodes.soonSec + HALF_JUMP_SEC, clockFromSec);
    const [beat, next] = [aimSec, aimSec + SLOPE_SEC].map(sec => clock?.beatAt(sec) ?? NaN);
    const beatHz = (next - beat) / beats / SLOPE_SEC;
    if (beatHz > 0) {
      this.steer(beat / beats - (aimSec - nodes.soonSec) * beatHz, beatHz);
    } else {
      this.sweep.setRate((this.steeredHz = hz));
    }
    if (clock && !isPaused) {
      this.cancelSteering = nodes.agenda.after(STEER_EVERY_SEC, () =>
        this.follow(music, beats, hz),
      );
    }
  }

  release(): void {
    this.cancelSteering();
  }

  private steer(cycles: number, beatHz: number): void {
    const ahead = cycles - this.sweep.cyclesAt(this.nodes.soonSec);
    const error = ahead - Math.round(ahead);
    const hz = beatHz + error / CATCH_UP_SEC;
    if (!(Math.abs(error) < JUMP_FROM_SEC * beatHz)) {
      this.sweep.jump(cycles, (this.steeredHz = beatHz));
    } else if (Math.abs(hz - this.steeredHz) > RATE_TOLERANCE * hz) {
      this.sweep.setRate((this.steeredHz = hz));
    }
  }
}
