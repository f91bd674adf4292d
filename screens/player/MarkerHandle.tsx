import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {adjustable} from '../../controls/assistive';
import {moveMarker, nudgeMarker} from '../../flows/markers';
import {timeLabel} from '../../labels/time';
import {Detail, TARGET} from '../../Primitives';
import {type Marker, markerMs} from '../../records/abLoop';
import {selectAbLoop} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {useMarkerDrag, useShownMarkers} from './MarkerDrag';
import type {Timeline} from './timeline';

const FLAG = 24;
/** How far a target reaches into the range. The rest lies outside, so close markers can both be held. */
const REACH = 8;

const Line = styled.View`
  background-color: ${({theme}) => theme.attention};
  height: 100%;
  pointer-events: none;
  position: absolute;
  width: 2px;
`;

const Flag = styled(Detail).attrs({allowFontScaling: false, selectable: false})`
  background-color: ${({theme}) => theme.attention};
  border-radius: 4px;
  color: ${({theme}) => theme.onAccent};
  font-weight: 700;
  line-height: ${FLAG}px;
  overflow: hidden;
  position: absolute;
  text-align: center;
  width: ${FLAG}px;
`;

/** Lies over the waveform and takes its taps, but for the lowest part, where a tap still seeks. */
export function MarkerHandle({
  marker,
  timeline,
}: {
  marker: Marker;
  timeline: Timeline;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const [, setDrag] = useMarkerDrag();
  const [stored, shown] = [useAppSelector(selectAbLoop), useShownMarkers()];
  const [storedMs, ms] = [stored, shown].map(loop => (loop ? markerMs(loop, marker) : undefined));
  const dragged = (by: number): number => timeline.msAt(timeline.xOf(storedMs ?? 0) + by);
  const pan = usePanGesture({
    activeOffsetX: [-3, 3],
    onUpdate: ({translationX}) => setDrag({marker, ms: dragged(translationX)}),
    onDeactivate: ({translationX, canceled}) => {
      // The pedal may have cleared the markers meanwhile.
      if (!canceled && storedMs !== undefined) {
        dispatch(moveMarker(marker, dragged(translationX)));
      }
      setDrag(null);
    },
  });
  const isThere =
    storedMs !== undefined && storedMs >= timeline.fromMs && storedMs <= timeline.toMs;
  useEffect(() => (isThere ? () => setDrag(null) : undefined), [isThere, setDrag]);
  if (!isThere || ms === undefined) {
    return null;
  }
  const x = timeline.xOf(ms);
  const isA = marker === 'A';
  return (
    <>
      <Line style={{left: x - 1}} />
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          {...adjustable({
            label: `Marker ${marker}`,
            text: timeLabel(ms, 2),
            fraction: x / timeline.width,
            onStep: direction => dispatch(nudgeMarker(marker, direction)),
          })}
          style={[styles.target, {left: isA ? x - TARGET + REACH : x - REACH}]}
        >
          <Flag style={isA ? styles.flagA : styles.flagB}>{marker}</Flag>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  target: {height: '70%', minHeight: TARGET, position: 'absolute', width: TARGET},
  flagA: {right: REACH - 1},
  flagB: {left: REACH - 1},
});
