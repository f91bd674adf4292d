// The small print around a neck. Both go inside an Svg.
import {memo, type ReactElement, type ReactNode} from 'react';
import {G, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {DRAWING_FONT} from '../../Primitives';
import {type FretSpan, fretsIn, stringsOf} from '../../theory/neck';
import {geometryOf, INLAYS, type NeckShape} from './geometry';

type Shape = Omit<NeckShape, 'frets'>;

function Print({size, children}: {size: number; children: ReactNode}): ReactElement {
  return (
    <G fill={useTheme().faintInk} fontFamily={DRAWING_FONT} fontSize={size}>
      {children}
    </G>
  );
}

export const StringNames = memo(function StringNamesView(shape: Shape): ReactElement {
  const {captionSize, y} = geometryOf({...shape, frets: {from: 0, to: 0}});
  return (
    <Print size={captionSize}>
      {stringsOf(shape.strings).map(string => (
        <Text key={string} x={1} y={y(string) + captionSize * 0.35}>
          {string}
        </Text>
      ))}
    </Print>
  );
});

export const FretNumbers = memo(function FretNumbersView({
  from,
  to,
  ...shape
}: Shape & FretSpan): ReactElement {
  const {captionSize, fretWidth, x} = geometryOf({...shape, frets: {from, to}});
  return (
    <Print size={captionSize}>
      {fretsIn({from, to})
        .filter(fret => fretWidth >= 24 || INLAYS.includes(fret))
        .map((fret, column) => (
          <Text key={column} x={x(fret)} y={shape.height - 2} textAnchor="middle">
            {fret}
          </Text>
        ))}
    </Print>
  );
});
