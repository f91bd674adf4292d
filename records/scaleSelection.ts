import * as v from 'valibot';
import {PATTERNS} from '../theory/patterns';
import {SCALE_TYPES} from '../theory/scales';
import {pitchClassSchema, wholeNumber} from './fields';

export const VIEW_MODES = ['single', 'summary', 'zoom', 'fretboard'] as const;

export const scaleSelectionSchema = v.object({
  type: v.picklist(SCALE_TYPES),
  keyRoot: pitchClassSchema,
  pattern: wholeNumber(1, PATTERNS.length),
  /** The first of the patterns that are shown twelve frets higher. */
  octaveUpFrom: v.optional(v.nullable(wholeNumber(1, PATTERNS.length)), null),
  strings: v.picklist([4, 5]),
  viewMode: v.picklist(VIEW_MODES),
  fretFilter: v.picklist(['root', 'chord', 'all']),
  labelStyle: v.picklist(['name', 'degree']),
  hiddenNotes: v.array(v.pipe(v.string(), v.regex(/^[BEADG]:(1?\d|2[0-4])$/))),
});

export type ScaleSelection = v.InferOutput<typeof scaleSelectionSchema>;

export const DEFAULT_SCALE_SELECTION: ScaleSelection = {
  type: 'major',
  keyRoot: 0,
  pattern: 1,
  octaveUpFrom: null,
  strings: 4,
  viewMode: 'single',
  fretFilter: 'all',
  labelStyle: 'name',
  hiddenNotes: [],
};
