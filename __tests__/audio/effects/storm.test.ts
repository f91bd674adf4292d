// Hundreds of seeded random changes through the real deck, on the phone engine. SEED tries another.
import {fileUrl} from '../support/engines';
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, before, describe, it} from 'node:test';
import {WaveFile} from 'wavefile';
import {createDeck} from '../../../audio/createDeck';
import {EFFECT_PRESETS, withPreset} from '../../../records/effectPresets';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {EFFECT_KINDS, paramsOf} from '../../../records/effectTable';
import {DEFAULT_PLAYBACK} from '../../../records/playback';
import {openPhoneRig} from '../../../tools/engine/phone';
import {between, clickTimes, differenceDb, levelDb, peak} from '../support/measure';
import {SAMPLE_RATE, seededRandom} from '../support/signals';
import {assertAbove, assertBelow} from './playChain';
import {type Input, inputSamples, on, valueAt} from './script';

const CHANGES = 500;
/** A seek or a new song is silent until the stretcher's first output. */
const RESTART_SEC = 0.5;

const isRestart = ({name}) => ['seek', 'song', 'speed'].includes(name);

const folder = mkdtempSync(join(tmpdir(), 'storm-'));
after(() => rmSync(folder, {recursive: true}));

function trackOf(input: Input) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '32f', inputSamples(input));
  const path = join(folder, `${input.sound}.wav`);
  writeFileSync(path, wave.toBuffer());
  return {url: fileUrl('phone', path)};
}

const SONGS = [
  {track: trackOf({sound: 220, seconds: 60}), bpm: 120},
  {track: trackOf({sound: 82.4, seconds: 60}), bpm: 67},
  {track: trackOf({sound: 147, seconds: 60}), bpm: null},
];
const NOISE = trackOf({sound: 'noise', seconds: 2});

async function openDeck() {
  const rig = await openPhoneRig();
  return {rig, deck: rig.keep(createDeck(rig.context, rig.agenda, {onEnded() {}}))};
}

/** Noise through all seven, from rest, and the nodes that are left once it has stopped. */
async function checkUp({rig, deck}) {
  await deck.load(NOISE);
  deck.setPlayback(DEFAULT_PLAYBACK);
  deck.setTempo(120);
  deck.setEffects(EFFECT_KINDS.map(kind => on(kind, {depthMs: 0, gain250Db: 6, mixPct: 60}, true)));
  deck.seek(0);
  deck.play();
  deck.pause();
  await rig.advance(8);
  const fromSec = rig.context.currentTime;
  deck.play();
  await rig.advance(1.6);
  deck.pause();
  await rig.advance(1.6);
  return {sound: between(rig.output()[0], fromSec, fromSec + 3), nodes: await rig.countNodes()};
}

async function storm({rig, deck}, seed: number) {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  let slots = DEFAULT_EFFECTS;
  let playback = DEFAULT_PLAYBACK;
  const edit = (kind, change) => {
    slots = slots.map(slot => (slot.kind === kind ? {...slot, ...change(slot)} : slot));
    deck.setEffects(slots);
  };
  const changes = {
    switch: kind => edit(kind, slot => ({enabled: !slot.enabled})),
    sync: () => edit(pick(['delay', 'flanger']), slot => ({bpmSync: !slot.bpmSync})),
    preset: kind => edit(kind, slot => withPreset(slot, pick(EFFECT_PRESETS[kind]))),
    async slider(kind) {
      const [name, param] = pick(paramsOf(kind));
      const [from, to] = [random(), random()];
      for (let frame = 0; frame <= 10; frame++) {
        const value = valueAt(param, from + ((to - from) * frame) / 10);
        edit(kind, slot => ({params: {...slot.params, [name]: value}}));
        await rig.advance(1 / 60);
      }
    },
    reset: () => deck.setEffects((slots = DEFAULT_EFFECTS)),
    seek: () => deck.seek(random() * 20_000),
    speed: () => deck.setPlayback((playback = {...playback, speedPct: pick([50, 75, 100, 150])})),
    async song() {
      const {track, bpm} = pick(SONGS);
      await deck.load(track);
      deck.setTempo(bpm);
      deck.play();
    },
  };
  const odds = {switch: 10, slider: 10, preset: 8, sync: 2, seek: 3, speed: 3, song: 2, reset: 1};
  const hat = Object.entries(odds).flatMap(([name, count]) => Array(count).fill(name));
  const log = [];
  for (let i = 0; i < CHANGES; i++) {
    const [name, kind] = [i === 0 ? 'song' : pick(hat), pick(EFFECT_KINDS)];
    const atSec = rig.context.currentTime;
    await changes[name](kind);
    log.push({atSec, name, kind});
    await rig.advance(0.4 * random() ** 2);
  }
  return log;
}

describe(`${CHANGES} random changes`, () => {
  let log, output, fresh, worn;
  const lastBefore = sec => log.filter(change => change.atSec <= sec).slice(-2);

  before(async () => {
    const opened = await openDeck();
    log = await storm(opened, Number(process.env.SEED ?? 2));
    output = opened.rig.output();
    worn = await checkUp(opened);
    fresh = await checkUp(await openDeck());
  });

  it('make no click', () => {
    const clicks = output.flatMap(side => clickTimes(side));
    const described = clicks.map(sec => `${sec} s, after ${JSON.stringify(lastBefore(sec))}`);
    assert.deepEqual(described.slice(0, 5), []);
  });

  it('leave no gap, but for a moment after a seek or a new song', () => {
    const restarts = log.filter(isRestart);
    const gaps = [];
    for (let start = 0; start < output[0].length; start += 128) {
      const sec = start / SAMPLE_RATE;
      if (peak(output[0].subarray(start, start + 128)) === 0) {
        gaps.push(sec);
      }
    }
    const isExcused = sec => restarts.some(({atSec}) => sec >= atSec && sec < atSec + RESTART_SEC);
    assert.deepEqual(gaps.filter(sec => !isExcused(sec)).slice(0, 5), []);
  });

  it('never run away', () => {
    output.forEach(side => assertBelow(peak(side), 1 + 1e-6));
  });

  it('leave every effect sounding as on a new deck', () => {
    assertAbove(levelDb(fresh.sound), -50);
    assertBelow(differenceDb(worn.sound, fresh.sound), -50, 'worn against new');
  });

  it('leave as many nodes as a new deck has', () => {
    assert.equal(worn.nodes, fresh.nodes);
  });
});
