import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {skip} from '../../flows/queue';
import {useAppDispatch} from '../hooks';

export function SkipButtons(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <>
      <Button label="Previous song" icon="skip-previous" onPress={() => void dispatch(skip(-1))} />
      <Button label="Next song" icon="skip-next" onPress={() => void dispatch(skip(1))} />
    </>
  );
}
