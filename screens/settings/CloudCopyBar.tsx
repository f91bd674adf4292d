import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {copyToCloud} from '../../flows/backup/create';
import {Body, Notice, Row} from '../../Primitives';
import {noticesChanged} from '../../slices/notices';
import {useAppDispatch, useAppSelector} from '../hooks';
import {RowText} from '../library/parts';

/** At the foot of Settings, so that it is in view however far the form is scrolled. */
export function CloudCopyBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(state => state.notices.cloudCopyQueued);
  return queued ? (
    <Notice>
      <Row>
        <RowText>
          <Body>A cloud copy is queued</Body>
        </RowText>
        <Button primary label="Retry" text="Retry" onPress={() => void dispatch(copyToCloud())} />
        <Button
          destructive
          label="Discard"
          text="Discard"
          onPress={() => dispatch(noticesChanged({cloudCopyQueued: false}))}
        />
      </Row>
    </Notice>
  ) : null;
}
