import {type ReactElement, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';
import {adjustable} from '../../controls/assistive';
import {type Marker, moveMarker, NUDGE_MS} from '../../flows/markers';
import {timeLabel} from '../../labels/time';
import {TARGET} from '../../Primitives';
import {useAppDispatch} from '../hooks';
import type {Timeline} from './timeline';

const FLAG = 24;

export function MarkerHandle({
  marker,
  ms,
  timeline,
}: {
  marker: Marker;
  ms: number;
  timeline: Timeline;
}): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const [drag, setDrag] = useState(0);
  const dragged = (by: number): number => timeline.msAt(timeline.xOf(ms) + by);
  const pan = usePanGesture({
    activeOffsetX: [-3, 3],
    onUpdate: ({translationX}) => setDrag(translationX),
    onDeactivate: ({translationX, canceled}) => {
      setDrag(0);
      if (!canceled) {
        dispatch(moveMarker(marker, dragged(translationX)));
      }
    },
  });
  const x = timeline.xOf(dragged(drag));
  // A's target lies to its left and B's to its right, so that close markers can both be held.
  const isA = marker === 'A';
  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        {...adjustable({
          label: `Marker ${marker}`,
          text: timeLabel(ms, 2),
          fraction: x / timeline.width,
          onStep: direction => dispatch(moveMarker(marker, ms + direction * NUDGE_MS)),
        })}
        style={[styles.target, {left: isA ? x - TARGET + 8 : x - 8}]}
      >
        <View
          style={[styles.line, isA ? {right: 7} : {left: 7}, {backgroundColor: theme.attention}]}
        />
        <View
          style={[styles.flag, isA ? {right: 7} : {left: 7}, {backgroundColor: theme.attention}]}
        >
          <Text
            allowFontScaling={false}
            selectable={false}
            style={[styles.name, {color: theme.onAccent}]}
          >
            {marker}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {height: '100%', position: 'absolute', width: TARGET},
  line: {height: '100%', position: 'absolute', width: 2},
  flag: {
    alignItems: 'center',
    borderRadius: 4,
    height: FLAG,
    justifyContent: 'center',
    position: 'absolute',
    width: FLAG,
  },
  name: {fontSize: 16, fontWeight: '700'},
});
