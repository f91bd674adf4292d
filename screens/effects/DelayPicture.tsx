import type {ReactElement} from 'react';
import {toDb} from '../../audio/effects/curves';
import {delayTimeMs} from '../../audio/effects/sync';
import {UNIT_LABELS} from '../../labels/units';
import {BEATS_PER_BAR} from '../../records/beats';
import {selectHeardTempo} from '../../slices/selectors';
import {useAppSelector} from '../hooks';
import {Line, type PictureProps, Plot} from './Plot';
import {type Area, evenScale, xOf, yOf} from './scales';
import {cutDb, HIGHS_HZ, LOWS_HZ, MIDS_HZ, TAIL_LEGEND, TAIL_LEVELS} from './tails';

const BEATS = evenScale([-0.4, 7.5], [0, 1, 2, 3, 4, 5, 6, 7], beat =>
  String((beat % BEATS_PER_BAR) + 1),
);
const SECONDS = evenScale([-0.2, 4.3], [0, 1, 2, 3, 4], UNIT_LABELS.sec);

/** The dry sound and its echoes, on two bars of beats or, with no tempo, on seconds. */
export function DelayPicture({slot, ...plot}: PictureProps<'delay'>): ReactElement {
  const bpm = useAppSelector(selectHeardTempo);
  const {params} = slot;
  const across = bpm === null ? SECONDS : BEATS;
  const step = (delayTimeMs(params, slot.bpmSync ? bpm : null) / 1000) * ((bpm ?? 60) / 60);

  function bars(area: Area): ReactElement {
    const width = Math.max(1, Math.min(4, (xOf(area, step) - xOf(area, 0)) / 4));
    /** One register of every echo, beside the other two. */
    function echoes(hz: number, side: number): string {
      const passDb = cutDb(params.lowCutHz / hz) + cutDb(hz / params.toneHz);
      let db = toDb(params.mixPct / 100) + passDb;
      let path = '';
      for (let at = step; across.at(at) < 1 && TAIL_LEVELS.at(db) > 0; at += step) {
        path += `M${xOf(area, at) + side * width} ${area.height}V${yOf(area, db)}`;
        db += toDb(params.feedbackPct / 100) + passDb;
      }
      return path;
    }
    return (
      <>
        <Line d={echoes(LOWS_HZ, -1)} color="track" width={width} />
        <Line d={echoes(MIDS_HZ, 0)} width={width} />
        <Line d={echoes(HIGHS_HZ, 1)} color="attention" width={width} />
        <Line d={`M${xOf(area, 0)} 0V${area.height}`} color="ink" width={2 * width} />
      </>
    );
  }
  return (
    <Plot {...plot} across={across} up={TAIL_LEVELS} legend={TAIL_LEGEND}>
      {bars}
    </Plot>
  );
}
