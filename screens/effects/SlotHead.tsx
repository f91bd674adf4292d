import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Icon} from '../../controls/Icon';
import {Sized} from '../../controls/Sized';
import {Toggle} from '../../controls/Toggle';
import {effectSummary} from '../../labels/effects';
import {Detail, GAP, Heading, Row, TARGET} from '../../Primitives';
import {EFFECT_NAMES, type EffectKind} from '../../records/effectTable';
import {effectChanged, selectSlot} from '../../slices/effects';
import {selectHeardTempo} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';
import {Badge} from '../player/SongBadges';
import {SlotPicture} from './SlotPicture';

interface SlotHeadProps {
  kind: EffectKind;
  open: boolean;
  pictureHeight: number;
  onPress(): void;
}

// A drag changes the summary beside these many times a second.
const Chevron = memo(Icon);
const Name = memo(function NameView({
  name,
  bypassed,
}: {
  name: string;
  bypassed: boolean;
}): ReactElement {
  return (
    <Row style={styles.name}>
      <Heading>{name}</Heading>
      {bypassed && <Badge $altered>Bypassed</Badge>}
    </Row>
  );
});

function Names({kind, open, onPress}: Omit<SlotHeadProps, 'pictureHeight'>): ReactElement {
  const theme = useTheme();
  const slot = useAppSelector(state => selectSlot(state, kind));
  const summary = effectSummary(slot, useAppSelector(selectHeardTempo));
  const bypassed = useAppSelector(state => state.preferences.bypassEffects) && slot.enabled;
  const name = EFFECT_NAMES[kind];
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${summary}${bypassed ? ', bypassed' : ''}`}
      aria-expanded={open}
      onPress={onPress}
      style={({pressed}) => [styles.heading, pressed && {backgroundColor: theme.panel}]}
    >
      <Chevron name={open ? 'chevron-up' : 'chevron-down'} />
      <View style={styles.words}>
        <Name {...{name, bypassed}} />
        <Detail maxFontSizeMultiplier={1.3} style={open && styles.twoLines}>
          {summary}
        </Detail>
      </View>
    </Pressable>
  );
}

/** A slot's name, summary and switch and, while it is open, its picture. */
export function SlotHead({pictureHeight, ...names}: SlotHeadProps): ReactElement {
  const dispatch = useAppDispatch();
  const {kind, open} = names;
  const on = useAppSelector(state => selectSlot(state, kind).enabled);
  return (
    <>
      <Row style={styles.row}>
        <Names {...names} />
        <Toggle
          label={EFFECT_NAMES[kind]}
          on={on}
          onChange={enabled => dispatch(effectChanged({kind, enabled}))}
        />
      </Row>
      {open && (
        <Sized style={[styles.picture, {height: pictureHeight}]}>
          {size => <SlotPicture {...size} kind={kind} />}
        </Sized>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', gap: 0, paddingVertical: 4},
  heading: {flex: 1, flexDirection: 'row', gap: GAP, minHeight: TARGET},
  words: {flex: 1},
  name: {flexWrap: 'wrap', rowGap: 0},
  // Room for a summary to wrap, so that it does not move the picture under a finger.
  twoLines: {minHeight: 38},
  picture: {marginBottom: GAP, marginRight: GAP},
});
