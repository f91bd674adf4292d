import * as v from 'valibot';
import {EFFECT_PRESETS, withPreset} from '../../records/effectPresets';
import {delayTimeMs} from '../../audio/effects/sync';
import {DEFAULT_EFFECTS, defaultSlot, effectSlotSchema} from '../../records/effectSlot';
import {paramsOf} from '../../records/effectTable';

test.each(DEFAULT_EFFECTS)(
  'a stored $kind that lacks a parameter takes its default and keeps the rest',
  ({kind}) => {
    const highest = Object.fromEntries(
      paramsOf(kind).map(([name, param]) => [
        name,
        'choices' in param ? param.choices.at(-1).value : param.max,
      ]),
    );
    for (const [name, {initial}] of paramsOf(kind)) {
      const params = {...highest};
      delete params[name];
      const stored = {kind, enabled: true, bpmSync: true, params};
      expect(v.parse(effectSlotSchema, stored)).toEqual({
        ...stored,
        params: {...highest, [name]: initial},
      });
    }
  },
);

test('with no tempo, each delay preset has a time of its own', () => {
  const slots = EFFECT_PRESETS.delay.map(preset => withPreset(defaultSlot('delay'), preset));
  expect(new Set(slots.map(slot => delayTimeMs(slot.params, null))).size).toBe(slots.length);
});
