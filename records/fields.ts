import * as v from 'valibot';

export function numberBetween(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(numberBetween(min, max), v.integer());
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const dateTimeSchema = v.pipe(v.string(), v.isoTimestamp());
export const pitchClassSchema = wholeNumber(0, 11);
