import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {
  find,
  importAndPlay,
  listen,
  importSongs,
  markerSec,
  playLoop,
  slide,
  sliderText,
  tap,
  text,
} from '../../tools/browser/user';
import {between, centsBetween, frequencyHz, levelDb, peak} from '../audio/support/measure';
import {minorCadence} from '../audio/support/music';
import {tone} from '../audio/support/signals';
import {appTest, assertNear, reopen, wavUpload} from './support';

appTest('an imported MP3 loops A–B at 60 %, two semitones down, and reopens so', async page => {
  const buffer = readFileSync('loops/audio/night-shift-funk-band.mp3');
  await importAndPlay(page, {name: '100% #1 練習.MP3', mimeType: 'audio/mpeg', buffer});
  assert.equal(await find(page, 'button', 'Mute bass').count(), 0);
  await tap(page, /Open the player/);
  await slide(page, 'Speed', 0.1);
  await slide(page, 'Pitch', 4 / 12);
  await tap(page, 'Set A');
  await listen(page, 1.5);
  await tap(page, 'Set B');
  assert.ok(levelDb(await listen(page, 3)) > -40);
  await find(page, 'img', 'C, E string, fret 8').waitFor();
  const [a, b] = [await markerSec(page, 'A'), await markerSec(page, 'B')];
  const at = Number((await page.getByTestId('playhead').innerText()).split(':')[1]);
  assert.ok(at >= a - 0.1 && at <= b, `${at} is outside ${a} to ${b}`);

  await reopen(page);
  await text(page, '120 BPM · 60 %').waitFor();
  await tap(page, /Open the player/);
  assert.deepEqual([await markerSec(page, 'A'), await markerSec(page, 'B')], [a, b]);
  await tap(page, 'Play');
  assert.ok(levelDb(await listen(page, 2)) > -40);
});

appTest('files that cannot be played are named, and the music plays on', async (page, faults) => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(220, 60)));
  await importSongs(page, [
    {name: 'Empty.mp3', mimeType: 'audio/mpeg', buffer: Buffer.alloc(0)},
    {name: 'Letter.m4a', mimeType: 'audio/mp4', buffer: Buffer.from('Dear bassist')},
    {
      name: 'Locked.m4a',
      mimeType: 'audio/mp4',
      buffer: Buffer.from('\0\0\0\x18ftypM4P ' + '\0'.repeat(2000)),
    },
  ]);
  await text(page, /2 files could not be used/).click();
  assert.equal(
    await find(page, 'button', /Cannot be played/)
      .filter({hasText: /^(Empty|Letter|Locked)/})
      .count(),
    1,
  );
  await tap(page, /^Locked/);
  await text(page, 'Cannot be played: Locked').waitFor();
  assertNear(centsBetween(frequencyHz(await listen(page, 1)), 220), 0, 1);
  // Chromium's own note on being asked for a part of an empty file.
  faults.splice(0, Infinity, ...faults.filter(fault => !fault.includes('RANGE_NOT_SATISFIABLE')));
});

appTest('the closed Aids row offers to tune a flat song, and says when it is tuned', async page => {
  const inTune = minorCadence(98, 8);
  const flat = inTune.map((_, i) => inTune[Math.round(i * 2 ** (-40 / 1200))]);
  await importAndPlay(page, wavUpload('Flat.wav', flat));
  await tap(page, /Open the player/);
  await tap(page, /^Aids, Tune to A440/);
  await tap(page, /^Tune to A440 \((3[5-9]|4[0-5]) cents flat\)$/, 'switch');
  await find(page, 'button', 'Aids, A440').waitFor();
});

appTest('rapid seeks never leave two copies playing', async page => {
  await importAndPlay(page, wavUpload('Tone.wav', tone(220, 120)));
  const slider = find(page, 'slider', 'Position');
  for (let i = 0; i < 20; i++) {
    await slider.press(i % 3 ? 'ArrowRight' : 'ArrowLeft');
  }
  assertNear(peak(between(await listen(page, 1), 0.5)), 0.25, 0.01);
  await tap(page, 'Pause');
  assert.equal(peak(between(await listen(page, 1), 0.5)), 0);
});

appTest('an import stops at its end, ready to play again', async page => {
  await importAndPlay(page, wavUpload('Short.wav', tone(220, 4)));
  await find(page, 'button', 'Play').waitFor();
  assert.equal(await sliderText(page, 'Position'), '0:00 of 0:04');
});

appTest(
  'at 390 by 844 with safe areas, Player shows its controls without scrolling',
  async page => {
    const insets = {top: 47, bottom: 34};
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await reopen(page);
    await playLoop(page);
    await tap(page, /Open the player/);
    await text(page, 'C major · pattern 1').waitFor();
    const wanted = [
      ...[
        'Back',
        'Set A',
        'Set B',
        'Loop A–B',
        'Clear A and B',
        /^Aids/,
        'Mute bass',
        'Effects',
      ].map(name => find(page, 'button', name)),
      ...['Speed', 'Pitch'].map(name => find(page, 'slider', name)),
      find(page, 'switch', 'Follow pitch'),
      page.getByTestId('waveform'),
    ];
    for (const control of wanted) {
      const {top, bottom, uncovered} = await control.evaluate(element => {
        const box = element.getBoundingClientRect();
        // A disabled button lets the pointer through to its parent.
        const isAt = y =>
          element.parentElement.contains(document.elementFromPoint(box.x + box.width / 2, y));
        return {...box.toJSON(), uncovered: isAt(box.top + 1) && isAt(box.bottom - 1)};
      });
      assert.ok(uncovered && top >= insets.top && bottom <= 844 - insets.bottom, `${control}`);
    }
  },
);
