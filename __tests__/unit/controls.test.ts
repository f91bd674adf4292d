import fc from 'fast-check';
import {fractionOf, stepped, valueAt} from '../../controls/sliderScale';
import {timeLabel} from '../../labels/time';
import {cleanParams} from '../../records/effectSlot';
import {EFFECT_KINDS, paramsOf} from '../../records/effectTable';

const RANGES = EFFECT_KINDS.flatMap(kind =>
  paramsOf(kind)
    .filter(([, param]) => !('choices' in param))
    .map(([name, param]) => [`${kind} ${name}`, param]),
);

test.each(RANGES)('the %s slider reaches both ends by steps, and holds its default', (_, range) => {
  let [value, moves] = [range.min, 0];
  for (; value < range.max && moves < 200; moves++) {
    value = stepped(range, value, 1);
  }
  expect(value).toBe(range.max);
  expect(valueAt(range, 0)).toBe(range.min);
  expect(valueAt(range, fractionOf(range, range.initial))).toBe(range.initial);
});

test('whatever is stored, cleaned parameters are all there and in range', () => {
  for (const kind of EFFECT_KINDS) {
    const junk = fc.record(
      Object.fromEntries(
        paramsOf(kind).map(([name]) => [name, fc.oneof(fc.double(), fc.anything())]),
      ),
      {requiredKeys: []},
    );
    fc.assert(
      fc.property(junk, params =>
        paramsOf(kind).every(([name, param]) => {
          const value = cleanParams(kind, params)[name];
          return 'choices' in param
            ? param.choices.some(choice => choice.value === value)
            : value >= param.min && value <= param.max;
        }),
      ),
      {seed: 3},
    );
  }
});

test('times never round up to 60 seconds', () => {
  expect([timeLabel(59999), timeLabel(59999, 1), timeLabel(60000, 2), timeLabel(7700, 2)]).toEqual([
    '0:59',
    '0:59.9',
    '1:00.00',
    '0:07.70',
  ]);
});
