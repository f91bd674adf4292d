import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../controls/Button';
import {Toggle} from '../../controls/Toggle';
import {bpmLabel} from '../../labels/units';
import {Body, Detail, Row} from '../../Primitives';
import type {EffectKind} from '../../records/effectTable';
import {canScaleTempo} from '../../records/song';
import {effectChanged} from '../../slices/effects';
import {selectHeardTempo, selectSong} from '../../slices/selectors';
import {tempoScaled} from '../../slices/songs';
import {useAppDispatch, useAppSelector} from '../hooks';

/** The ÷2 and ×2 correction of the loaded song's tempo. */
export function TempoButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const song = useAppSelector(selectSong);
  const button = (label: string, text: string, factor: 0.5 | 2): ReactElement => (
    <Button
      {...{label, text}}
      disabled={!song || !canScaleTempo(song, factor)}
      onPress={() => song && dispatch(tempoScaled({id: song.id, factor}))}
    />
  );
  return (
    <>
      {button('Halve the tempo', '÷2', 0.5)}
      {button('Double the tempo', '×2', 2)}
    </>
  );
}

export const SyncControls = memo(function SyncControlsView({
  kind,
  on,
}: {
  kind: EffectKind;
  on: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const bpm = useAppSelector(selectHeardTempo);
  return (
    <Row style={{paddingLeft: 6}}>
      <View style={{flex: 1}}>
        <Body aria-hidden>Sync to BPM</Body>
        <Detail>
          {bpm === null ? 'No tempo yet, so the manual value is used' : bpmLabel(bpm)}
        </Detail>
      </View>
      {bpm !== null && <TempoButtons />}
      <Toggle
        label="Sync to BPM"
        on={on}
        onChange={bpmSync => dispatch(effectChanged({kind, bpmSync}))}
      />
    </Row>
  );
});
