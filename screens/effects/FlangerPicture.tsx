import type {ReactElement} from 'react';
import {beatsPerSweep} from '../../audio/effects/sync';
import {flangerResponseDb} from '../../audio/effects/wetCurves';
import {beatAt} from '../../records/beats';
import type {EffectSlot} from '../../records/effectSlot';
import {selectBeats, selectTempo} from '../../slices/selectors';
import {useAppSelector, useReadouts} from '../hooks';
import {useIsVisible, useTicker} from '../useTicker';
import {type Legend, Line, type PictureProps, Plot} from './Plot';
import {type Area, decibelScale, hertzScale, trace} from './scales';

const HERTZ = hertzScale([40, 2500], [100, 300, 1000]);
const LEVELS = decibelScale([-18, 12], [10, 0, -10]);
const LEGEND: Legend = [
  {name: 'Now', color: 'accent'},
  {name: 'End of sweep', color: 'track'},
];

interface CombProps {
  area: Area;
  slot: EffectSlot<'flanger'>;
}

const comb = ({area, slot}: CombProps, sweep: number): string =>
  trace(area, 120, hz => flangerResponseDb(slot.params, sweep, hz));

/** With the song's beats when synced, and at its own rate when not. */
function SweptComb({heard, ...props}: CombProps & {heard: boolean}): ReactElement {
  const readouts = useReadouts();
  const [bpm, beats] = [useAppSelector(selectTempo), useAppSelector(selectBeats)];
  const playing = useAppSelector(state => state.transport.playing);
  const moving = useIsVisible() && heard && playing;
  useTicker(moving, 80);
  const {params, bpmSync} = props.slot;
  function sweepsMade(): number {
    if (!bpmSync || bpm === null) {
      return (Date.now() / 1000) * params.rateHz;
    }
    const ms = readouts.positionMs();
    return (beats ? beatAt(beats, ms) : (ms * bpm) / 60_000) / beatsPerSweep(params);
  }
  return <Line d={comb(props, moving ? (1 - Math.cos(2 * Math.PI * sweepsMade())) / 2 : 0)} />;
}

export function FlangerPicture({slot, ...plot}: PictureProps<'flanger'>): ReactElement {
  return (
    <Plot {...plot} across={HERTZ} up={LEVELS} legend={LEGEND}>
      {area => (
        <>
          <Line d={comb({area, slot}, 1)} color="track" width={1} />
          <SweptComb {...{area, slot}} heard={plot.heard} />
        </>
      )}
    </Plot>
  );
}
