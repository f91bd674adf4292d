import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {type FretSpan, fretsIn, stringsOf} from '../../theory/neck';
import {FretNumbers, StringNames} from './captions';
import {type Geometry, INLAYS, type NeckShape} from './geometry';

interface BoardProps extends NeckShape {
  geometry: Geometry;
  shaded?: FretSpan;
}

/** The wood, frets, strings and captions under the notes. */
export function Board({
  width,
  height,
  frets,
  strings,
  named,
  shaded,
  geometry,
}: BoardProps): ReactElement {
  const theme = useTheme();
  const {edge, x, y, boardHeight, noteSize} = geometry;
  const [left, right] = [edge(Math.max(1, frets.from)), edge(frets.to + 1)];
  const wires = fretsIn({from: Math.max(1, frets.from), to: frets.to + 1}).map(
    fret => `M${edge(fret)} 0V${boardHeight}`,
  );
  const inlays = fretsIn(frets)
    .filter(fret => INLAYS.includes(fret))
    .flatMap(fret =>
      (fret % 12 === 0 ? [1, strings - 1] : [2]).map(
        gap => `M${x(fret)} ${(gap * boardHeight) / strings}h0.01`,
      ),
    );
  const thickness = Math.max(0.7, noteSize / 30);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect x={left} width={right - left} height={boardHeight} fill={theme.wood} />
      {shaded && (
        <Rect
          x={edge(shaded.from)}
          width={edge(shaded.to + 1) - edge(shaded.from)}
          height={boardHeight}
          fill={theme.accent}
          opacity={0.28}
        />
      )}
      <Path
        d={inlays.join('')}
        stroke={theme.inlay}
        strokeWidth={Math.max(3, noteSize / 4)}
        strokeLinecap="round"
      />
      <Path d={wires.join('')} stroke={theme.fretWire} strokeWidth={1.5} />
      {frets.from <= 1 && (
        <Rect
          x={left - (frets.from === 0 ? 2 : 0)}
          width={4}
          height={boardHeight}
          fill={theme.ink}
        />
      )}
      {stringsOf(strings).map((string, i) => (
        <Path
          key={string}
          d={`M${edge(frets.from)} ${y(string)}H${right}`}
          stroke={theme.string}
          strokeWidth={thickness * (1 + 0.35 * (strings - 1 - i))}
        />
      ))}
      <FretNumbers {...frets} {...{width, height, strings, named}} />
      {named && <StringNames {...{width, height, strings}} />}
    </Svg>
  );
}
