import {changedSlot, defaultSlot, type EffectSlot} from './effectSlot';
import type {EffectKind, ParamsOf} from './effectTable';

export interface Preset<Params = Partial<Record<string, number>>> {
  name: string;
  /** What differs from the defaults. */
  params: Params;
  /** Left out, the slot keeps its own. */
  bpmSync?: boolean;
}

export const EFFECT_PRESETS: {[Kind in EffectKind]: Preset<Partial<ParamsOf<Kind>>>[]} = {
  reverb: [
    {name: 'Room', params: {decaySec: 0.6, preDelayMs: 8, dampingHz: 4500}},
    {name: 'Club', params: {decaySec: 1.1, preDelayMs: 18, dampingHz: 3500, mixPct: 32}},
    {name: 'Plate', params: {decaySec: 1.8, preDelayMs: 0, dampingHz: 11000, mixPct: 32}},
    {name: 'Hall', params: {decaySec: 2.6, preDelayMs: 45, mixPct: 40}},
  ],
  delay: [
    {name: 'Slapback', params: {timeMs: 100, feedbackPct: 5, mixPct: 40}, bpmSync: false},
    // With no tempo, the synced presets sound as they would at 120 BPM, and Dub at 75.
    {name: 'Quarter', params: {timeMs: 500}, bpmSync: true},
    {name: 'Dotted', params: {beats: 3 / 4, feedbackPct: 40, mixPct: 35}, bpmSync: true},
    {
      name: 'Dub',
      params: {timeMs: 600, beats: 3 / 4, feedbackPct: 72, toneHz: 1800, lowCutHz: 250, mixPct: 55},
      bpmSync: true,
    },
  ],
  flanger: [
    {name: 'Gentle', params: {rateHz: 0.15, delayMs: 2, feedbackPct: 15, mixPct: 45}},
    {name: 'Jet', params: {rateHz: 0.12, delayMs: 0.5, depthMs: 4, feedbackPct: 70}},
    {name: 'Hollow', params: {rateHz: 0.4, delayMs: 1.5, depthMs: 1.5, feedbackPct: -60}},
  ],
  eq: [
    {name: 'Flat', params: {}},
    {name: 'Bass forward', params: {gain80Db: 5, gain250Db: 2, gain2500Db: -2, outputDb: -2}},
    {name: 'Make room', params: {gain80Db: -10, gain250Db: -5, outputDb: 2}},
    {name: 'Phone speaker', params: {gain80Db: -9, gain250Db: 4, gain800Db: 3, outputDb: -1}},
  ],
  filter: [
    {name: 'Hear the bass', params: {cutoffHz: 300}},
    {name: 'Reduce the bass', params: {highPass: 1, cutoffHz: 220}},
    {name: 'Rumble cut', params: {highPass: 1, cutoffHz: 35}},
  ],
  chorus: [
    {name: 'Subtle', params: {rateHz: 0.5, depthMs: 1.5, widthPct: 50, mixPct: 30}},
    {name: 'Wide', params: {rateHz: 0.35, delayMs: 22, depthMs: 4, widthPct: 100, mixPct: 60}},
    {name: 'Eighties', params: {rateHz: 1.1, delayMs: 10, depthMs: 3.5, widthPct: 90, mixPct: 80}},
  ],
  // With a fixed threshold, no make-up suits both a quiet song and a loud one.
  compressor: [
    {name: 'Gentle', params: {thresholdDb: -20, ratio: 2, kneeDb: 12, makeupDb: 4}},
    {
      name: 'Punch',
      params: {thresholdDb: -20, ratio: 3, attackMs: 35, releaseMs: 100, makeupDb: 5},
    },
    {
      name: 'Level out',
      params: {thresholdDb: -30, ratio: 2.5, releaseMs: 600, kneeDb: 12, makeupDb: 12},
    },
    {
      name: 'Squash',
      params: {thresholdDb: -20, ratio: 10, attackMs: 2, releaseMs: 90, makeupDb: 9},
    },
  ].map(({name, params}) => ({name, params: {...params, followsSong: 1}})),
};

/** Choosing a preset also switches the effect on: it is chosen to be heard. */
export function withPreset(slot: EffectSlot, {params, bpmSync = slot.bpmSync}: Preset): EffectSlot {
  return changedSlot(defaultSlot(slot.kind), {enabled: true, params, bpmSync});
}
