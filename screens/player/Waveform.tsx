import {memo, type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {waveformBars} from '../../analysis/waveform';
import type {Size} from '../../controls/Measured';
import {seek} from '../../flows/transport';
import {timeLabel} from '../../labels/time';
import {Detail} from '../../Primitives';
import {rangeOf} from '../../records/abLoop';
import {selectAbLoop, selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector, useReadouts} from '../hooks';
import {MarkerHandle} from './MarkerHandle';
import {MARGIN, type Timeline, timelineOf} from './timeline';
import {usePlayhead} from './usePlayhead';

const BAR_PITCH = 4;
const TIMES_HEIGHT = 20;

const Bars = memo(function BarsView({
  path,
  color,
  ...size
}: Size & {path: string; color: string}): ReactElement {
  return (
    <Svg aria-hidden {...size}>
      <Path d={path} stroke={color} strokeWidth={2} />
    </Svg>
  );
});

/** What has been played, the playhead and its time: the only parts that move. */
function Progress({
  path,
  timeline,
  height,
}: {
  path: string;
  timeline: Timeline;
  height: number;
}): ReactElement {
  const theme = useTheme();
  const ms = usePlayhead(40);
  const x = timeline.xOf(timeline.msAt(timeline.xOf(ms)));
  return (
    <>
      <View style={[styles.played, {borderColor: theme.ink, height, width: x + 1}]}>
        <Bars path={path} color={theme.accent} width={timeline.width} height={height} />
      </View>
      <Detail
        testID="playhead"
        allowFontScaling={false}
        style={[styles.time, {left: MARGIN, top: height}]}
      >
        {timeLabel(ms, 1)}
      </Detail>
    </>
  );
}

export function Waveform({
  width,
  height: fullHeight,
  zoomed,
}: Size & {zoomed: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const readouts = useReadouts();
  const loop = useAppSelector(selectAbLoop);
  const durationMs = useAppSelector(state => selectSong(state)?.durationMs ?? 0);
  const height = fullHeight - TIMES_HEIGHT;
  const range = loop && rangeOf(loop);
  const timeline = timelineOf(width, durationMs, zoomed ? range : null);
  const {fromMs, toMs} = timeline;
  const songId = loop?.songId;

  const path = useMemo(() => {
    const samples = songId ? readouts.samples() : null;
    const framesPerMs = (samples?.sampleRate ?? 0) / 1000;
    const count = Math.floor((width - 2 * MARGIN) / BAR_PITCH);
    return waveformBars(samples?.channels ?? [], fromMs * framesPerMs, toMs * framesPerMs, count)
      .map((level, i) => {
        const length = Math.max(2, level * height * 0.8);
        return `M${MARGIN + (i + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
      })
      .join('');
  }, [readouts, songId, fromMs, toMs, width, height]);

  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: ({x}) => dispatch(seek(timeline.msAt(x))),
  });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} testID="waveform" style={{height}}>
        {range && (
          <View
            style={[
              styles.range,
              {
                backgroundColor: theme.attention,
                left: timeline.xOf(range.aMs),
                opacity: loop.enabled ? 0.22 : 0.08,
              },
              {width: timeline.xOf(range.bMs) - timeline.xOf(range.aMs)},
            ]}
          />
        )}
        <Bars path={path} color={theme.track} width={width} height={height} />
        <Progress {...{path, timeline, height}} />
        <Detail allowFontScaling={false} style={[styles.time, {right: MARGIN, top: height}]}>
          {timeLabel(durationMs, 1)}
        </Detail>
        {loop?.aMs !== undefined && <MarkerHandle marker="A" ms={loop.aMs} timeline={timeline} />}
        {loop?.bMs !== undefined && <MarkerHandle marker="B" ms={loop.bMs} timeline={timeline} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  range: {height: '100%', position: 'absolute'},
  played: {borderRightWidth: 2, overflow: 'hidden', position: 'absolute'},
  time: {fontVariant: ['tabular-nums'], position: 'absolute'},
});
