import {EQ_BANDS} from '../audio/effects/curves';
import {delayTimeMs, flangerRateHz} from '../audio/effects/sync';
import {EFFECT_PRESETS, type Preset, withPreset} from '../records/effectPresets';
import {type EffectSlot, valuesOf} from '../records/effectSlot';
import {type ChoiceParam, EFFECTS} from '../records/effectTable';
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
      return [
        EQ_BANDS.some(({param}) => params[param] !== 0)
          ? `${EQ_BANDS.map(({param}) => signedLabel(params[param])).join(', ')} dB`
          : undefined,
        params.outputDb === 0 ? undefined : `out ${db(params.outputDb)}`,
      ];
    case 'filter':
      return [
        choiceLabel(EFFECTS.filter.params.highPass, params.highPass),
        hertzLabel(params.cutoffHz),
      ];
    case 'chorus':
      return [hertzLabel(params.rateHz), pct(params.mixPct)];
    case 'compressor':
      return [
        db(params.thresholdDb),
        ratio(params.ratio),
        params.followsSong ? 'follows song' : undefined,
      ];
  }
}

/** How a slot is set. `bpm` is the song's tempo as heard, if it has one. */
export function effectSummary(slot: EffectSlot, bpm: number | null): string {
  return [
    presetOf(slot)?.name,
    ...summaryParts(slot, slot.bpmSync ? bpm : null),
    slot.bpmSync && bpm === null && 'no tempo',
  ]
    .filter(Boolean)
    .join(' · ');
}
