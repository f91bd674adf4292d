import {createSelector} from '@reduxjs/toolkit';
import type {Size} from '../../controls/Measured';
import type {ScaleSelection} from '../../records/scaleSelection';
import type {State} from '../../slices/root';
import {selectShownScale} from '../../slices/selectors';
import {type FretSpan, type FrettedNote, spanOf} from '../../theory/neck';
import {patternNotes} from '../../theory/patterns';
import type {Scale} from '../../theory/scales';
import {useAppSelector} from '../hooks';

export interface ShownPattern extends Pick<ScaleSelection, 'pattern' | 'strings' | 'labelStyle'> {
  scale: Scale;
  notes: FrettedNote[];
  span: FretSpan;
}

export interface ViewProps extends Size {
  shown: ShownPattern;
}

const selectPattern = createSelector(
  [
    selectShownScale,
    (state: State) => state.scale.pattern,
    (state: State) => state.scale.strings,
    (state: State) => state.scale.labelStyle,
  ],
  (scale, pattern, strings, labelStyle): ShownPattern => {
    const notes = patternNotes(scale, pattern, strings);
    return {scale, pattern, strings, labelStyle, notes, span: spanOf(notes)};
  },
);

export function usePattern(): ShownPattern {
  return useAppSelector(selectPattern);
}
