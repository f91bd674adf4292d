// What every effect promises, driven by the parameter table.
import {describeOnEngines} from '../support/engines';
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {lookAheadSec} from '../../../audio/effects/limiter';
import {EFFECT_PRESETS, withPreset} from '../../../records/effectPresets';
import {defaultSlot} from '../../../records/effectSlot';
import {EFFECT_KINDS, type EffectKind, paramsOf} from '../../../records/effectTable';
import {between, differenceDb} from '../support/measure';
import {SAMPLE_RATE} from '../support/signals';
import {assertAbove, assertBelow, assertNoClicks, playChain} from './playChain';
import {off, on, paramsAt, type Step, valueAt} from './script';

const FRAME_SEC = 1 / 60;

/** Settings at which the effect and each of its controls can be heard. */
const audible = (kind: EffectKind) =>
  on(kind, {timeMs: 60, decaySec: 0.5, thresholdDb: -24, kneeDb: 12, gain800Db: 6});

const every = (gapSec: number, steps: Step[]) =>
  steps.map((step, i) => ({...step, atSec: 0.2 + i * gapSec}));

describeOnEngines('every effect', engine => {
  const playTone = (start: Step, steps: Step[]) =>
    playChain(engine, {sound: 293, seconds: steps.at(-1).atSec + 0.8}, start, {steps});

  for (const kind of EFFECT_KINDS) {
    describe(kind, () => {
      const slot = audible(kind);

      it('is untouched while off, heard while on, and costs nothing after its tail', async () => {
        const steps = [
          {atSec: 0.2, slots: [slot]},
          {atSec: 1, slots: [off(slot)]},
        ];
        const input = {sound: 'noise', seconds: 2.5} as const;
        const {left, dry, result} = await playChain(engine, input, {slots: [off(slot)]}, {steps});
        const change = (from, to) => differenceDb(between(left, from, to), between(dry, from, to));
        assert.equal(change(0, 0.2), -Infinity);
        const late = between(left, 0.7 + lookAheadSec(SAMPLE_RATE), 1);
        assertAbove(differenceDb(late, between(dry, 0.7).subarray(0, late.length)), -30, 'on');
        assert.equal(change(2.2, 2.5), -Infinity);
        assertBelow(result.extraNodes, 2, 'nodes still rendered, the one silent source aside');
      });

      it('is in force from the first sample, at the last values given', async () => {
        const input = {sound: 'noise', seconds: 0.3} as const;
        const other = on(
          kind,
          paramsAt(kind, () => 0.9),
        );
        const steps = [{slots: [off(other)]}, {slots: [slot], beat: 0}];
        const changed = await playChain(engine, input, {slots: [other]}, {steps});
        const direct = await playChain(engine, input, {slots: [slot]});
        assertAbove(differenceDb(between(direct.left, 0, 0.1), between(direct.dry, 0, 0.1)), -30);
        assertBelow(differenceDb(changed.left, direct.left), -60);
      });

      it('does not click on switch, preset, reset or tempo change', async () => {
        const presets = EFFECT_PRESETS[kind].map(preset => ({slots: [withPreset(slot, preset)]}));
        const switches = [slot, off(slot), slot, off(slot), slot].map(each => ({slots: [each]}));
        const tempos = [{slots: [{...slot, bpmSync: true}]}, {bpm: 72}, {beat: 1.7}, {bpm: null}];
        const reset = {slots: [defaultSlot(kind)]};
        const all = [...switches, ...tempos, {bpm: 240}, ...presets, reset, ...presets, reset];
        assertNoClicks(await playTone({bpm: 120}, every(0.33, all)));
        assertNoClicks(await playTone({bpm: 120}, every(0.03, all)));
      });

      it('does not click when it comes back after sleeping through a leap', async () => {
        const at = (position: number) => ({
          ...slot,
          params: {
            ...paramsAt(kind, () => position),
            decaySec: 0.3,
            feedbackPct: 0,
            timeMs: 20,
            mixPct: 100,
            lowCutHz: 20,
          },
        });
        const steps = [0.55, 1.25].flatMap((backSec, n) => [
          {atSec: 0.2 + 2 * n, slots: [at(1 - n)]},
          {atSec: 0.21 + 2 * n, slots: [off(at(1 - n))]},
          {atSec: 0.2 + 2 * n + backSec, slots: [at(1 - n)]},
        ]);
        assertNoClicks(await playTone({slots: [at(0)]}, steps));
      });

      it('does not click as each control jumps from end to end or is dragged', async () => {
        const steps: Step[] = [];
        let atSec = 0.2;
        for (const [name, param] of paramsOf(kind)) {
          const move = (position: number, waitSec: number) => {
            const params = {...slot.params, [name]: valueAt(param, position)};
            steps.push({atSec, slots: [on(kind, params)]});
            atSec += waitSec;
          };
          [0, 1, 0].forEach(end => move(end, 0.25));
          for (let frame = 0; frame <= 20; frame++) {
            move(frame / 20, FRAME_SEC);
          }
        }
        assertNoClicks(await playTone({slots: [slot]}, steps));
      });

      it('sounds the same after a drag as when set at once', async () => {
        const target = on(kind, {...paramsAt(kind, () => 0.3), rateHz: 1, depthMs: 0});
        const drag = Array.from({length: 30}, (_, i) => ({
          slots: [
            on(
              kind,
              paramsAt(kind, () => 0.6 - i / 100),
            ),
          ],
        }));
        const steps = every(FRAME_SEC, [...drag, {slots: [target]}]);
        const input = {sound: 'noise', seconds: 4} as const;
        const dragged = await playChain(engine, input, {slots: [slot]}, {steps});
        const direct = await playChain(engine, input, {slots: [target]});
        assertBelow(differenceDb(between(dragged.left, 3.5), between(direct.left, 3.5)), -50);
      });

      it('replaces values that are missing, out of range or not numbers', async () => {
        const input = {sound: 'noise', seconds: 0.2} as const;
        const bad = [NaN, 1e9, 'loud', -1e9, undefined, Infinity];
        const params = Object.fromEntries(paramsOf(kind).map(([name], i) => [name, bad[i]]));
        const raw = await playChain(engine, input, {slots: [{...slot, params} as any]});
        const clean = await playChain(engine, input, {slots: [on(kind, params)]});
        assertBelow(differenceDb(raw.left, clean.left), -100);
      });
    });
  }
});
