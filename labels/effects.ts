import {delayTimeMs, flangerRateHz} from '../audio/effects/sync';
import {EFFECT_PRESETS, type Preset, withPreset} from '../records/effectPresets';
import {type EffectSlot, valuesOf} from '../records/effectSlot';
import {type ChoiceParam, EFFECTS, paramsOf} from '../records/effectTable';
import {hertzLabel, signedLabel, UNIT_LABELS} from './units';

const {sec, ms, pct, db, ratio} = UNIT_LABELS;

/** The preset that the slot's values equal, if any. */
export function presetOf(slot: EffectSlot): Preset | undefined {
  const presets: Preset[] = EFFECT_PRESETS[slot.kind];
  return presets.find(preset => {
    const {params, bpmSync} = withPreset(slot, preset);
    return (
      bpmSync === slot.bpmSync &&
      Object.entries(params).every(([name, value]) => value === valuesOf(slot)[name])
    );
  });
}

function choiceLabel({choices}: ChoiceParam, value: number): string | undefined {
  return choices.find(choice => choice.value === value)?.label;
}

function summaryParts(slot: EffectSlot, bpm: number | null): (string | undefined)[] {
  const {kind, params} = slot;
  switch (kind) {
    case 'reverb':
      return [sec(params.decaySec), pct(params.mixPct)];
    case 'delay':
      return [
        bpm === null ? undefined : choiceLabel(EFFECTS.delay.params.beats, params.beats),
        ms(delayTimeMs(params, bpm)),
      ];
    case 'flanger':
      return [
        bpm === null ? undefined : choiceLabel(EFFECTS.flanger.params.bars, params.bars),
        hertzLabel(flangerRateHz(params, bpm)),
      ];
    case 'eq':
      return paramsOf(kind)
        .filter(([name]) => valuesOf(slot)[name] !== 0)
        .map(([name, {label}]) => `${label} ${signedLabel(valuesOf(slot)[name])}`);
    case 'filter':
      return [
        choiceLabel(EFFECTS.filter.params.highPass, params.highPass),
        hertzLabel(params.cutoffHz),
      ];
    case 'chorus':
      return [hertzLabel(params.rateHz), pct(params.mixPct)];
    case 'compressor':
      return [db(params.thresholdDb), ratio(params.ratio)];
  }
}

/** One line on how a slot is set. `bpm` is the tempo that it is synced to, or null. */
export function effectSummary(slot: EffectSlot, bpm: number | null): string {
  return [presetOf(slot)?.name, ...summaryParts(slot, bpm)].filter(Boolean).join(' · ');
}
