import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {rangeLengthLabel} from '../../labels/range';
import {timeLabel} from '../../labels/time';
import {rangeOf} from '../../records/abLoop';
import {selectBeats} from '../../slices/selectors';
import {useAppSelector} from '../hooks';
import {Figure} from './Figure';
import {useShownMarkers} from './MarkerDrag';
import {MARGIN, type Stretch} from './timeline';
import {usePlayhead} from './usePlayhead';

export const TIMES_HEIGHT = 20;

const Caption = styled(Figure).attrs({allowFontScaling: false})``;

const Length = styled(Caption)`
  color: ${({theme}) => theme.attention};
`;

function RangeLength(): ReactElement | null {
  const loop = useShownMarkers();
  const beats = useAppSelector(selectBeats);
  const range = loop && rangeOf(loop);
  return range && <Length>{rangeLengthLabel(range, beats)}</Length>;
}

function PlayheadTime(): ReactElement {
  return <Caption testID="playhead">{timeLabel(usePlayhead(40), 1)}</Caption>;
}

/** The times at the waveform's two edges, with the playhead's and the range's length between them. */
export function WaveformTimes({fromMs, toMs, zoomed}: Stretch & {zoomed: boolean}): ReactElement {
  return (
    <View style={styles.times}>
      <Caption $faint testID="waveform-from">
        {timeLabel(fromMs, zoomed ? 1 : 0)}
      </Caption>
      <PlayheadTime />
      <RangeLength />
      <Caption $faint testID="waveform-to">
        {timeLabel(toMs, zoomed ? 1 : 0)}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: MARGIN / 2},
});
