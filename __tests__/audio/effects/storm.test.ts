// Hundreds of seeded random changes through the real deck.
import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {it} from 'node:test';
import {EFFECT_PRESETS, withPreset} from '../../../records/effectPresets';
import {DEFAULT_EFFECTS} from '../../../records/effectSlot';
import {EFFECT_KINDS, paramsOf} from '../../../records/effectTable';
import {openPhoneRig} from '../../../tools/engine/phone';
import {playSteps, type Step} from '../player/deck.scenes';
import {pace, playDeck, wavUrl} from '../player/playDeck';
import {between, clickTimes, differenceDb, levelDb, peak} from '../support/measure';
import {SAMPLE_RATE, seededRandom} from '../support/signals';
import {assertAbove, assertBelow} from './playChain';
import {inputSamples, on, seedsOr, valueAt} from './script';

const CHANGES = 500;
/** A seek or a new song is silent until the stretcher's first output. */
const RESTART_SEC = 0.5;

const isRestart = ({name}) => ['seek', 'song', 'speed'].includes(name);
const UNEVEN_BEATS = Array.from({length: 66}, (_, n) => 700 + n * 895 + 20 * Math.sin(n * n));

function songsOn(engine) {
  return [
    {sound: 220, tempo: [120]},
    {sound: 82.4, tempo: [67, UNEVEN_BEATS]},
    {sound: 147, tempo: [null]},
  ].map(({sound, tempo}) => ({url: wavUrl(engine, inputSamples({sound, seconds: 60})), tempo}));
}

function storm(songs, seed: number) {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)];
  const steps: Step[] = [];
  let slots = DEFAULT_EFFECTS;
  let nowSec = 0;
  const wait = seconds => {
    steps.push(seconds);
    nowSec += seconds;
  };
  const edit = (kind, change) => {
    slots = slots.map(slot => (slot.kind === kind ? {...slot, ...change(slot)} : slot));
    steps.push(['setEffects', slots]);
  };
  const changes = {
    switch: kind => edit(kind, slot => ({enabled: !slot.enabled})),
    sync: () => edit(pick(['delay', 'flanger']), slot => ({bpmSync: !slot.bpmSync})),
    preset: kind => edit(kind, slot => withPreset(slot, pick(EFFECT_PRESETS[kind]))),
    slider(kind) {
      const [name, param] = pick(paramsOf(kind));
      const [from, to] = [random(), random()];
      for (let frame = 0; frame <= 10; frame++) {
        const value = valueAt(param, from + ((to - from) * frame) / 10);
        edit(kind, slot => ({params: {...slot.params, [name]: value}}));
        wait(1 / 60);
      }
    },
    reset: () => steps.push(['setEffects', (slots = DEFAULT_EFFECTS)], ['clearTails']),
    seek: () => steps.push(['seek', random() * 20_000]),
    speed: () => steps.push(pace(pick([50, 75, 100, 150]))),
    song() {
      const {url, tempo} = pick(songs);
      steps.push(['load', {url}], ['setTempo', ...tempo], ['play']);
    },
  };
  const odds = {switch: 10, slider: 10, preset: 8, sync: 2, seek: 3, speed: 3, song: 2, reset: 1};
  const hat = Object.entries(odds).flatMap(([name, count]) => Array(count).fill(name));
  const log = [];
  for (let i = 0; i < CHANGES; i++) {
    const [name, kind] = [i === 0 ? 'song' : pick(hat), pick(EFFECT_KINDS)];
    log.push({atSec: nowSec, name, kind});
    changes[name](kind);
    wait(0.4 * random() ** 2);
  }
  return {steps, log, seconds: nowSec};
}

describeOnEngines(`${CHANGES} random changes`, engine => {
  let songs;
  for (const seed of seedsOr(engine === 'phone' ? [7] : [20])) {
    it(`make no click, and no gap but for a moment after a restart, seed ${seed}`, async () => {
      const {steps, log} = storm((songs ??= songsOn(engine)), seed);
      const {left, right} = await playDeck(engine, steps);
      const describe = sec =>
        `${sec} s, after ${JSON.stringify(log.filter(({atSec}) => atSec <= sec).slice(-3))}`;
      const clicks = [left, right].flatMap(side => clickTimes(side));
      assert.deepEqual(clicks.slice(0, 5).map(describe), []);

      const restarts = log.filter(isRestart);
      const gaps = [];
      for (let start = 0; start < left.length; start += 128) {
        if (peak(left.subarray(start, start + 128)) === 0) {
          gaps.push(start / SAMPLE_RATE);
        }
      }
      const isExcused = sec =>
        restarts.some(({atSec}) => sec >= atSec && sec < atSec + RESTART_SEC);
      assert.deepEqual(
        gaps
          .filter(sec => !isExcused(sec))
          .slice(0, 5)
          .map(describe),
        [],
      );
    });
  }
});

/** Noise through all seven, from rest, and the nodes that are left once it has stopped. */
async function checkUpAfter(steps: Step[], seconds: number) {
  const rig = await openPhoneRig();
  const allOn = EFFECT_KINDS.map(kind => on(kind, {depthMs: 0, gain250Db: 6, mixPct: 60}, true));
  await playSteps(rig, [
    ...steps,
    Math.ceil(seconds / 2) * 2 - seconds, // whole blocks, so that both decks start alike
    ['load', {url: wavUrl('phone', inputSamples({sound: 'noise', seconds: 2}))}],
    pace(100),
    ['setTempo', 120],
    ['setEffects', allOn],
    ['play'],
    ['pause'],
    8,
    ['play'],
    1.6,
    ['pause'],
    1.6,
  ]);
  const sound = between(rig.output()[0], rig.context.currentTime - 3.2);
  const nodes = await rig.countNodes();
  await rig.close();
  return {sound, nodes};
}

it('leaves a deck sounding like a new one, with as many nodes (phone)', async () => {
  const {steps, seconds} = storm(songsOn('phone'), 2);
  const [worn, fresh] = [await checkUpAfter(steps, seconds), await checkUpAfter([], 0)];
  assertAbove(levelDb(fresh.sound), -50);
  assertBelow(differenceDb(worn.sound, fresh.sound), -50, 'worn against new');
  assert.equal(worn.nodes, fresh.nodes);
});
