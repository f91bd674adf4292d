import * as v from 'valibot';
import {EFFECT_KINDS, type EffectKind, type Param, type ParamsOf, paramsOf} from './effectTable';
import {numberBetween} from './fields';

export interface EffectSlot {
  kind: EffectKind;
  enabled: boolean;
  params: Record<string, number>;
  bpmSync: boolean;
}

function cleanValue(param: Param, value: unknown): number {
  if (typeof value !== 'number' || !Number.isFinite(value)) {
    return param.initial;
  }
  if ('choices' in param) {
    // A triplet may have been written as 0.333.
    const choice = param.choices.find(each => Math.abs(each.value - value) < 0.005);
    return choice?.value ?? param.initial;
  }
  return Math.min(param.max, Math.max(param.min, value));
}

/** Every parameter of `kind`, in range: the only way from stored values to the graph. */
export function cleanParams<Kind extends EffectKind>(
  kind: Kind,
  params: Readonly<Record<string, unknown>> = {},
): ParamsOf<Kind> {
  const entries = paramsOf(kind).map(([name, param]) => [name, cleanValue(param, params[name])]);
  return Object.fromEntries(entries);
}

export function defaultSlot(kind: EffectKind): EffectSlot {
  return {kind, enabled: false, params: cleanParams(kind), bpmSync: false};
}

export const DEFAULT_EFFECTS: EffectSlot[] = EFFECT_KINDS.map(defaultSlot);

function valueSchema(param: Param): v.GenericSchema<number> {
  return 'choices' in param
    ? v.picklist(param.choices.map(choice => choice.value))
    : numberBetween(param.min, param.max);
}

export const effectSlotSchema = v.variant(
  'kind',
  EFFECT_KINDS.map(kind =>
    v.object({
      kind: v.literal(kind),
      enabled: v.boolean(),
      params: v.object(
        Object.fromEntries(paramsOf(kind).map(([name, param]) => [name, valueSchema(param)])),
      ),
      bpmSync: v.boolean(),
    }),
  ),
);
