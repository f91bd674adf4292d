import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {skip} from '../../flows/queue';
import {useAppDispatch, useAppSelector} from '../hooks';

/** Only while a playlist is being played. */
export function SkipButtons(): ReactElement | null {
  const dispatch = useAppDispatch();
  return useAppSelector(state => state.transport.queue !== null) ? (
    <>
      <Button label="Previous song" icon="skip-backward" onPress={() => void dispatch(skip(-1))} />
      <Button label="Next song" icon="skip-forward" onPress={() => void dispatch(skip(1))} />
    </>
  ) : null;
}
