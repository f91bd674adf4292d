import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {FLOOR_DB, reverbEnvelopeDb} from '../../audio/effects/wetCurves';
import {Line, levelY, type PictureProps, Plot, trace} from './Plot';

const SHOWN_SEC = 3.2;
const TICKS = [1, 2, 3].map(sec => ({at: sec / SHOWN_SEC, label: `${sec} s`}));

/** The dry sound, then the tail's body, and its highs dying first. */
export function ReverbPicture({slot, width, height}: PictureProps<'reverb'>): ReactElement {
  const theme = useTheme();
  const {params} = slot;
  const mixDb = 20 * Math.log10(params.mixPct / 100);
  const tail = (hz: number, filled: boolean): string =>
    trace(
      {width, height},
      128,
      at => 1 - (reverbEnvelopeDb(params, at * SHOWN_SEC, hz) + mixDb) / FLOOR_DB,
      filled,
    );
  return (
    <Plot {...{width, height}} ticks={TICKS}>
      <Path d={tail(500, true)} fill={theme.accent} opacity={0.8} />
      <Line d={tail(8000, false)} color={theme.attention} />
      <Line d={`M1 ${levelY(height, 0)}V0`} color={theme.ink} />
    </Plot>
  );
}
