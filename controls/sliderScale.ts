export interface SliderRange {
  min: number;
  max: number;
  step: number | 'log';
}

/** How far the thumb's centre stays from the ends. */
export const TRACK_INSET = 10;

const LOG_STEPS = 200;
// A screen reader's swipe or an arrow key should cross a range in a few dozen moves.
const LOG_STRIDE = 5;

export function stepsOf({min, max, step}: SliderRange): number {
  return step === 'log' ? LOG_STEPS : Math.round((max - min) / step);
}

export function fractionOf({min, max, step}: SliderRange, value: number): number {
  return step === 'log' ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

/** Rounded to what a label can show. */
export function valueAt(range: SliderRange, fraction: number): number {
  const {min, max, step} = range;
  const within = Math.min(1, Math.max(0, fraction));
  return step === 'log'
    ? Number((min * (max / min) ** within).toPrecision(3))
    : Number((min + Math.round(within * stepsOf(range)) * step).toFixed(3));
}

export function stepped(range: SliderRange, value: number, direction: 1 | -1): number {
  const stride = range.step === 'log' ? LOG_STRIDE : 1;
  return valueAt(range, fractionOf(range, value) + (direction * stride) / stepsOf(range));
}
