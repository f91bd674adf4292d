import {memo, type ReactElement} from 'react';
import {Fill, Layer} from './Plot';
import {type Area, decibelScale, filled, trace} from './scales';
import {useMeters} from './useMeters';

const BANDS = 60;
const FLOOR_DB = -100;
const LEVELS = decibelScale([-90, -20], []);

/** What is being heard, on a plot's frequencies and a level scale of its own. */
export const Spectrum = memo(function SpectrumView({area}: {area: Area}): ReactElement | null {
  const spectrum = useMeters()?.spectrum();
  if (!spectrum) {
    return null;
  }
  const {binsDb, topHz} = spectrum;
  const halfBand = area.across.valueAt(0.5 / BANDS) / area.across.valueAt(0);
  const binAt = (hz: number): number =>
    Math.min(binsDb.length - 1, Math.round((hz / topHz) * binsDb.length));
  function loudestDb(hz: number): number {
    const [from, to] = [binAt(hz / halfBand), binAt(hz * halfBand)];
    let loudest = FLOOR_DB;
    for (let bin = from; bin <= to; bin += 1 + ((to - from) >> 4)) {
      loudest = binsDb[bin] > loudest ? binsDb[bin] : loudest;
    }
    return loudest;
  }
  return (
    <Layer area={area} opacity={1}>
      <Fill d={filled(area, trace({...area, up: LEVELS}, BANDS, loudestDb))} color="track" />
    </Layer>
  );
});
