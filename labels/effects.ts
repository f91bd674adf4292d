import {delayTimeMs, flangerRateHz} from '../audio/effects/sync';
import {EFFECT_PRESETS, type Preset, withPreset} from '../records/effectPresets';
import {cleanParams, type EffectSlot} from '../records/effectSlot';
import {EFFECT_PARAMS, type EffectKind, paramsOf} from '../records/effectTable';
import {hertzLabel, signedLabel, UNIT_LABELS} from './units';

const {sec, ms, pct, db, ratio} = UNIT_LABELS;

/** The preset that the slot's values equal, if any. */
export function presetOf(slot: EffectSlot): Preset | undefined {
  const presets: Preset[] = EFFECT_PRESETS[slot.kind];
  return presets.find(preset => {
    const {params, bpmSync} = withPreset(slot, preset);
    return (
      bpmSync === slot.bpmSync &&
      Object.keys(params).every(name => params[name] === slot.params[name])
    );
  });
}

const SUMMARIES: Record<
  EffectKind,
  (stored: EffectSlot['params'], bpm: number | null) => (string | undefined)[]
> = {
  reverb: stored => [sec(stored.decaySec), pct(stored.mixPct)],
  delay: (stored, bpm) => [
    bpm === null
      ? undefined
      : EFFECT_PARAMS.delay.beats.choices.find(({value}) => value === stored.beats)?.label,
    ms(delayTimeMs(cleanParams('delay', stored), bpm)),
  ],
  flanger: (stored, bpm) => [
    bpm === null ? undefined : '1 bar',
    hertzLabel(flangerRateHz(cleanParams('flanger', stored), bpm)),
  ],
  eq: stored =>
    paramsOf('eq')
      .filter(([name]) => stored[name] !== 0)
      .map(([name, {label}]) => `${label} ${signedLabel(stored[name])}`),
  filter: stored => [stored.highPass ? 'High-pass' : 'Low-pass', hertzLabel(stored.cutoffHz)],
  chorus: stored => [hertzLabel(stored.rateHz), pct(stored.mixPct)],
  compressor: stored => [db(stored.thresholdDb), ratio(stored.ratio)],
};

/** One line on how a slot is set. `bpm` is the tempo that it is synced to, or null. */
export function effectSummary(slot: EffectSlot, bpm: number | null): string {
  return [presetOf(slot)?.name, ...SUMMARIES[slot.kind](slot.params, bpm)]
    .filter(Boolean)
    .join(' · ');
}
