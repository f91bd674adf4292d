import type {ReactElement} from 'react';
import {notesIn, positionId, widened} from '../../theory/neck';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

/** The current pattern among its neighbouring frets, with the rest of the scale as rings. */
export function PatternNeck({width, height, shown}: ViewProps): ReactElement {
  const {scale, strings, labelStyle, notes, span} = shown;
  const frets = widened(span, Math.max(7, Math.min(10, Math.floor(width / 48))));
  const own = notes.map(positionId);
  const rings = notesIn(scale, strings, frets).filter(note => !own.includes(positionId(note)));
  return <Neck named {...{width, height, scale, strings, labelStyle, notes, rings, frets}} />;
}
