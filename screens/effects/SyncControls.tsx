import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Button} from '../../controls/Button';
import {Toggle} from '../../controls/Toggle';
import {bpmLabel} from '../../labels/units';
import {Body, Detail, GAP, Row} from '../../Primitives';
import type {EffectKind} from '../../records/effectTable';
import {effectChanged} from '../../slices/effects';
import {selectHeardTempo, selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector, useRoutes} from '../hooks';

const Label = styled(Body)`
  flex: 1;
  padding-left: ${GAP}px;
`;

const Hint = styled(Detail)`
  color: ${({theme}) => theme.attention};
  padding: 0 ${GAP}px;
`;

/** The tempo is the song's and not the slot's, so it is shown here and corrected on the sheet. */
export function SyncControls({kind, on}: {kind: EffectKind; on: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const hasSong = useAppSelector(state => selectSong(state) !== undefined);
  const bpm = useAppSelector(selectHeardTempo);
  const tempo = bpm === null ? 'Tap tempo' : bpmLabel(bpm);
  return (
    <>
      <Row>
        <Label aria-hidden>Sync to BPM</Label>
        {hasSong && (
          <Button
            label={bpm === null ? tempo : `${tempo}. Correct the tempo`}
            text={tempo}
            icon="metronome"
            primary={on && bpm === null}
            onPress={() => routes.navigate('Analysis', {correct: 'tempo'})}
          />
        )}
        <Toggle
          label="Sync to BPM"
          on={on}
          onChange={bpmSync => dispatch(effectChanged({kind, bpmSync}))}
        />
      </Row>
      {on && bpm === null && (
        <Hint>
          {hasSong
            ? 'This song has no tempo yet. Until you tap it, the slider below applies.'
            : 'Sync needs a song. Until then, the slider below applies.'}
        </Hint>
      )}
    </>
  );
}
