import type {ReactElement} from 'react';
import {EQ_BANDS, eqResponseDb, filterResponseDb, fromDb, toDb} from '../../audio/effects/curves';
import {EFFECTS} from '../../records/effectTable';
import {CurvePoint, type Travel} from './CurvePoint';
import {Fill, Line, type PictureProps, Plot} from './Plot';
import {type Area, decibelScale, filled, hertzScale, trace} from './scales';
import {Spectrum} from './Spectrum';

// So narrow that the closest two points are a thumb apart on a small phone.
const EQ_HERTZ = hertzScale(
  [50, 9000],
  EQ_BANDS.map(band => band.hz),
);
const EQ_LEVELS = decibelScale([-17, 17], [12, 6, 0, -6, -12]);
const EQ_POINTS = EQ_BANDS.map(({param: name, hz}) => ({
  left: EQ_HERTZ.at(hz),
  up: {...EQ_LEVELS, name, param: EFFECTS.eq.params[name]},
}));

const FILTER_HERTZ = hertzScale([16, 25000], [30, 100, 300, 1000, 3000, 10000]);
const FILTER_LEVELS = decibelScale([-30, 22], [12, 0, -12, -24]);
const CUTOFF: Travel = {...FILTER_HERTZ, name: 'cutoffHz', param: EFFECTS.filter.params.cutoffHz};
/** The gain at the cutoff is Q, so the point lies on the curve. */
const RESONANCE: Travel = {
  at: q => FILTER_LEVELS.at(toDb(q)),
  valueAt: at => fromDb(FILTER_LEVELS.valueAt(at)),
  name: 'q',
  param: EFFECTS.filter.params.q,
};

const spectrum = (area: Area): ReactElement => <Spectrum area={area} />;

/** The bands' curve. Output is left to the summary, since it would carry the points off the scale. */
export function EqualizerPicture({slot: {params}, ...plot}: PictureProps<'eq'>): ReactElement {
  const bands = {...params, outputDb: 0};
  return (
    <Plot
      {...plot}
      across={EQ_HERTZ}
      up={EQ_LEVELS}
      renderUnder={spectrum}
      renderOver={area =>
        EQ_POINTS.map(({left, up}) => (
          <CurvePoint key={up.name} kind="eq" across={left} {...{area, up}} />
        ))
      }
    >
      {area => {
        const curve = trace(area, 60, hz => eqResponseDb(bands, hz));
        return (
          <>
            <Fill d={filled(area, curve, 0)} />
            <Line d={curve} />
          </>
        );
      }}
    </Plot>
  );
}

export function FilterPicture({slot: {params}, ...plot}: PictureProps<'filter'>): ReactElement {
  return (
    <Plot
      {...plot}
      across={FILTER_HERTZ}
      up={FILTER_LEVELS}
      renderUnder={spectrum}
      renderOver={area => <CurvePoint kind="filter" area={area} across={CUTOFF} up={RESONANCE} />}
    >
      {area => <Line d={trace(area, 160, hz => filterResponseDb(params, hz))} />}
    </Plot>
  );
}
