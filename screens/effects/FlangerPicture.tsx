import type {ReactElement} from 'react';
import {flangerRateHz} from '../../audio/effects/sync';
import {flangerResponseDb} from '../../audio/effects/wetCurves';
import {selectTempo} from '../../slices/selectors';
import {useAppSelector, useReadouts} from '../hooks';
import {useIsVisible, useTicker} from '../useTicker';
import {hertzAxis, Line, type PictureProps, Plot, trace} from './Plot';

const {hzAt, ticks} = hertzAxis(40, 2500);
const levelOf = (db: number): number => (db + 18) / 30;

/** The comb as it sweeps: with the song's bars when synced, and at its own rate when not. */
export function FlangerPicture({slot, width, height}: PictureProps<'flanger'>): ReactElement {
  const readouts = useReadouts();
  const songBpm = useAppSelector(selectTempo);
  const playing = useAppSelector(state => state.transport.playing);
  const {params} = slot;
  const moving = useIsVisible() && slot.enabled && playing;
  useTicker(moving, 80);
  const bpm = slot.bpmSync ? songBpm : null;
  const seconds = moving ? (bpm === null ? Date.now() : readouts.positionMs()) / 1000 : 0;
  const sweep = (1 - Math.cos(2 * Math.PI * seconds * flangerRateHz(params, bpm))) / 2;
  return (
    <Plot {...{width, height, ticks}} rule={levelOf(0)}>
      <Line
        d={trace({width, height}, 140, at => levelOf(flangerResponseDb(params, sweep, hzAt(at))))}
      />
    </Plot>
  );
}
