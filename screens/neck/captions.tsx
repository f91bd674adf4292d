// The print around a neck. Both go inside an Svg.
import {memo, type ReactElement, type ReactNode} from 'react';
import {G, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {DRAWING_FONT, TYPE} from '../../Primitives';
import {fretsIn, stringsOf} from '../../theory/neck';
import {type Geometry, INLAYS} from './geometry';

function Print({size, children}: {size: number; children: ReactNode}): ReactElement {
  return (
    <G fill={useTheme().ink} fontFamily={DRAWING_FONT} fontSize={size} textAnchor="middle">
      {children}
    </G>
  );
}

export function StringNames({geometry, x}: {geometry: Geometry; x: number}): ReactElement {
  const size = Math.min(TYPE.heading, geometry.numberSize);
  return (
    <Print size={size}>
      {stringsOf(geometry.strings).map(string => (
        <Text key={string} x={x} y={geometry.y(string) + size * 0.35}>
          {string}
        </Text>
      ))}
    </Print>
  );
}

export const FretNumbers = memo(function FretNumbersView({
  geometry,
}: {
  geometry: Geometry;
}): ReactElement {
  const {numberSize, fretWidth, from, to, height, x} = geometry;
  const crowded = to - from > 12 && fretWidth < 40;
  return (
    <Print size={numberSize}>
      {fretsIn(geometry)
        .filter(fret => !crowded || INLAYS.includes(fret))
        .map((fret, column) => (
          <Text key={column} x={x(fret)} y={height - numberSize * 0.15}>
            {fret}
          </Text>
        ))}
    </Print>
  );
});
