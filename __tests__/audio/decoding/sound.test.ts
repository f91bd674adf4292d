import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {it} from 'node:test';
import {playDeck, wavUrl, writeFile, writeWav} from '../player/playDeck';
import {between, levelDb, peak, toneLevelDb} from '../support/measure';
import {tone} from '../support/signals';
import type {decodeTones} from './decoding.scenes';

const SCENES = join(__dirname, 'decoding.scenes.ts');
const LEVEL = 0.5;

const toneFile = (hz: number, rate: number) =>
  writeWav(
    [
      Float32Array.from(
        {length: rate / 2},
        (_, i) => LEVEL * Math.sin((2 * Math.PI * hz * i) / rate),
      ),
    ],
    rate,
  );

describeOnEngines('Decoded sound', engine => {
  for (const sampleRate of [44_100, 48_000]) {
    it(`converts tones to ${sampleRate} Hz cleanly, at their level and on time`, async () => {
      const jobs = [22_050, 24_000, 32_000, 37_806, 44_100, 48_000, 88_200, 96_000].flatMap(rate =>
        [1000, 8000, Math.min(15_000, 100 * Math.floor((0.477 * rate) / 100))].map(hz => ({
          rate,
          hz,
          level: LEVEL,
          sampleRate,
          url: fileUrl(engine, toneFile(hz, rate)),
        })),
      );
      type Results = Awaited<ReturnType<typeof decodeTones>>;
      const {result} = await playScene<Results>(engine, SCENES, 'decodeTones', jobs, 0.01);
      result.forEach((found, n) => {
        const told = `${jobs[n].hz} Hz in a ${jobs[n].rate} Hz file: ${JSON.stringify(found)}`;
        assert.ok(found.distortionDb < -70 && Math.abs(found.gainDb) < 0.2, told);
        assert.ok(Math.abs(found.delayFrames) < 0.1, told);
        assert.ok(Math.abs(found.frames - sampleRate / 2) <= 1, told);
      });
    });
  }

  it('does not fold what is above hearing down into it', async () => {
    const url = fileUrl(engine, toneFile(38_000, 96_000));
    const {left} = await playDeck(engine, [['load', {url}], ['play'], 0.5]);
    assert.ok(toneLevelDb(between(left, 0.1, 0.4), 10_000) < -76);
  });

  for (const [rate, channelCount] of [
    [48_000, 2],
    [44_100, 1],
    [32_000, 6],
  ]) {
    it(`plays past damaged samples in ${channelCount} channels at ${rate} Hz, and so does the next song`, async () => {
      const file = readFileSync(writeWav(Array(channelCount).fill(tone(220, 0.5, 0.1)), rate));
      [NaN, Infinity, -Infinity, 3e38, -3e38].forEach((damage, n) =>
        file.writeFloatLE(damage, file.indexOf('data') + 8 + 4 * channelCount * (2000 + 500 * n)),
      );
      const urls = [fileUrl(engine, writeFile('damaged.wav', file)), wavUrl(engine, tone(220, 1))];
      const {left, right} = await playScene(engine, SCENES, 'playThroughEffects', urls, 1);
      for (const side of [left, right]) {
        assert.ok(peak(side) <= 1);
        assert.ok(levelDb(between(side, 0.3, 0.45)) > -40 && levelDb(between(side, 0.8)) > -40);
      }
    });
  }
});
