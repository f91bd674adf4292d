import {type ReactElement, type ReactNode, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {clearMarkers, nudgeMarker, setMarker, toggleLooping} from '../../flows/markers';
import {timeLabel} from '../../labels/time';
import {Row} from '../../Primitives';
import type {Marker} from '../../records/abLoop';
import {useAppDispatch} from '../hooks';
import {Figure} from './Figure';
import {useShownMarkers} from './MarkerDrag';

const DOUBLE_TAP_MS = 500;

interface MarkerRowProps {
  marker: Marker;
  ms?: number;
  onSet(): void;
  children: ReactNode;
}

function MarkerRow({marker, ms, onSet, children}: MarkerRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const nudge = (
    word: string,
    icon: 'chevron-left' | 'chevron-right',
    by: 1 | -1,
  ): ReactElement => (
    <Button
      label={`Move ${marker} ${word}`}
      icon={icon}
      disabled={ms === undefined}
      onPress={() => dispatch(nudgeMarker(marker, by))}
    />
  );
  return (
    <Row>
      <Button label={`Set ${marker}`} text={`Set ${marker}`} onPress={onSet} style={styles.end} />
      <View style={styles.nudges}>
        {nudge('earlier', 'chevron-left', -1)}
        <Figure testID={`time-${marker}`} style={styles.time}>
          {ms === undefined ? '–' : timeLabel(ms, 2)}
        </Figure>
        {nudge('later', 'chevron-right', 1)}
      </View>
      {children}
    </Row>
  );
}

export function MarkerControls(): ReactElement {
  const dispatch = useAppDispatch();
  const loop = useShownMarkers();
  const bSetAt = useRef(-Infinity);
  // Setting B sends the playhead back to A, where a second tap would be refused or cut the loop short.
  function setB(): void {
    if (performance.now() - bSetAt.current > DOUBLE_TAP_MS && dispatch(setMarker('B'))) {
      bSetAt.current = performance.now();
    }
  }
  return (
    <>
      <MarkerRow marker="A" ms={loop?.aMs} onSet={() => dispatch(setMarker('A'))}>
        <Button
          label="Loop A–B"
          text="Loop"
          selected={loop?.enabled}
          disabled={loop?.bMs === undefined}
          onPress={() => dispatch(toggleLooping())}
          style={styles.end}
        />
      </MarkerRow>
      <MarkerRow marker="B" ms={loop?.bMs} onSet={setB}>
        <Button
          destructive
          label="Clear A and B"
          text="Clear"
          disabled={loop?.aMs === undefined}
          onPress={() => dispatch(clearMarkers())}
          style={styles.end}
        />
      </MarkerRow>
    </>
  );
}

const styles = StyleSheet.create({
  end: {flex: 1},
  nudges: {alignItems: 'center', flexDirection: 'row', maxWidth: 176, width: '55%'},
  time: {flex: 1},
});
