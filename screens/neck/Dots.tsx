import type {ReactElement} from 'react';
import {Path, type PathProps} from 'react-native-svg';
import type {Position} from '../../theory/neck';
import type {Geometry} from './geometry';

interface DotsProps extends PathProps {
  geometry: Geometry;
  places: readonly Position[];
  size: number;
  square?: boolean;
}

/** Marks with no name. One path inside an Svg costs far less than a view for each. */
export function Dots({geometry, places, size, square, ...paint}: DotsProps): ReactElement {
  const r = size / 2;
  const outline = square
    ? `v${-r}h${size}v${size}h${-size}z`
    : `a${r} ${r} 0 0 0 ${size} 0a${r} ${r} 0 0 0 ${-size} 0z`;
  const d = places.map(
    ({fret, string}) => `M${geometry.x(fret) - r} ${geometry.y(string)}${outline}`,
  );
  return <Path d={d.join('')} {...paint} />;
}
