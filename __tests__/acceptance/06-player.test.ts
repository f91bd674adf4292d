import assert from 'node:assert/strict';
import {
  boxOf,
  find,
  importAndPlay,
  listen,
  playLoop,
  slide,
  sliderText,
  tap,
  text,
} from '../../tools/browser/user';
import {between, centsBetween, differenceDb, frequencyHz} from '../audio/support/measure';
import {signal} from '../audio/support/signals';
import {appTest, assertNear, onsets, wavUpload} from '../browser/support';

const playheadSec = async page => {
  const [minutes, seconds] = (await page.getByTestId('playhead').innerText()).split(':');
  return 60 * minutes + Number(seconds);
};

/** Seconds of song that pass in a second of sound. */
async function pace(page) {
  await tap(page, 'Restart');
  await listen(page, 1);
  const clocks = () =>
    page.evaluate(
      () =>
        new Promise(resolve => {
          const playhead = document.querySelector('[data-testid=playhead]');
          const observer = new MutationObserver(() => {
            observer.disconnect();
            resolve([Number(playhead.textContent.split(':')[1]), window.speakerClock()]);
          });
          observer.observe(playhead, {characterData: true, childList: true, subtree: true});
        }),
    );
  const [songFrom, soundFrom] = await clocks();
  await listen(page, 4);
  const [songTo, soundTo] = await clocks();
  return (songTo - songFrom) / (soundTo - soundFrom);
}

/** The beat and the pitch that reach the speaker from the test's one-note song. */
async function heard(page) {
  await tap(page, 'Restart');
  const sound = between(await listen(page, 5.5), 1);
  const beats = onsets(sound, 0.1);
  return {
    beatSec: (beats.at(-1) - beats[0]) / (beats.length - 1),
    cents: centsBetween(frequencyHz(between(sound, beats[0] + 0.1, beats[0] + 0.4)), 110),
  };
}

appTest('6. Half speed doubles the length at the same pitch; +2 keeps the tempo', async page => {
  await playLoop(page);
  await tap(page, /Open the player/);
  await slide(page, 'Speed', 0);
  assert.equal(await sliderText(page, 'Speed'), '50 %');
  assertNear(await pace(page), 0.5, 0.05);

  // A band's pitch cannot be measured, so the rest plays one note to the beat.
  await tap(page, 'Back');
  const note = t => (t % 1 < 0.5 ? 0.4 * Math.sin(2 * Math.PI * 110 * t) : 0);
  await importAndPlay(page, wavUpload('Note.wav', signal(20, note)));
  await tap(page, /Open the player/);
  await slide(page, 'Speed', 0);
  const slow = await heard(page);
  assertNear(slow.beatSec, 2, 0.04);
  assertNear(slow.cents, 0, 10);

  await slide(page, 'Speed', 0.5);
  await slide(page, 'Pitch', 8 / 12);
  assert.equal(await sliderText(page, 'Pitch'), '+2 semitones');
  const raised = await heard(page);
  assertNear(raised.beatSec, 1, 0.02);
  assertNear(raised.cents, 200, 10);
});

appTest(
  '7. B at 10.3 s is too short after A at 10 s; B at 20 s cycles back to 10 s',
  async page => {
    // Each second of this song has its own pitch: 200 Hz and 10 more a second.
    const stairs = t => 0.4 * Math.sin(2 * Math.PI * (200 + 10 * Math.floor(t)) * t);
    await importAndPlay(page, wavUpload('Stairs.wav', signal(30, stairs)));
    await tap(page, /Open the player/);
    await tap(page, 'Pause');
    const {x, y, width, height} = await boxOf(page.getByTestId('waveform'));
    const goTo = sec => page.mouse.click(x + 24 + ((width - 48) * sec) / 30, y + height - 4);

    await goTo(10);
    await tap(page, 'Set A');
    await goTo(10.3);
    assertNear(await playheadSec(page), 10.3, 0.15);
    await tap(page, 'Set B');
    await text(page, 'Loop too short').click();
    assert.ok(await find(page, 'button', 'Loop A–B').isDisabled());

    await goTo(20);
    await tap(page, 'Set B');
    await tap(page, 'Play');
    await goTo(17);
    const sound = await listen(page, 5.2);
    const seconds = Array.from(
      {length: 20},
      (_, i) => (frequencyHz(between(sound, i / 4, i / 4 + 0.1)) - 200) / 10,
    )
      // A stretch that straddles two pitches has neither.
      .filter(second => Math.abs(second - Math.round(second)) < 0.02)
      .map(Math.round);
    assert.match([...new Set(seconds)].join(' '), /18 19 10 11/);
  },
);

/** The frame of `reference` at which `sound` is most like it. */
function offsetIn(reference, sound) {
  let [best, least] = [0, Infinity];
  for (let offset = 0; offset + sound.length <= reference.length; offset++) {
    let error = 0;
    for (let i = 0; i < sound.length && error < least; i += 97) {
      error += (sound[i] - reference[offset + i]) ** 2;
    }
    [best, least] = error < least ? [offset, error] : [best, least];
  }
  return best;
}

appTest('8. Mute silences the bass, and the band plays on in time', async page => {
  await playLoop(page);
  const [band, bass] = await page.evaluate(() =>
    Promise.all(
      ['band', 'bass'].map(async stem => {
        const {name} = performance
          .getEntriesByType('resource')
          .find(entry => entry.name.includes(`night-shift-funk-${stem}`));
        const file = await (await fetch(name)).arrayBuffer();
        return (await new OfflineAudioContext(1, 1, 48000).decodeAudioData(file)).getChannelData(0);
      }),
    ),
  );
  // One recording, with the tap in its middle. All in the page, so that a busy machine cannot move it.
  const sound = await page.evaluate(async () => {
    const press = label => document.querySelector(`[aria-label="${label}"]`).click();
    press('Restart');
    await window.recordSpeaker(0.5);
    const [recording, startSec] = [window.recordSpeaker(7), window.speakerClock()];
    while (window.speakerClock() < startSec + 3) {
      await new Promise(resolve => setTimeout(resolve, 20));
    }
    press('Mute bass');
    return recording;
  });

  const both = band.map((sample, i) => sample + bass[i]);
  const [before, after] = [between(sound, 0.5, 1.5), between(sound, 6, 7)];
  const at = offsetIn(both, before);
  assert.ok(differenceDb(before, between(both.subarray(at), 0, 1)) < -60);
  // Sample for sample the band alone, exactly 5.5 s on.
  assert.ok(differenceDb(after, between(band.subarray(at), 5.5, 6.5)) < -60);
});
