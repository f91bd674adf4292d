import type {ReactElement} from 'react';
import {hertzLabel, UNIT_LABELS} from '../../labels/units';
import {GAP, Row} from '../../Primitives';
import {type Legend, Line, type PictureProps, Plot} from './Plot';
import {type Area, evenScale, trace, xOf, yOf} from './scales';

const SECONDS = evenScale([0, 2.4], [1, 2], UNIT_LABELS.sec);
const DELAYS = evenScale([3, 34], [10, 20, 30], UNIT_LABELS.ms);
const VOICES: Legend = [
  {name: 'Left', color: 'accent'},
  {name: 'Right', color: 'attention'},
];

const STAGE_WIDTH = 96;
const PANS = evenScale([-130, 130], [-100, 0, 100], pan => ['L', 'Dry', 'R'][pan / 100 + 1]);
const MIXES = evenScale([0, 100], [], String);

/** Each voice's delay over time; and where it stands, and how loud, beside the dry sound. */
export function ChorusPicture({slot: {params}, ...plot}: PictureProps<'chorus'>): ReactElement {
  const {rateHz, delayMs, depthMs, widthPct, mixPct} = params;
  const drift = (area: Area, side: number): string =>
    trace(area, 96, sec => delayMs + (side * depthMs * Math.cos(2 * Math.PI * rateHz * sec)) / 2);
  const bar = (area: Area, side: number, pct: number): string =>
    `M${xOf(area, side * widthPct) + 4 * side} ${area.height}V${yOf(area, pct)}`;
  return (
    <Row>
      <Plot
        {...plot}
        width={plot.width - STAGE_WIDTH - GAP}
        across={SECONDS}
        up={DELAYS}
        legend={VOICES}
      >
        {area => (
          <>
            <Line d={drift(area, -1)} />
            <Line d={drift(area, 1)} color="attention" />
          </>
        )}
      </Plot>
      <Plot
        {...plot}
        width={STAGE_WIDTH}
        across={PANS}
        up={MIXES}
        note={`Above ${hertzLabel(params.lowCutHz)}`}
      >
        {area => (
          <>
            <Line d={bar(area, -1, mixPct)} width={6} />
            <Line d={bar(area, 1, mixPct)} width={6} color="attention" />
            <Line d={bar(area, 0, 100)} color="ink" />
          </>
        )}
      </Plot>
    </Row>
  );
}
