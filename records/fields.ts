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

/** Refuses a list in which two items have the same key, and names the key. */
export function noRepeats<Item>(
  noun: string,
  keyOf: (item: Item) => unknown,
): v.RawCheckAction<Item[]> {
  return v.rawCheck(({dataset, addIssue}) => {
    const seen = new Set();
    for (const key of dataset.typed ? dataset.value.map(keyOf) : []) {
      if (seen.has(key)) {
        return addIssue({message: `The ${noun} ${key} is repeated`});
      }
      seen.add(key);
    }
  });
}
