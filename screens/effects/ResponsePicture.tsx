import {memo, type ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';
import {eqResponseDb, filterResponseDb} from '../../audio/effects/curves';
import type {Size} from '../../controls/Sized';
import {hertzAxis, Line, type PictureProps, Plot, trace} from './Plot';
import {useMeters} from './useMeters';

const {hzAt, ticks} = hertzAxis(20, 20000);
const BANDS = 60;
const SPECTRUM_DB = {floor: -90, top: -20};

const Spectrum = memo(function SpectrumView(size: Size): ReactElement | null {
  const {track} = useTheme();
  const spectrum = useMeters()?.spectrum();
  if (!spectrum) {
    return null;
  }
  const {binsDb, topHz} = spectrum;
  const binAt = (at: number): number =>
    Math.min(binsDb.length - 1, Math.round((hzAt(at) / topHz) * binsDb.length));
  const levelAt = (at: number): number => {
    const [from, to] = [binAt(at - 0.5 / BANDS), binAt(at + 0.5 / BANDS)];
    let loudest = SPECTRUM_DB.floor;
    for (let bin = from; bin <= to; bin += 1 + ((to - from) >> 4)) {
      loudest = binsDb[bin] > loudest ? binsDb[bin] : loudest;
    }
    return (loudest - SPECTRUM_DB.floor) / (SPECTRUM_DB.top - SPECTRUM_DB.floor);
  };
  return (
    <Path testID="spectrum" d={trace(size, BANDS, levelAt, true)} fill={track} opacity={0.45} />
  );
});

/** The equalizer's or the filter's curve, over the live spectrum. */
export function ResponsePicture({
  slot,
  width,
  height,
}: PictureProps<'eq' | 'filter'>): ReactElement {
  const [floorDb, topDb] = slot.kind === 'eq' ? [-24, 24] : [-40, 20];
  const levelOf = (db: number): number => (db - floorDb) / (topDb - floorDb);
  const dbAt = (hz: number): number =>
    slot.kind === 'eq' ? eqResponseDb(slot.params, hz) : filterResponseDb(slot.params, hz);
  return (
    <Plot {...{width, height, ticks}} rule={levelOf(0)}>
      <Spectrum {...{width, height}} />
      <Line d={trace({width, height}, 120, at => levelOf(dbAt(hzAt(at))))} />
    </Plot>
  );
}
