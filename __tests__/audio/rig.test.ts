import {describeOnEngines, fileUrl, playScene} from './support/engines';
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {it} from 'node:test';
import {WaveFile} from 'wavefile';
import {openPhoneRig} from '../../tools/engine/phone';
import {differenceDb} from './support/measure';
import {noise, SAMPLE_RATE, sourceOf, tone} from './support/signals';

describeOnEngines('the rig', engine => {
  const play = (name, args?) => playScene(engine, `${__dirname}/rig.scenes.ts`, name, args, 1);

  it('gives back every sample, however the render is cut up', async () => {
    const {left, right, result} = await play('playsNoise');
    assert.equal(differenceDb(left, noise(1, 0.25, 1)), -Infinity);
    assert.equal(differenceDb(right, noise(1, 0.25, 2)), -Infinity);
    assert.ok(result >= 0.37 && result < 0.373, `${result} s`);
  });

  it('runs the agenda within a step of the due time', async () => {
    const {result} = await play('runsAgenda');
    assert.ok(result >= 0.25 && result < 0.261, `${result} s`);
  });

  it('streams to a sink without keeping the output', async () => {
    const {left, result} = await play('streams');
    assert.deepEqual([left.length, result], [0, 1]);
  });

  it('measures the load of a stretch', async () => {
    const {result} = await play('measuresLoad');
    assert.ok(result.share > 0);
    assert.equal(result.endSec, 1);
  });

  it('lets a scene decode a file', async t => {
    const folder = mkdtempSync(join(tmpdir(), 'rig '));
    t.after(() => rmSync(folder, {recursive: true}));
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, '32f', tone(100, 0.5));
    writeFileSync(join(folder, 'tone.wav'), wave.toBuffer());
    assert.equal((await play('decodes', fileUrl(engine, join(folder, 'tone.wav')))).result, 0.5);
  });
});

it('delivers a phone engine event before the render goes on', async () => {
  const rig = await openPhoneRig();
  const source = sourceOf(rig, tone(100, 0.1));
  let endedAtSec;
  source.onEnded = () => (endedAtSec = rig.context.currentTime);
  source.connect(rig.context.destination);
  await rig.advance(0.5);
  assert.ok(endedAtSec >= 0.1 && endedAtSec < 0.111, `${endedAtSec} s`);
});

it('counts the native nodes that are still held', async () => {
  const rig = await openPhoneRig();
  const gains = Array.from({length: 5}, () => rig.context.createGain());
  assert.equal(await rig.countNodes(), 5);
  gains.length = 2;
  assert.equal(await rig.countNodes(), gains.length);
});
