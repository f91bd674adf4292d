// Songs with short bursts at known times, and finding those bursts in what was rendered.
import type {Engine} from '../../../tools/engine/rig';
import {between, peak} from '../support/measure';
import {framesIn, SAMPLE_RATE, signal} from '../support/signals';
import {load, pace, playDeck} from './playDeck';
import type {Step} from './deck.scenes';

const BURST_SEC = 0.08;

/** A burst centred on `firstSec`, and one every `everySec` after it. */
export function markers(seconds: number, firstSec: number, everySec: number) {
  return signal(seconds, time => {
    const into = (time - firstSec + BURST_SEC / 2) % everySec;
    const swell = into > 0 && into < BURST_SEC ? Math.sin((Math.PI * into) / BURST_SEC) ** 2 : 0;
    return 0.25 * swell * Math.sin(2 * Math.PI * 220 * time);
  });
}

/** The centre of each burst's energy, in seconds. */
export function markerTimes(samples: Float32Array) {
  const bursts: {energy: number; moment: number; last: number}[] = [];
  samples.forEach((sample, i) => {
    if (Math.abs(sample) > 0.03) {
      if (i - (bursts.at(-1)?.last ?? -Infinity) > framesIn(0.1)) {
        bursts.push({energy: 0, moment: 0, last: i});
      }
      const burst = bursts[bursts.length - 1];
      burst.energy += sample ** 2;
      burst.moment += sample ** 2 * i;
      burst.last = i;
    }
  });
  return bursts.map(({moment, energy}) => moment / energy / SAMPLE_RATE);
}

/** The mean time from one burst to the next. */
export const spacingSec = (times: number[]) =>
  (times[times.length - 1] - times[0]) / (times.length - 1);

/** The lowest peak in any 25 ms: near 0 if a tone has a gap. */
export function quietest(samples: Float32Array) {
  const windows = Math.floor(samples.length / framesIn(0.005)) - 5;
  return Math.min(
    ...Array.from({length: windows}, (_, n) =>
      peak(between(samples, n * 0.005, n * 0.005 + 0.025)),
    ),
  );
}

/** For each second of song played, the playhead less the song time that is heard, in ms. */
export async function playheadErrorsMs(
  engine: Engine,
  seconds: number,
  speedPct: number,
  semitones: number,
) {
  const {left, result} = await playDeck(engine, [
    load(engine, markers((seconds * speedPct) / 100 + 3, 0.5, 1)),
    pace(speedPct, semitones),
    ['play'],
    ...Array.from({length: seconds}, (): Step[] => [1, ['positionMs']]).flat(),
  ]);
  const {positions} = result;
  return markerTimes(between(left, 0, seconds))
    .slice(0, -1)
    .map((heardSec, n) => {
      const {atSec, ms} = positions[Math.floor(heardSec)];
      return ms - (atSec - heardSec) * speedPct * 10 - (n + 0.5) * 1000;
    });
}
