import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {LabelledSlider} from '../../controls/LabelledSlider';
import {stepped} from '../../controls/sliderScale';
import {Toggle} from '../../controls/Toggle';
import {setFollowPitch, setPitch} from '../../flows/pitch';
import {pitchLabel, UNIT_LABELS} from '../../labels/units';
import {Row} from '../../Primitives';
import {PITCH_SEMITONES, SPEED_PCT} from '../../records/playback';
import {playbackChanged} from '../../slices/playback';
import {useAppDispatch, useAppSelector} from '../hooks';

interface SteppedSliderProps extends ComponentProps<typeof LabelledSlider> {
  /** What − and + are called. */
  less: string;
  more: string;
}

function SteppedSlider({less, more, ...slider}: SteppedSliderProps): ReactElement {
  const {range, value, onChange} = slider;
  const button = (label: string, direction: 1 | -1): ReactElement => (
    <Button
      label={label}
      icon={direction === 1 ? 'plus' : 'minus'}
      disabled={stepped(range, value, direction) === value}
      onPress={() => onChange(stepped(range, value, direction))}
    />
  );
  return (
    <Row>
      {button(less, -1)}
      <View style={styles.slider}>
        <LabelledSlider onReleaseOnly {...slider} />
      </View>
      {button(more, 1)}
    </Row>
  );
}

export function SpeedAndPitch(): ReactElement {
  const dispatch = useAppDispatch();
  const playback = useAppSelector(state => state.playback);
  const followPitch = useAppSelector(state => state.preferences.followPitch);
  return (
    <>
      <SteppedSlider
        label="Speed"
        less="Slower"
        more="Faster"
        range={SPEED_PCT}
        value={playback.speedPct}
        format={UNIT_LABELS.pct}
        onChange={speedPct => dispatch(playbackChanged({speedPct}))}
      />
      <SteppedSlider
        label="Pitch"
        less="Down a semitone"
        more="Up a semitone"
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

const styles = StyleSheet.create({slider: {flex: 1}});
