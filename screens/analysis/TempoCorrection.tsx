import {type ReactElement, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../controls/Button';
import {correctTempo} from '../../flows/corrections';
import {bpmLabel} from '../../labels/units';
import {Row, Stack} from '../../Primitives';
import type {Song} from '../../records/song';
import {steppedTempo, tappedTempo, withTap} from '../../records/tempoCorrection';
import {useAppDispatch, useAppSelector} from '../hooks';
import {TempoButton, TempoButtons} from './TempoButtons';

function TapTempo({song}: {song: Song}): ReactElement {
  const dispatch = useAppDispatch();
  // With nothing to hear, the taps are the song's own tempo, from memory.
  const speedPct = useAppSelector(state => (state.transport.playing ? song.speedPct : 100));
  const tapsMs = useRef<number[]>([]);
  function onTap(): void {
    tapsMs.current = withTap(tapsMs.current, Date.now());
    const bpm = tappedTempo(song, tapsMs.current, speedPct);
    if (bpm !== null) {
      dispatch(correctTempo(bpm));
    }
  }
  const text = 'Tap the beat, four times or more';
  return <Button label={text} text={text} onPress={onTap} style={styles.pad} />;
}

export function TempoCorrection({song}: {song: Song}): ReactElement {
  const dispatch = useAppDispatch();
  const back = `Back to detected: ${song.bpm === undefined ? 'no tempo' : bpmLabel(song.bpm)}`;
  return (
    <Stack>
      <TapTempo song={song} />
      <Row>
        <TempoButton grow label="−1 BPM" text="−1" bpm={steppedTempo(song, -1)} />
        <TempoButton grow label="+1 BPM" text="+1" bpm={steppedTempo(song, 1)} />
        <TempoButtons grow />
      </Row>
      <Button
        label={back}
        text={back}
        disabled={song.correctedBpm === undefined}
        onPress={() => dispatch(correctTempo(null))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({pad: {minHeight: 72}});
