import {HOP, TAPER} from './onsets';
import {type Ear, type Rises, risesOf} from './rises';
import {inSlices, type Slices, within} from './slices';
import {hann} from './spectrum';

// 12 ms hears drums. 50 ms hears a new note or chord, which helps to tell a beat from an off-beat.
const EARS: Ear[] = [
  {window: TAPER, step: 1, fade: 0.84, lag: 0},
  {window: hann(256), step: 4, fade: 0, lag: 2},
];
// To either side: about a quarter of a second, and about three seconds.
const NEAR_HOPS = 28;
const AROUND_HOPS = 300;
// Rises under this share of the sound are the ripple of held notes and hiss.
const RIPPLE = 0.05;
// A passage 40 dB under the song's mean is not turned up any further.
const FAINT = 1e-4;
const HOPS_PER_SLICE = 4096;
// The share of an ear's work that goes into its rises.
const LISTENED = 0.95;

/** The mean of the values within `reach` of each. */
function* meansOf(values: Float32Array, reach: number): Slices<Float32Array> {
  const {length} = values;
  const means = new Float32Array(length);
  let total = 0;
  let count = 0;
  yield* inSlices(length + reach, HOPS_PER_SLICE, (from, to) => {
    for (let n = from; n < to; n++) {
      if (n < length) {
        total += values[n];
        count++;
      }
      if (n > 2 * reach) {
        total -= values[n - 2 * reach - 1];
        count--;
      }
      if (n >= reach) {
        means[n - reach] = total / count;
      }
    }
  });
  return means;
}

/** Adds how far each rise stands above its neighbours, in standard deviations of those around it. */
function* addAccents(accents: Float32Array, {rises, levels}: Rises): Slices<void> {
  const {length} = accents;
  const excess = new Float32Array(length);
  const squares = new Float32Array(length);
  let total = 0;
  const subtract = (trend: Float32Array): Slices<void> =>
    inSlices(length, HOPS_PER_SLICE, (from, to) => {
      for (let n = from; n < to; n++) {
        excess[n] = ((rises[n - 1] ?? 0) + 2 * rises[n] + (rises[n + 1] ?? 0)) / 4 - trend[n];
        total += squares[n] = excess[n] * excess[n];
      }
    });
  const divide = (variances: Float32Array, sounds: Float32Array): Slices<void> =>
    inSlices(length, HOPS_PER_SLICE / 2, (from, to) => {
      for (let n = from; n < to; n++) {
        const ripple = RIPPLE * sounds[n];
        const deviation = Math.sqrt(variances[n] + ripple * ripple + (FAINT * total) / length);
        accents[n] += excess[n] / deviation / EARS.length || 0;
      }
    });
  const trend = yield* within(0, 0.2, meansOf(rises, NEAR_HOPS));
  yield* within(0.2, 0.4, subtract(trend));
  const variances = yield* within(0.4, 0.6, meansOf(squares, AROUND_HOPS));
  const sounds = yield* within(0.6, 0.8, meansOf(levels, NEAR_HOPS));
  yield* within(0.8, 1, divide(variances, sounds));
}

/** How much each hop of the mix stands out as the start of a sound, however loud the music is there. */
export function* accentsOf(mix: Float32Array): Slices<Float32Array> {
  const accents = new Float32Array(Math.floor(mix.length / HOP));
  for (const [n, ear] of EARS.entries()) {
    const [from, listened, to] = [0, LISTENED, 1].map(done => (n + done) / EARS.length);
    const rises = yield* within(from, listened, risesOf(mix, ear));
    yield* within(listened, to, addAccents(accents, rises));
  }
  return accents;
}
