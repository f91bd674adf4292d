import * as v from 'valibot';
import {wholeNumber} from './fields';
import {SLOTS} from './playlist';

/** The playlist that is being played through. */
export const queueSchema = v.object({
  slot: wholeNumber(1, SLOTS.length),
  /** Where the loaded song stands in it or, once that has been taken out, the song that followed. */
  index: wholeNumber(0, Number.MAX_SAFE_INTEGER),
});

export type Queue = v.InferOutput<typeof queueSchema>;

/** Where the song at `index` stands after an edit or, if it is gone, the first left that followed it. */
export function indexAfterEdit(
  before: readonly string[],
  after: readonly string[],
  index: number,
): number {
  const left = new Set(after);
  const heir = before.slice(index).find(id => left.has(id));
  if (heir !== undefined) {
    return after.indexOf(heir);
  }
  // Songs that are added to the end are still to come.
  return before.filter(id => left.has(id)).length;
}
