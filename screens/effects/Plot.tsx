import {memo, type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Size} from '../../controls/Sized';
import type {Palette} from '../../Palette';
import {DRAWING_FONT} from '../../Primitives';
import type {EffectSlot} from '../../records/effectSlot';
import type {EffectKind} from '../../records/effectTable';
import type {Area, Scale} from './scales';

const LETTERING = 12;
const ROW = 17;
const SCALE_WIDTH = 38;

export interface PictureProps<Kind extends EffectKind = EffectKind> extends Size {
  slot: EffectSlot<Kind>;
  /** On, and not bypassed. */
  heard: boolean;
}

/** Names a picture's lines by their colours. */
export type Legend = readonly {name: string; color: keyof Palette}[];

interface GridProps extends Size {
  area: Area;
  legend?: Legend;
}

const Grid = memo(function GridView({width, height, area, legend}: GridProps): ReactElement {
  const theme = useTheme();
  const [left, top] = [width - area.width, height - ROW - area.height];
  const columns = area.across.ticks.map(({at, label}) => ({label, x: left + at * area.width}));
  const rows = area.up.ticks.map(({at, label}) => ({label, y: top + (1 - at) * area.height}));
  const lines = [
    ...columns.map(({x}) => `M${x} ${top}v${area.height}`),
    ...rows.map(({y}) => `M${left} ${y}H${width}`),
    `M${left} ${top}v${area.height}H${width}`,
  ];
  return (
    <Svg aria-hidden {...{width, height}} style={StyleSheet.absoluteFill}>
      <Path d={lines.join('')} fill="none" stroke={theme.rule} />
      <G fill={theme.faintInk} fontFamily={DRAWING_FONT} fontSize={LETTERING}>
        {columns.map(({x, label}) => (
          <Text key={x} x={x} y={height - 3} textAnchor="middle">
            {label}
          </Text>
        ))}
        {rows.map(({y, label}) => (
          <Text key={y} x={left - 4} y={Math.max(LETTERING, y + 4)} textAnchor="end">
            {label}
          </Text>
        ))}
        {legend?.map(({name, color}, index) => {
          const x = left + index * Math.min(90, area.width / legend.length);
          return (
            <G key={name}>
              <Path d={`M${x} 7h10`} stroke={theme[color]} strokeWidth={4} />
              <Text x={x + 13} y={11}>
                {name}
              </Text>
            </G>
          );
        })}
      </G>
    </Svg>
  );
});

interface PlotProps extends Size {
  across: Scale;
  up: Scale;
  heard: boolean;
  legend?: Legend;
  /** Figures that have no shape, in place of a legend or after it. */
  note?: string;
  children(area: Area): ReactNode;
  /** Views below and above the drawing. */
  renderUnder?(area: Area): ReactNode;
  renderOver?(area: Area): ReactNode;
}

/** Draws between two scales. The drawing is pale while the effect is not heard. */
export function Plot(props: PlotProps): ReactElement {
  const {width, height, across, up, legend, note} = props;
  const {faintInk} = useTheme();
  const left = up.ticks.length > 0 ? SCALE_WIDTH : 0;
  const top = legend || note !== undefined ? ROW : 0;
  const area = useMemo(
    () => ({width: width - left, height: height - top - ROW, across, up}),
    [width, height, left, top, across, up],
  );
  return (
    // Several drawings, so that the lettering is not set again each time a curve moves.
    <View style={{width, height}}>
      <Grid {...{width, height, area, legend}} />
      {note !== undefined && <Note color={faintInk} text={note} width={width} />}
      <View style={[styles.area, {left, top, width: area.width, height: area.height}]}>
        {props.renderUnder?.(area)}
        <Layer area={area} opacity={props.heard ? 1 : 0.55}>
          {props.children(area)}
        </Layer>
        {props.renderOver?.(area)}
      </View>
    </View>
  );
}

const Note = memo(function NoteView({
  text,
  color,
  width,
}: {
  text: string;
  color: string;
  width: number;
}): ReactElement {
  return (
    <Svg aria-hidden width={width} height={ROW} style={StyleSheet.absoluteFill}>
      <Text
        x={width}
        y={11}
        fill={color}
        fontFamily={DRAWING_FONT}
        fontSize={LETTERING}
        textAnchor="end"
      >
        {text}
      </Text>
    </Svg>
  );
});

interface LayerProps {
  area: Area;
  opacity: number;
  children: ReactNode;
}

export function Layer({area: {width, height}, opacity, children}: LayerProps): ReactElement {
  return (
    <Svg aria-hidden {...{width, height}} style={[StyleSheet.absoluteFill, {opacity}]}>
      {children}
    </Svg>
  );
}

interface LineProps {
  d: string;
  color?: keyof Palette;
  width?: number;
}

export function Line({d, color = 'accent', width = 2.5}: LineProps): ReactElement {
  const theme = useTheme();
  return (
    <Path d={d} fill="none" stroke={theme[color]} strokeWidth={width} strokeLinejoin="round" />
  );
}

export function Fill({d, color = 'accent'}: Omit<LineProps, 'width'>): ReactElement {
  return <Path d={d} fill={useTheme()[color]} fillOpacity={0.35} />;
}

const styles = StyleSheet.create({area: {position: 'absolute'}});
