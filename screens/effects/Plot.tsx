import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import type {Size} from '../../controls/Sized';
import {DRAWING_FONT} from '../../Primitives';
import type {EffectSlot} from '../../records/effectSlot';
import type {EffectKind} from '../../records/effectTable';

const CAPTIONS_HEIGHT = 16;

export interface PictureProps<Kind extends EffectKind = EffectKind> extends Size {
  slot: EffectSlot<Kind>;
  /** The tempo as heard, if the song has one. */
  bpm: number | null;
}

/** `at` runs from 0 on the left to 1 on the right. */
export interface Tick {
  at: number;
  label: string;
}

/** Where a level from 0 (the floor) to 1 (the top) is drawn. */
export function levelY(height: number, level: number): number {
  return 1 + (height - CAPTIONS_HEIGHT - 2) * (1 - Math.max(0, Math.min(1, level)));
}

/** A line through `levelAt(0…1)`; `filled` closes it along the floor. */
export function trace(
  {width, height}: Size,
  points: number,
  levelAt: (at: number) => number,
  filled = false,
): string {
  let path = filled ? `M0 ${levelY(height, 0)}L` : 'M';
  for (let i = 0; i <= points; i++) {
    path += `${Math.round((10 * width * i) / points) / 10} ${Math.round(10 * levelY(height, levelAt(i / points))) / 10} `;
  }
  return filled ? `${path}V${levelY(height, 0)}Z` : path;
}

/** A logarithmic axis of frequency. */
export function hertzAxis(
  lowHz: number,
  highHz: number,
): {hzAt(at: number): number; ticks: Tick[]} {
  const marks = {30: '30', 100: '100 Hz', 300: '300', 1000: '1 kHz', 3000: '3k', 10000: '10k'};
  return {
    hzAt: at => lowHz * (highHz / lowHz) ** at,
    ticks: Object.entries(marks)
      .map(([hz, label]) => ({at: Math.log(Number(hz) / lowHz) / Math.log(highHz / lowHz), label}))
      .filter(({at}) => at > 0 && at < 1),
  };
}

interface GridProps extends Size {
  ticks: readonly Tick[];
  /** The level of the one horizontal rule. */
  rule?: number;
}

const Grid = memo(function GridView({width, height, ticks, rule = 0}: GridProps): ReactElement {
  const theme = useTheme();
  const lines = ticks.map(({at}) => `M${at * width} 0V${levelY(height, 0)}`).join('');
  return (
    <Svg aria-hidden {...{width, height}} style={StyleSheet.absoluteFill}>
      <Path d={`${lines}M0 ${levelY(height, rule)}H${width}`} stroke={theme.rule} />
      {ticks.map(({at, label}) => (
        <Text
          key={at}
          x={at * width}
          y={height - 2}
          fill={theme.faintInk}
          fontFamily={DRAWING_FONT}
          fontSize={12}
          textAnchor="middle"
        >
          {label}
        </Text>
      ))}
    </Svg>
  );
});

export function Plot({children, ...grid}: GridProps & {children: ReactNode}): ReactElement {
  return (
    // Two drawings, so that the captions are not set again each time the curve moves.
    <View style={{width: grid.width, height: grid.height}}>
      <Grid {...grid} />
      <Svg aria-hidden width={grid.width} height={grid.height} style={StyleSheet.absoluteFill}>
        {children}
      </Svg>
    </View>
  );
}

export function Line({d, color}: {d: string; color?: string}): ReactElement {
  const {accent} = useTheme();
  return (
    <Path d={d} fill="none" stroke={color ?? accent} strokeWidth={2.5} strokeLinejoin="round" />
  );
}
