import {memo, type ReactElement, type ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {type FretSpan, fretsIn, stringsOf} from '../../theory/neck';
import {FretNumbers, StringNames} from './captions';
import {type Geometry, geometryOf, INLAYS, NAMES_WIDTH, type NeckShape} from './geometry';

const Wood = memo(function WoodView(shape: NeckShape): ReactElement {
  const theme = useTheme();
  const geometry = geometryOf(shape);
  const {width, from, to, strings, edge, y, boardHeight, noteSize} = geometry;
  const wood = geometry.across({from: Math.max(1, from), to});
  const wire = (fret: number): string => `M${edge(fret)} 0V${boardHeight}`;
  const wires = fretsIn({from: Math.max(1, from), to: to + 1}).map(wire);
  const thickness = Math.max(0.7, noteSize / 30);
  return (
    <>
      <Rect {...wood} height={boardHeight} fill={theme.wood} />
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
      {shape.named && (
        <StringNames
          geometry={geometry}
          x={shape.leftHanded ? width - NAMES_WIDTH / 2 : NAMES_WIDTH / 2}
        />
      )}
    </>
  );
});

const Inlays = memo(function InlaysView({geometry}: {geometry: Geometry}): ReactElement {
  const {strings, x, boardHeight, noteSize} = geometry;
  const dots = fretsIn(geometry)
    .filter(fret => INLAYS.includes(fret))
    .flatMap(fret =>
      (fret % 12 === 0 ? [1, strings - 1] : [2]).map(
        gap => `M${x(fret)} ${(gap * boardHeight) / strings}h0.01`,
      ),
    );
  return (
    <Path
      d={dots.join('')}
      stroke={useTheme().inlay}
      strokeWidth={Math.max(3, noteSize / 4)}
      strokeLinecap="round"
    />
  );
});

interface BoardProps {
  geometry: Geometry;
  shaded?: FretSpan;
  /** Drawn on top, inside the Svg. */
  children?: ReactNode;
}

/** The wood, frets, strings and captions under the notes. */
export function Board({geometry, shaded, children}: BoardProps): ReactElement {
  const {accent} = useTheme();
  const {width, height, from, to, strings, leftHanded, named, boardHeight} = geometry;
  // Away from the nut any frets look alike, so a move along the neck leaves the wood as it is.
  const moved = Math.max(0, from - 2);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Wood {...{width, height, strings, leftHanded, named}} from={from - moved} to={to - moved} />
      <Inlays geometry={geometry} />
      <FretNumbers geometry={geometry} />
      {shaded && (
        <Rect {...geometry.across(shaded)} height={boardHeight} fill={accent} fillOpacity={0.28} />
      )}
      {children}
    </Svg>
  );
}
