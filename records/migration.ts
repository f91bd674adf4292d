import {wholeNumber} from './fields';
import {fromVersion1} from './fromVersion1';
import type {Fields, Step} from './migrationStep';

/** The first leads from version 1 to 2, the next from 2 to 3. */
const STEPS: Step[] = [fromVersion1];

/** Of app data and of backups alike. */
export const FORMAT_VERSION = STEPS.length + 1;

export const versionSchema = wholeNumber(1, FORMAT_VERSION);

function afterStep(records: Fields, step: Step): Fields {
  const changed = Object.entries(step).flatMap(([name, change]) => {
    // What is no record at all is left for its schema to refuse.
    const apply = (value: unknown): unknown =>
      Array.isArray(value)
        ? value.map(apply)
        : typeof value === 'object' && value !== null
          ? change({...value}, records)
          : value;
    return name in records ? [[name, apply(records[name])]] : [];
  });
  return {...records, ...Object.fromEntries(changed)};
}

/**
 * Brings records that were saved together from `version` to today's, unchecked. They go by their
 * names in `Saved`, with a list for each collection, and any of them may be missing.
 */
export function migrated(records: Fields, version: number): Fields {
  return STEPS.slice(version - 1).reduce(afterStep, records);
}
