import type {ReactElement} from 'react';
import {LabelledSlider} from '../../controls/LabelledSlider';
import {Toggle} from '../../controls/Toggle';
import {setFollowPitch, setPitch} from '../../flows/pitch';
import {pitchLabel, UNIT_LABELS} from '../../labels/units';
import {PITCH_SEMITONES, SPEED_PCT} from '../../records/playback';
import {playbackChanged} from '../../slices/playback';
import {useAppDispatch, useAppSelector} from '../hooks';

export function SpeedAndPitch(): ReactElement {
  const dispatch = useAppDispatch();
  const playback = useAppSelector(state => state.playback);
  const followPitch = useAppSelector(state => state.preferences.followPitch);
  return (
    <>
      <LabelledSlider
        onReleaseOnly
        label="Speed"
        range={SPEED_PCT}
        value={playback.speedPct}
        format={UNIT_LABELS.pct}
        onChange={speedPct => dispatch(playbackChanged({speedPct}))}
      />
      <LabelledSlider
        onReleaseOnly
        label="Pitch"
        range={PITCH_SEMITONES}
        value={playback.pitchSemitones}
        format={pitchLabel}
        onChange={semitones => dispatch(setPitch(semitones))}
      />
      <Toggle
        showLabel
        label="Follow pitch"
        on={followPitch}
        onChange={on => dispatch(setFollowPitch(on))}
      />
    </>
  );
}
