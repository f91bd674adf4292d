import '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import type {Setting} from '../player/tuning';
import {between, levelDb, peak} from '../support/measure';
import {distanceDb} from './measures';
import {groove, singer, synthesise} from './music';
import {limitsFor, openLab, ours, rubberBand, type Score, sizeOf, songFile} from './score';

// The benchmark takes any seeds and paces.
const RUNS: {seed: number; settings: Setting[]; inChromium: Setting}[] = [
  {
    seed: 1,
    settings: [
      [50, 0],
      [75, 0],
      [100, -2],
      [125, 0],
    ],
    inChromium: [100, -2],
  },
  {
    seed: 2,
    settings: [
      [140, 0],
      [60, 6],
      [150, -6],
    ],
    inChromium: [140, 0],
  },
];

for (const {seed, settings, inChromium} of RUNS) {
  const lab = openLab(seed);
  for (const setting of settings) {
    it(`keeps drums, chords and bass clean at ${setting[0]} % and ${setting[1]}, seed ${seed}`, async () => {
      const score = await lab.score(ours('phone'), setting);
      const limits = limitsFor(setting, await lab.warbleDb(rubberBand, setting));
      const twin = `${setting}` === `${inChromium}` && (await lab.score(ours('chromium'), setting));
      for (const name of Object.keys(limits) as (keyof Score)[]) {
        assert.ok(sizeOf(score, name) <= limits[name], `${name} is ${score[name]}`);
        if (twin) {
          assert.ok(
            Math.abs(twin[name] - score[name]) <= 1,
            `${name} is ${twin[name]} in Chromium`,
          );
        }
      }
    });
  }
}

it("follows a singer's slides and vibrato", async () => {
  const out = await ours('phone')(songFile([singer()]), [50, 0]);
  const db = distanceDb(singer(0.5), out, 1, 2048);
  assert.ok(db <= -18, `${db} dB from the perfect version`);
});

it("keeps a song's level, and a clipped master within full scale", async () => {
  const quiet = synthesise(groove(3)).map(side => between(side, 0, 5));
  const loud = quiet.map(side => side.map(sample => Math.tanh(6 * sample)));
  // Chromium's output is not scaled down, as the phone engine's would be.
  const play = (song: Float32Array[]) => ours('chromium')(songFile(song), [70, 3]);
  const [soft, held] = [await play(quiet), await play(loud)];
  assert.ok(Math.abs(levelDb(soft) - levelDb(quiet[0])) <= 0.5);
  assert.ok(peak(held) > 0.95 && peak(held) <= 1, `peaks at ${peak(held)}`);
  assert.ok(levelDb(held) > levelDb(loud[0]) - 6);
});
