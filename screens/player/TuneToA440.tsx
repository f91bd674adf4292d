import type {ReactElement} from 'react';
import {Toggle} from '../../controls/Toggle';
import {tuneToA440} from '../../flows/corrections';
import {selectCentsOutOfTune, selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';

/** Nothing, unless the loaded song is out of tune. */
export function TuneToA440(): ReactElement | null {
  const dispatch = useAppDispatch();
  const cents = useAppSelector(selectCentsOutOfTune);
  const tuned = useAppSelector(state => selectSong(state)?.tuneCents !== undefined);
  return cents === null ? null : (
    <Toggle
      showLabel
      label={`Tune to A440 (${Math.abs(cents)} cents ${cents < 0 ? 'flat' : 'sharp'})`}
      on={tuned}
      onChange={on => dispatch(tuneToA440(on))}
    />
  );
}
