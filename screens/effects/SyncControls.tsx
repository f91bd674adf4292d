import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Toggle} from '../../controls/Toggle';
import {bpmLabel} from '../../labels/units';
import {Body, Detail, Row} from '../../Primitives';
import type {EffectKind} from '../../records/effectTable';
import {effectChanged} from '../../slices/effects';
import {selectHeardTempo} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {TempoButtons} from '../player/TempoButtons';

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
