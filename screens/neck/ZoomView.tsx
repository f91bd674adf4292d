import type {ReactElement} from 'react';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

export function ZoomView({width, height, shown}: ViewProps): ReactElement {
  const {scale, strings, labelStyle, notes, span} = shown;
  return <Neck named frets={span} {...{width, height, scale, strings, labelStyle, notes}} />;
}
