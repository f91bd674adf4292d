import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {PEDAL_ACTION_NAMES, pedalKeyLabel} from '../../labels/pedals';
import {Body, Detail, Row} from '../../Primitives';
import {PEDAL_ACTIONS} from '../../records/pedalMapping';
import {keysForgotten, learningChanged} from '../../slices/pedals';
import {useAppDispatch, useAppSelector} from '../hooks';
import {Remark, RowText} from '../library/parts';

export function PedalSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const {mappings, learning} = useAppSelector(state => state.pedals);
  return (
    <>
      <Detail>Pair a page-turner pedal in the system's Bluetooth settings.</Detail>
      {PEDAL_ACTIONS.map(action => {
        const name = PEDAL_ACTION_NAMES[action];
        const keys = mappings
          .filter(mapping => mapping.action === action)
          .map(({keyCode}) => pedalKeyLabel(keyCode));
        const waiting = learning === action;
        return (
          <Row key={action}>
            <RowText>
              <Body>{name}</Body>
              <Remark $attention={waiting}>
                {waiting ? 'Press the pedal now' : keys.join(', ') || 'No key'}
              </Remark>
            </RowText>
            <Button
              label={`Learn: ${name}`}
              text="Learn"
              selected={waiting}
              onPress={() => dispatch(learningChanged(waiting ? null : action))}
            />
            <Button
              destructive
              label={`Forget keys: ${name}`}
              icon="close"
              disabled={keys.length === 0}
              onPress={() => dispatch(keysForgotten(action))}
            />
          </Row>
        );
      })}
    </>
  );
}
