import type {ReactElement} from 'react';
import {chordIn} from '../../theory/chords';
import {placesOf, widened} from '../../theory/neck';
import {PATTERN_FRETS} from '../../theory/patterns';
import {selectChart} from '../chords/selectChart';
import {useAppSelector} from '../hooks';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

export function ZoomView({width, height, shown}: ViewProps): ReactElement {
  const {settings, notes, span} = shown;
  const chart = useAppSelector(selectChart);
  // Four frets of four strings hold only eleven pitches, and the twelfth may need its ring.
  const lacksRoot = chart?.passages.some(
    ({chord}) => placesOf(chordIn(chart.key, chord).root, settings.strings, span).length === 0,
  );
  const frets = lacksRoot ? widened(span, PATTERN_FRETS) : span;
  return <Neck named {...frets} {...{width, height, settings, notes}} />;
}
