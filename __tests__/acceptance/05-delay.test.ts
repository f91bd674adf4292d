import {listen, playLoop, slide, tap, text} from '../../tools/browser/user';
import {between, levelDb} from '../audio/support/measure';
import {SAMPLE_RATE} from '../audio/support/signals';
import {appTest, assertNear} from '../browser/support';

/** The lag, near `aroundSec`, at which `samples` best repeat themselves. */
function repeatSec(samples, aroundSec) {
  const lags = Array.from({length: 961}, (_, i) => Math.round(aroundSec * SAMPLE_RATE) - 480 + i);
  const match = lag =>
    samples
      .subarray(0, SAMPLE_RATE / 2)
      .reduce((sum, sample, i) => sum + sample * samples[i + lag], 0);
  const scores = lags.map(match);
  return lags[scores.indexOf(Math.max(...scores))] / SAMPLE_RATE;
}

appTest('5. At 120 BPM the synced delay reads 500 ms, and echoes there', async page => {
  await playLoop(page);
  await tap(page, 'Effects');
  await tap(page, /^Delay,/);
  await tap(page, 'Delay', 'switch');
  await tap(page, 'Sync to BPM', 'switch');
  await text(page, /1\/4 · 500 ms$/).waitFor();

  // After a pause only the echoes sound, so what repeats is the delay and not the drummer.
  await slide(page, 'Feedback', 1);
  await slide(page, 'Tone', 1);
  await slide(page, 'Low cut', 0);
  await listen(page, 1);
  await tap(page, 'Pause');
  const tail = between(await listen(page, 1.6), 0.3);
  assertNear(levelDb(tail), -30, 15);
  assertNear(repeatSec(tail, 0.5), 0.5, 0.0005);
});
