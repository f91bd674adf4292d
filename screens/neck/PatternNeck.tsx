import type {ReactElement} from 'react';
import {notesIn, positionId, widened} from '../../theory/neck';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

interface PatternNeckProps extends ViewProps {
  /** Shows more of the neck with the pattern's frets shaded, in place of a map above it. */
  ownMap?: boolean;
}

/** The current pattern among its neighbouring frets, with the rest of the scale faint. */
export function PatternNeck({width, height, shown, ownMap}: PatternNeckProps): ReactElement {
  const {settings, scale, notes, span} = shown;
  const frets = widened(span, Math.max(7, Math.min(ownMap ? 13 : 10, Math.floor(width / 48))));
  const own = notes.map(positionId);
  const faint = notesIn(scale, settings.strings, frets).filter(
    note => !own.includes(positionId(note)),
  );
  return (
    <Neck
      named
      {...frets}
      {...{width, height, settings, notes, faint}}
      shaded={ownMap ? span : undefined}
    />
  );
}
