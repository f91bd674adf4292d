import type {ReactElement} from 'react';
import type {Size} from '../../controls/Measured';
import {Neck} from './Neck';
import {usePattern} from './usePattern';

export function ZoomView({width, height}: Size): ReactElement {
  const {scale, strings, labelStyle, notes, span} = usePattern();
  return <Neck named frets={span} {...{width, height, scale, strings, labelStyle, notes}} />;
}
