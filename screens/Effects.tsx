import {type ReactElement, useCallback, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {Button} from '../controls/Button';
import {Form} from '../Primitives';
import type {EffectKind} from '../records/effectTable';
import {effectsReset} from '../slices/effects';
import {SlotRow} from './effects/SlotRow';
import {useAppDispatch, useAppSelector} from './hooks';
import {PlayerBar} from './player/PlayerBar';
import {Screen, TitleBar} from './Screen';

/** One slot is open at a time, so at most one meter runs. */
function Slots(): ReactElement {
  const slots = useAppSelector(state => state.effects);
  const [open, setOpen] = useState<EffectKind | null>(null);
  const list = useRef<ScrollView>(null);
  const justOpened = useRef(false);
  const onOpen = useCallback((kind: EffectKind | null) => {
    justOpened.current = true;
    setOpen(kind);
  }, []);
  const onOpened = useCallback((y: number) => {
    if (justOpened.current) {
      justOpened.current = false;
      list.current?.scrollTo({y: y - 4, animated: false});
    }
  }, []);
  return (
    <Form ref={list}>
      {slots.map(slot => (
        <SlotRow key={slot.kind} open={slot.kind === open} {...{slot, onOpen, onOpened}} />
      ))}
    </Form>
  );
}

export function Effects(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen
      top={
        <TitleBar title="Effects">
          <Button
            destructive
            label="Reset all effects"
            text="Reset"
            onPress={() => dispatch(effectsReset())}
          />
        </TitleBar>
      }
      bottom={<PlayerBar />}
    >
      <Slots />
    </Screen>
  );
}
