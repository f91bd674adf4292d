import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {compressorOutputDb} from '../../audio/effects/curves';
import {UNIT_LABELS} from '../../labels/units';
import {Detail} from '../../Primitives';
import {Line, type PictureProps, Plot} from './Plot';
import {decibelScale, trace} from './scales';
import {useMeters} from './useMeters';

const {db, ms} = UNIT_LABELS;
const LEVELS_IN = decibelScale([-60, 0], [-45, -30, -15]);
const LEVELS_OUT = decibelScale([-60, 6], [0, -20, -40]);
const METER_DB = 24;
const METER_WIDTH = 68;

const Reduction = memo(function ReductionView(): ReactElement {
  const theme = useTheme();
  const reducedDb = useMeters()?.gainReductionDb() ?? 0;
  const text = db(-reducedDb);
  const scaleY = Math.min(1, reducedDb / METER_DB);
  return (
    <View accessible role="img" aria-label={`Gain reduction ${text}`} style={styles.meter}>
      <View style={[styles.well, {backgroundColor: theme.panel}]}>
        <View style={[styles.level, {backgroundColor: theme.attention, transform: [{scaleY}]}]} />
      </View>
      <Detail allowFontScaling={false} style={styles.figure}>
        {text}
      </Detail>
    </View>
  );
});

/** Level out against level in, beside the live gain reduction. */
export function CompressorPicture({
  slot: {params},
  ...plot
}: PictureProps<'compressor'>): ReactElement {
  return (
    <View style={styles.row}>
      <Plot
        {...plot}
        width={plot.width - METER_WIDTH}
        across={LEVELS_IN}
        up={LEVELS_OUT}
        note={`Attack ${ms(params.attackMs)} · release ${ms(params.releaseMs)}`}
      >
        {area => (
          <>
            <Line d={trace(area, 1, inputDb => inputDb)} color="track" width={1} />
            <Line d={trace(area, 60, inputDb => compressorOutputDb(params, inputDb))} />
          </>
        )}
      </Plot>
      <Reduction />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  meter: {alignItems: 'center', width: METER_WIDTH},
  well: {flex: 1, width: 24},
  level: {flex: 1, transformOrigin: 'top'},
  figure: {fontVariant: ['tabular-nums']},
});
