import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Icon} from '../../controls/Icon';
import {Toggle} from '../../controls/Toggle';
import {effectSummary} from '../../labels/effects';
import {Detail, Heading, Row} from '../../Primitives';
import type {EffectSlot} from '../../records/effectSlot';
import {EFFECT_NAMES, type EffectKind} from '../../records/effectTable';
import {effectChanged} from '../../slices/effects';
import {selectHeardTempo} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {SlotEditor} from './SlotEditor';

interface SlotRowProps {
  slot: EffectSlot;
  open: boolean;
  onOpen(kind: EffectKind | null): void;
  /** The open row has been laid out this far down the list. */
  onOpened(y: number): void;
}

export const SlotRow = memo(function SlotRowView({
  slot,
  open,
  onOpen,
  onOpened,
}: SlotRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const bpm = useAppSelector(selectHeardTempo);
  const {kind} = slot;
  const name = EFFECT_NAMES[kind];
  const summary =
    effectSummary(slot, slot.bpmSync ? bpm : null) +
    (slot.bpmSync && bpm === null ? ' · no tempo' : '');
  return (
    <View
      onLayout={({nativeEvent}) => open && onOpened(nativeEvent.layout.y)}
      style={{borderBottomWidth: 1, borderColor: theme.rule}}
    >
      <Row>
        <Pressable
          role="button"
          aria-label={`${name}, ${summary}`}
          aria-expanded={open}
          onPress={() => onOpen(open ? null : kind)}
          style={({pressed}) => [styles.heading, pressed && {backgroundColor: theme.panel}]}
        >
          <Icon name={open ? 'chevron-up' : 'chevron-down'} />
          <View style={{flex: 1}}>
            <Heading>{name}</Heading>
            <Detail numberOfLines={1}>{summary}</Detail>
          </View>
        </Pressable>
        <Toggle
          label={name}
          on={slot.enabled}
          onChange={enabled => dispatch(effectChanged({kind, enabled}))}
        />
      </Row>
      {open && <SlotEditor {...{slot, bpm}} />}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flex: 1, flexDirection: 'row', gap: 8, paddingBottom: 6},
});
