import {describeOnEngines} from '../support/engines';
import {it} from 'node:test';
import {EFFECTS} from '../../../records/effectTable';
import {between, centsBetween, frequencyHz, peak, toneLevelDb} from '../support/measure';
import {SAMPLE_RATE} from '../support/signals';
import {assertAbove, assertBelow, assertNear, playChain} from './playChain';
import {on} from './script';

const CLEAN = {toneHz: 16000, lowCutHz: 20, mixPct: 100};

function loudestMs(samples: Float32Array, fromSec = 0, toSec?: number) {
  const part = between(samples, fromSec, toSec).map(Math.abs);
  return (fromSec + part.indexOf(peak(part)) / SAMPLE_RATE) * 1000;
}

describeOnEngines('delay', engine => {
  const click = {sound: 'impulse', seconds: 0.01} as const;
  const echoes = async (slot, bpm, seconds) =>
    (await playChain(engine, click, {slots: [slot], bpm}, {seconds})).wetLeft;

  it('echoes at 500 ms at 120 BPM, and stays on the grid to the eighth echo', async () => {
    const wet = await echoes(on('delay', {...CLEAN, feedbackPct: 80}, true), 120, 4.2);
    assertNear(loudestMs(wet), 500, 0.5, 'first echo');
    assertNear(loudestMs(wet, 3.8), 4000, 1, 'eighth echo');
  });

  it('plays each note value', async () => {
    for (const {value: beats, label} of EFFECTS.delay.params.beats.choices) {
      const wet = await echoes(on('delay', {...CLEAN, beats}, true), 97, 1.4);
      assertNear(loudestMs(wet), (60000 / 97) * beats, 0.5, label);
    }
  });

  it('holds the shortest time and the longest', async () => {
    assertNear(loudestMs(await echoes(on('delay', {...CLEAN, timeMs: 20}), null, 0.1)), 20, 0.5);
    const slowest = await echoes(on('delay', {...CLEAN, beats: 2}, true), 20, 6.1);
    assertNear(loudestMs(slowest), 6000, 0.5);
  });

  it('follows the tempo live, and uses the manual time with no tempo or with sync off', async () => {
    const synced = on('delay', {...CLEAN, feedbackPct: 0, timeMs: 250}, true);
    const changes = [
      {bpm: 72},
      {bpm: null},
      {bpm: 240 / 1.5},
      {slots: [{...synced, bpmSync: false}]},
    ];
    const steps = changes.map((change, i) => ({...change, atSec: 2 * i + 1}));
    const clicks = steps.map(({atSec}) => ({...click, atSec: atSec + 0.6}));
    const {left} = await playChain(
      engine,
      clicks,
      {slots: [synced], bpm: 120},
      {steps, seconds: 9},
    );
    [833.3, 250, 375, 250].forEach((ms, i) => {
      const {atSec} = clicks[i];
      const gap = loudestMs(left, atSec + 0.1, atSec + 1) - loudestMs(left, atSec, atSec + 0.1);
      assertNear(gap, ms, 0.5);
    });
  });

  it('lowers each repeat by the feedback, and more outside the tone and low cut', async () => {
    const slots = [on('delay', {timeMs: 300, feedbackPct: 50, toneHz: 4000, lowCutHz: 100})];
    for (const [hz, lossDb] of [
      [700, -6],
      [4000, -9],
      [100, -9],
    ]) {
      const {left} = await playChain(engine, {sound: hz, seconds: 0.25}, {slots}, {seconds: 1});
      const repeat = n => toneLevelDb(between(left, 0.3 * n + 0.05, 0.3 * n + 0.2), hz);
      assertNear(repeat(2) - repeat(1), lossDb, 0.2, `repeat at ${hz} Hz`);
    }
  });

  it('crossfades to a new time without bending pitch or dropping out', async () => {
    // Whole numbers of cycles, so that the crossfade itself moves no phase.
    const at = timeMs => [on('delay', {...CLEAN, feedbackPct: 0, timeMs})];
    const steps = [300, 50, 450].map((ms, i) => ({atSec: 0.6 + 0.2 * i, slots: at(ms)}));
    const {wetLeft} = await playChain(
      engine,
      {sound: 1000, seconds: 1.4},
      {slots: at(100)},
      {steps},
    );
    const parts = Array.from({length: 40}, (_, i) => between(wetLeft, 0.5 + i / 50, 0.52 + i / 50));
    const bends = parts.map(part => Math.abs(centsBetween(frequencyHz(part), 1000)));
    assertBelow(Math.max(...bends), 1, 'bend in cents');
    assertAbove(Math.min(...parts.map(peak)), 0.24);
  });
});
