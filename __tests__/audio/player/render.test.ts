import {writeFile, folder} from './playDeck';
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {existsSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {it} from 'node:test';
import {WaveFile} from 'wavefile';
import {LOOPS} from '../../../loops/catalogue';
import {ROOT} from '../../../tools/engine/paths';
import {floatWav} from '../../../tools/render/floatWav';
import {readJob} from '../../../tools/render/job';
import {renderJob} from '../../../tools/render/renderJob';
import {between, centsBetween, differenceDb, frequencyHz, levelDb} from '../support/measure';
import {noise, SAMPLE_RATE, tone} from '../support/signals';
import {markers, markerTimes, spacingSec} from './markers';

const OUT = join(folder, 'out.wav');
const writeJob = (job: unknown) => writeFile('job.json', JSON.stringify(job));
const render = async (job: unknown) => renderJob(readJob(writeJob(job)), [folder]);

function runCommand(job: unknown) {
  writeJob(job);
  rmSync(OUT, {force: true});
  const args = ['--prefix', ROOT, 'run', '-s', 'render', '--', 'job.json', 'out.wav'];
  return spawnSync('npm', args, {cwd: folder, encoding: 'utf8'});
}

it('writes a float WAV of the length asked, with paths from where npm was run', () => {
  const song = [noise(1, 0.5, 1), noise(1, 0.5, 2)];
  writeFile('50% #1.wav', floatWav(song, SAMPLE_RATE));
  assert.equal(runCommand({song: '50% #1.wav', seconds: 0.5}).status, 0);
  const wav = new WaveFile(readFileSync(OUT));
  assert.equal(wav.bitDepth, '32f');
  assert.equal(wav.fmt.sampleRate, SAMPLE_RATE);
  song.forEach((channel, n) => {
    const written = wav.getSamples(false, Float32Array)[n];
    assert.equal(differenceDb(written, between(channel, 0, 0.5)), -Infinity);
  });
});

it('fails with a message and writes nothing', () => {
  const {status, stderr} = runCommand({song: 'job.json', seconds: 1});
  assert.equal(status, 1);
  assert.match(stderr, /"job.json" cannot be played/);
  assert.ok(!existsSync(OUT));
});

it('applies start, speed, pitch and range', async () => {
  writeFile('in.wav', floatWav([tone(110, 4), markers(4, 1.5, 9)], SAMPLE_RATE));
  const [left, right] = await render({
    song: 'in.wav',
    seconds: 8,
    startMs: 1000,
    playback: {speedPct: 50, pitchSemitones: -2},
    abLoop: {aMs: 1000, bMs: 2000},
  });
  assert.ok(Math.abs(centsBetween(frequencyHz(between(left, 1)), 110) + 200) < 5);
  const times = markerTimes(right);
  assert.ok(times[0] > 1 && times[0] < 1.5 && Math.abs(spacingSec(times) - 2) < 0.03);
});

it('plays a loop by its id, with its bass and its own tempo', async () => {
  const {id, bpm} = LOOPS[0];
  const job = {
    song: id,
    seconds: 2,
    effects: [{kind: 'delay', bpmSync: true, params: {beats: 0.5}}],
  };
  const [[own], [same], [other], [muted]] = [
    await render(job),
    await render({...job, bpm}),
    await render({...job, bpm: 97}),
    await render({...job, playback: {bassMuted: true}}),
  ];
  assert.ok(differenceDb(own, same) < -90);
  assert.ok(differenceDb(own, other) > -30);
  assert.ok(levelDb(muted) < levelDb(own) - 1);
});

it('takes beats, with their mean as the tempo, and lines effects up with the song', async () => {
  const song = noise(3, 0.2);
  writeFile('noise.wav', floatWav([song], SAMPLE_RATE));
  const left = async (kind, more) =>
    (await render({song: 'noise.wav', seconds: 3, effects: [{kind, bpmSync: true}], ...more}))[0];
  assert.ok(differenceDb(await left('eq', {}), song) < -100);
  for (const kind of ['delay', 'flanger']) {
    const byTempo = await left(kind, {bpm: 120});
    assert.ok(differenceDb(await left(kind, {beatsMs: [0, 500, 1000]}), byTempo) < -60, kind);
  }
  const [early, late] = [
    await left('flanger', {bpm: 120}),
    await left('flanger', {beatsMs: [700, 1200]}),
  ];
  assert.ok(differenceDb(early, late) > -10);
});

it('names what is wrong with a job', async () => {
  writeFile('short.wav', floatWav([tone(110, 1)], SAMPLE_RATE));
  const faults: [object, RegExp][] = [
    [{seconds: undefined}, /seconds: This is missing/],
    [{seconds: -1}, /seconds: .*>0/],
    [{speed: 60}, /speed: There is no such field/],
    [{playback: {speedPct: 20}}, /playback.speedPct: .*>=50/],
    [{abLoop: {aMs: 100, bMs: 600}}, /Loop too short/],
    [{effects: [{kind: 'wah'}]}, /effects.0.kind: .*"reverb"/],
    [{effects: [{kind: 'delay', params: {time: 1}}]}, /no parameter "time"/],
    [{beatsMs: [700]}, /beatsMs: At least two/],
    [{beatsMs: [700, 1200, 1200]}, /beatsMs: Each beat must come after/],
    [{song: 'gone.wav'}, /"gone.wav" is neither/],
    [{startMs: 5000}, /within the song's 1000 ms/],
  ];
  for (const [fault, message] of faults) {
    await assert.rejects(render({song: 'short.wav', seconds: 1, ...fault}), message);
  }
  assert.throws(() => readJob(writeFile('job.json', '{song')), /Invalid JSON/);
});
