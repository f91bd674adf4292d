import type {ReactElement} from 'react';
import {toDb} from '../../audio/effects/curves';
import {reverbEnvelopeDb} from '../../audio/effects/wetCurves';
import {UNIT_LABELS} from '../../labels/units';
import {Fill, Line, type PictureProps, Plot} from './Plot';
import {type Area, evenScale, xOf, yOf} from './scales';
import {cutDb, HIGHS_HZ, LOWS_HZ, MIDS_HZ, TAIL_LEGEND, TAIL_LEVELS} from './tails';

const SECONDS = evenScale([-0.06, 2.8], [0, 1, 2], UNIT_LABELS.sec);
const POINTS = 16;

/** The dry sound, the gap, and the tail. */
export function ReverbPicture({slot: {params}, ...plot}: PictureProps<'reverb'>): ReactElement {
  const startSec = params.preDelayMs / 1000;
  function tail(area: Area, hz: number): string {
    const gainDb = toDb(params.mixPct / 100) + cutDb(params.lowCutHz / hz);
    let path = `M${xOf(area, startSec)} ${area.height + 2}`;
    for (let i = 0; i <= POINTS; i++) {
      const sec = startSec + params.decaySec * (i / POINTS) ** 2;
      path += `L${xOf(area, sec)} ${yOf(area, reverbEnvelopeDb(params, sec, hz) + gainDb)}`;
    }
    return path;
  }
  return (
    <Plot {...plot} across={SECONDS} up={TAIL_LEVELS} legend={TAIL_LEGEND}>
      {area => (
        <>
          <Fill d={tail(area, MIDS_HZ)} />
          <Line d={tail(area, LOWS_HZ)} color="track" />
          <Line d={tail(area, HIGHS_HZ)} color="attention" />
          <Line d={tail(area, MIDS_HZ)} />
          <Line d={`M${xOf(area, 0) - 1} 0V${area.height}`} color="ink" />
        </>
      )}
    </Plot>
  );
}
