import {type ReactElement, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TRACK_INSET} from '../../controls/sliderScale';
import {SliderBar} from '../../controls/SliderBar';
import {SKIP_MS} from '../../flows/skipBack';
import {seek} from '../../flows/transport';
import {timeLabel} from '../../labels/time';
import {Row, TYPE} from '../../Primitives';
import {selectAbLoop} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {Figure} from './Figure';
import {usePlayhead} from './usePlayhead';

function Markers({durationMs}: {durationMs: number}): ReactElement {
  const theme = useTheme();
  const loop = useAppSelector(selectAbLoop);
  const color = loop?.enabled ? theme.attention : theme.faintInk;
  return (
    <View style={styles.markers}>
      {Object.entries({A: loop?.aMs, B: loop?.bMs}).map(
        ([name, ms]) =>
          ms !== undefined && (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${name} at ${timeLabel(ms, 1)}`}
              style={[styles.marker, {backgroundColor: color, left: `${(100 * ms) / durationMs}%`}]}
            >
              <Text
                allowFontScaling={false}
                style={[styles.name, name === 'A' ? styles.nameA : styles.nameB, {color}]}
              >
                {name}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

export function PositionSlider({
  durationMs,
  showTime,
}: {
  durationMs: number;
  showTime: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const playheadMs = usePlayhead(250);
  // The deck seeks on release: each seek is a fade and a new start.
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const time = timeLabel(draggedMs ?? playheadMs);
  return (
    <Row>
      <View style={styles.track}>
        <Markers durationMs={durationMs} />
        <SliderBar
          label="Position"
          text={`${time} of ${timeLabel(durationMs)}`}
          steps={400}
          fraction={playheadMs / (durationMs || 1)}
          onStep={direction =>
            dispatch(seek(Math.max(0, Math.min(durationMs, playheadMs + direction * SKIP_MS))))
          }
          onDrag={fraction => setDraggedMs(fraction * durationMs)}
          onRelease={fraction => {
            setDraggedMs(null);
            dispatch(seek(fraction * durationMs));
          }}
        />
      </View>
      {showTime && (
        <Figure $faint aria-hidden style={styles.time}>
          {time}
        </Figure>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  markers: {
    bottom: 14,
    left: TRACK_INSET,
    pointerEvents: 'none',
    position: 'absolute',
    right: TRACK_INSET,
    top: 3,
  },
  marker: {height: '100%', marginLeft: -1, position: 'absolute', width: 2},
  name: {
    fontSize: TYPE.detail,
    fontWeight: '700',
    lineHeight: 16,
    position: 'absolute',
    top: -2,
    width: 11,
  },
  nameA: {right: 4},
  nameB: {left: 4},
  track: {flex: 1},
  time: {minWidth: 38},
});
