import {memo, type ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {fretsIn, stringsOf} from '../../theory/neck';
import {FretNumbers, StringNames} from './captions';
import {type Geometry, INLAYS, NAMES_WIDTH} from './geometry';

/** The wood, frets, strings and captions under the notes. */
export const Board = memo(function BoardView({geometry}: {geometry: Geometry}): ReactElement {
  const theme = useTheme();
  const {width, height, from, to, strings, edge, x, y, boardHeight, noteSize} = geometry;
  const wood = geometry.across({from: Math.max(1, from), to});
  const wire = (fret: number): string => `M${edge(fret)} 0V${boardHeight}`;
  const wires = fretsIn({from: Math.max(1, from), to: to + 1}).map(wire);
  const inlays = fretsIn(geometry)
    .filter(fret => INLAYS.includes(fret))
    .flatMap(fret =>
      (fret % 12 === 0 ? [1, strings - 1] : [2]).map(
        gap => `M${x(fret)} ${(gap * boardHeight) / strings}h0.01`,
      ),
    );
  const thickness = Math.max(0.7, noteSize / 30);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect x={wood.left} width={wood.width} height={boardHeight} fill={theme.wood} />
      <Path
        d={inlays.join('')}
        stroke={theme.inlay}
        strokeWidth={Math.max(3, noteSize / 4)}
        strokeLinecap="round"
      />
      <Path d={wires.join('')} stroke={theme.fretWire} strokeWidth={1.5} />
      {from <= 1 && <Path d={wire(1)} stroke={theme.ink} strokeWidth={4} />}
      {stringsOf(strings).map((string, i) => (
        <Path
          key={string}
          d={`M${edge(from)} ${y(string)}H${edge(to + 1)}`}
          stroke={theme.string}
          strokeWidth={thickness * (1 + 0.35 * (strings - 1 - i))}
        />
      ))}
      <FretNumbers geometry={geometry} />
      {geometry.named && (
        <StringNames
          geometry={geometry}
          x={geometry.leftHanded ? width - NAMES_WIDTH / 2 : NAMES_WIDTH / 2}
        />
      )}
    </Svg>
  );
});
