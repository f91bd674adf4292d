import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {BEATS_PER_BAR, beatsBetween} from '../../records/beats';
import {selectBeats, selectBeatStatus} from '../../slices/selectors';
import {useAppSelector} from '../hooks';
import type {Timeline} from './timeline';

/** Lines any closer would be a grey wash. */
const CLOSEST = 8;

/** A line on each beat, and a stronger one on each bar where bars are known. */
export function BeatLines({timeline, height}: {timeline: Timeline; height: number}): ReactElement {
  const {ink} = useTheme();
  const beats = useAppSelector(selectBeats);
  const hasBars = useAppSelector(selectBeatStatus) === 'bars';
  const shown = beats ? beatsBetween(beats, timeline.fromMs, timeline.toMs) : [];
  const bars = hasBars ? shown.filter(({beat}) => beat % BEATS_PER_BAR === 0) : [];
  const path = (lines: typeof shown, testID: string, opacity: number): ReactElement | false =>
    lines.length > 0 &&
    lines.length * CLOSEST < timeline.width && (
      <Path
        {...{testID, opacity}}
        d={lines.map(({ms}) => `M${timeline.xOf(ms)} 0v${height}`).join('')}
        stroke={ink}
      />
    );
  return (
    <Svg aria-hidden width={timeline.width} height={height} style={StyleSheet.absoluteFill}>
      {path(shown, 'beat-lines', 0.4)}
      {path(bars, 'bar-lines', 0.9)}
    </Svg>
  );
}
