import {memo, type ReactElement, useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Svg, {Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {waveformBars} from '../../analysis/waveform';
import type {Size} from '../../controls/Sized';
import {seek} from '../../flows/transport';
import {rangeOf} from '../../records/abLoop';
import {selectAbLoop, selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector, useReadouts} from '../hooks';
import {BeatLines} from './BeatLines';
import {useMarkerDrag, useShownMarkers} from './MarkerDrag';
import {MarkerHandle} from './MarkerHandle';
import {
  aroundPlayhead,
  aroundRange,
  isLeaving,
  MARGIN,
  type Timeline,
  timelineOf,
} from './timeline';
import {usePlayhead} from './usePlayhead';
import {TIMES_HEIGHT, WaveformTimes} from './WaveformTimes';

const BAR_PITCH = 4;

const Shade = styled.View<{$looping: boolean}>`
  background-color: ${({theme}) => theme.attention};
  height: 100%;
  opacity: ${({$looping}) => ($looping ? 0.22 : 0.08)};
  position: absolute;
`;

const Played = styled.View`
  border-color: ${({theme}) => theme.ink};
  border-right-width: 2px;
  height: 100%;
  overflow: hidden;
  position: absolute;
`;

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

function RangeShade({timeline: {xOf}}: {timeline: Timeline}): ReactElement | null {
  const loop = useShownMarkers();
  const range = loop && rangeOf(loop);
  return (
    range && (
      <Shade
        testID="range"
        $looping={loop.enabled}
        style={{left: xOf(range.aMs), width: xOf(range.bMs) - xOf(range.aMs)}}
      />
    )
  );
}

function Progress({
  timeline,
  children,
}: {
  timeline: Timeline;
  children: ReactElement;
}): ReactElement {
  const ms = Math.max(timeline.fromMs, Math.min(timeline.toMs, usePlayhead(40)));
  return <Played style={{width: timeline.xOf(ms) + 1}}>{children}</Played>;
}

interface PagerProps {
  page: Timeline;
  durationMs: number;
  onTurn(ms: number): void;
}

/** Turns the page with the playhead, but not under a finger that holds a marker. */
function Pager({page, durationMs, onTurn}: PagerProps): null {
  const ms = usePlayhead(100);
  const [drag] = useMarkerDrag();
  useEffect(() => {
    if (!drag && isLeaving(page, ms, durationMs)) {
      onTurn(ms);
    }
  });
  return null;
}

/** The whole song or, `zoomed`, its range, or without one the seconds around the playhead. */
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
  const [pageMs, setPageMs] = useState(() => readouts.positionMs());
  const height = fullHeight - TIMES_HEIGHT;
  const range = loop && rangeOf(loop);
  const close = range ? aroundRange(range, durationMs) : aroundPlayhead(pageMs, durationMs);
  const timeline = timelineOf(width, zoomed ? close : {fromMs: 0, toMs: durationMs});
  const {fromMs, toMs} = timeline;
  // The deck may set a long song's samples aside while it opens another, and bring them back.
  const contents = useAppSelector(
    ({transport}) => transport.songId && `${transport.songId} ${transport.loadingId}`,
  );

  const path = useMemo(() => {
    const samples = contents ? readouts.samples() : null;
    const framesPerMs = (samples?.sampleRate ?? 0) / 1000;
    const count = Math.floor((width - 2 * MARGIN) / BAR_PITCH);
    const pitch = (width - 2 * MARGIN) / count;
    return waveformBars(samples?.channels ?? [], fromMs * framesPerMs, toMs * framesPerMs, count)
      .map((level, i) => {
        const length = Math.max(2, level * height * 0.8);
        return `M${MARGIN + (i + 0.5) * pitch} ${(height - length) / 2}v${length}`;
      })
      .join('');
  }, [readouts, contents, fromMs, toMs, width, height]);

  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: ({x}) => dispatch(seek(timeline.msAt(x))),
  });
  return (
    <>
      <View>
        <GestureDetector gesture={tap} touchAction="pan-y">
          <View collapsable={false} testID="waveform">
            <RangeShade timeline={timeline} />
            {zoomed && <BeatLines {...{timeline, height}} />}
            <Bars color={theme.track} {...{path, width, height}} />
            <Progress timeline={timeline}>
              <Bars color={theme.accent} {...{path, width, height}} />
            </Progress>
          </View>
        </GestureDetector>
        <MarkerHandle marker="A" timeline={timeline} />
        <MarkerHandle marker="B" timeline={timeline} />
      </View>
      <WaveformTimes {...{fromMs, toMs, zoomed}} />
      {zoomed && !range && <Pager page={timeline} durationMs={durationMs} onTurn={setPageMs} />}
    </>
  );
}
