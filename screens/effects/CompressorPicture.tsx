import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {compressorOutputDb} from '../../audio/effects/curves';
import {UNIT_LABELS} from '../../labels/units';
import {Detail} from '../../Primitives';
import {Line, type PictureProps, Plot, trace} from './Plot';
import {useMeters} from './useMeters';

const RANGE_DB = 60;
const METER_DB = 24;
const METER_WIDTH = 76;
const TICKS = [-45, -30, -15].map(db => ({at: 1 + db / RANGE_DB, label: UNIT_LABELS.db(db)}));

const Reduction = memo(function ReductionView(): ReactElement {
  const theme = useTheme();
  const db = useMeters()?.gainReductionDb() ?? 0;
  const text = UNIT_LABELS.db(-db);
  return (
    <View accessible role="img" aria-label={`Gain reduction ${text}`} style={styles.meter}>
      <View style={[styles.well, {backgroundColor: theme.panel}]}>
        <View
          style={{
            backgroundColor: theme.attention,
            height: `${Math.min(100, (100 * db) / METER_DB)}%`,
          }}
        />
      </View>
      <Detail allowFontScaling={false} style={styles.figure}>
        {text}
      </Detail>
    </View>
  );
});

/** Level out against level in, beside the live gain reduction. */
export function CompressorPicture({slot, width, height}: PictureProps<'compressor'>): ReactElement {
  const {track} = useTheme();
  const {params} = slot;
  const size = {width: width - METER_WIDTH, height};
  return (
    <View style={styles.row}>
      <Plot {...size} ticks={TICKS}>
        <Path d={trace(size, 1, at => at)} stroke={track} strokeDasharray="4 4" />
        <Line
          d={trace(size, 60, at => 1 + compressorOutputDb(params, (at - 1) * RANGE_DB) / RANGE_DB)}
        />
      </Plot>
      <Reduction />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  meter: {alignItems: 'center', width: METER_WIDTH},
  well: {flex: 1, width: 24},
  figure: {fontSize: 13, fontVariant: ['tabular-nums']},
});
