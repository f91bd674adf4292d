import * as v from 'valibot';
import {EFFECT_KINDS, type EffectKind, type Param, type ParamsOf, paramsOf} from './effectTable';
import {numberBetween} from './fields';

/** Checking `kind` tells which parameters there are. Every one is present and in range. */
export type EffectSlot<Kind extends EffectKind = EffectKind> = {
  [Each in Kind]: {kind: Each; enabled: boolean; params: ParamsOf<Each>; bpmSync: boolean};
}[Kind];

/** What is left out stays as it was. */
export interface SlotChange {
  enabled?: boolean;
  params?: Readonly<Partial<Record<string, number>>>;
  bpmSync?: boolean;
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

/** Every parameter of `kind`, in range. */
export function cleanParams<Kind extends EffectKind>(
  kind: Kind,
  params: Readonly<Record<string, unknown>> = {},
): ParamsOf<Kind> {
  const entries = paramsOf(kind).map(([name, param]) => [name, cleanValue(param, params[name])]);
  return Object.fromEntries(entries);
}

export function defaultSlot<Kind extends EffectKind>(kind: Kind): EffectSlot<Kind> {
  return {kind, enabled: false, params: cleanParams(kind), bpmSync: false};
}

export function changedSlot<Kind extends EffectKind>(
  slot: EffectSlot<Kind>,
  {enabled = slot.enabled, params, bpmSync = slot.bpmSync}: SlotChange,
): EffectSlot<Kind> {
  const {kind} = slot;
  return {kind, enabled, params: cleanParams(kind, {...slot.params, ...params}), bpmSync};
}

/** For code that goes through the table by name. */
export function valuesOf(slot: EffectSlot): Readonly<Record<string, number>> {
  return slot.params;
}

export const DEFAULT_EFFECTS: EffectSlot[] = EFFECT_KINDS.map(defaultSlot);

function valueSchema(param: Param): v.GenericSchema<number | undefined, number> {
  const allowed =
    'choices' in param
      ? v.picklist(param.choices.map(choice => choice.value))
      : numberBetween(param.min, param.max);
  return v.optional(allowed, param.initial);
}

/** A parameter that is missing takes its default. One that is out of range is refused. */
export const effectSlotSchema = v.pipe(
  v.variant(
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
  ),
  v.transform((stored): EffectSlot => changedSlot(defaultSlot(stored.kind), stored)),
);
