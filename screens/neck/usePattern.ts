import {createSelector} from '@reduxjs/toolkit';
import type {Size} from '../../controls/Sized';
import type {ScaleSelection} from '../../records/scaleSelection';
import type {State} from '../../slices/root';
import {selectShownScale} from '../../slices/selectors';
import {type FretSpan, type FrettedNote, spanOf} from '../../theory/neck';
import {fitsOctaveUp, isOctaveUp, patternNotes} from '../../theory/patterns';
import type {Scale} from '../../theory/scales';
import {useAppSelector} from '../hooks';

/** What every neck on screen has in common. */
export interface NeckSettings extends Pick<ScaleSelection, 'strings' | 'labelStyle'> {
  scale: Scale;
  leftHanded: boolean;
}

export interface ShownPattern extends Pick<ScaleSelection, 'pattern' | 'octaveUpFrom'> {
  settings: NeckSettings;
  scale: Scale;
  notes: FrettedNote[];
  span: FretSpan;
  /** It is shown an octave up; it would fit there. */
  raised: boolean;
  canRaise: boolean;
}

export interface ViewProps extends Size {
  shown: ShownPattern;
}

export function patternOf(
  settings: NeckSettings,
  pattern: number,
  octaveUpFrom: number | null,
): ShownPattern {
  const {scale, strings} = settings;
  const notes = patternNotes(scale, pattern, strings, octaveUpFrom);
  return {
    settings,
    scale,
    pattern,
    octaveUpFrom,
    notes,
    span: spanOf(notes),
    raised: isOctaveUp(scale, pattern, octaveUpFrom),
    canRaise: fitsOctaveUp(scale, pattern),
  };
}

const selectSettings = createSelector(
  [
    selectShownScale,
    (state: State) => state.scale.strings,
    (state: State) => state.scale.labelStyle,
    (state: State) => state.preferences.leftHanded,
  ],
  (scale, strings, labelStyle, leftHanded) => ({scale, strings, labelStyle, leftHanded}),
);

export const selectPattern = createSelector(
  [
    selectSettings,
    (state: State) => state.scale.pattern,
    (state: State) => state.scale.octaveUpFrom,
  ],
  patternOf,
);

export function usePattern(): ShownPattern {
  return useAppSelector(selectPattern);
}
