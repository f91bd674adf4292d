import {type ReactElement, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';
import {Button} from '../../controls/Button';
import {Icon} from '../../controls/Icon';
import {ignoreSecondTap} from '../../controls/TapGuard';
import {Toggle} from '../../controls/Toggle';
import {Body, Detail, GAP, Row, Stack, TARGET} from '../../Primitives';
import {preferencesChanged} from '../../slices/preferences';
import {selectBeatStatus, selectCentsOutOfTune, selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector, useRoutes} from '../hooks';
import {TuneToA440} from './TuneToA440';

const BEAT_AIDS = [
  {field: 'snapToBeat', name: 'Snap to beat', short: 'Snap'},
  {field: 'countIn', name: 'Count-in', short: 'Count-in'},
] as const;

const WITHOUT_BEAT = {
  tracking: {
    short: 'Finding the beat…',
    long: 'Finding the beat. Until then, markers do not snap and there is no count-in.',
  },
  none: {
    short: 'No steady beat',
    long: 'No steady beat was found in this song, so markers do not snap and there is no count-in.',
  },
};

const Summary = styled(Detail).attrs({maxFontSizeMultiplier: 1.3, numberOfLines: 1})<{
  $notable: boolean;
}>`
  color: ${({theme, $notable}) => ($notable ? theme.attention : theme.faintInk)};
  flex: 1;
  text-align: right;
`;

const Note = styled(Detail)`
  color: ${({theme}) => theme.attention};
  padding: 0 ${GAP}px;
`;

/** One row that says which aids are on, and expands to their controls. */
export function Aids({onOpened}: {onOpened(): void}): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const preferences = useAppSelector(state => state.preferences);
  const status = useAppSelector(selectBeatStatus);
  const isOutOfTune = useAppSelector(selectCentsOutOfTune) !== null;
  const isTuned = useAppSelector(state => selectSong(state)?.tuneCents !== undefined);
  const [open, setOpen] = useState(false);
  const lack = status === 'tracking' || status === 'none' ? WITHOUT_BEAT[status] : null;
  const on = BEAT_AIDS.filter(({field}) => preferences[field]).map(aid => aid.short);
  const notes = [
    ...(isOutOfTune ? [isTuned ? 'A440' : 'Tune to A440?'] : []),
    ...(on.length > 0 && lack ? [lack.short] : on),
  ];
  const summary = notes.join(' · ') || 'Snap, count-in, key and tempo';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={`Aids, ${summary}`}
        aria-expanded={open}
        onPress={() => {
          ignoreSecondTap();
          setOpen(!open);
        }}
        style={({pressed}) => [styles.heading, pressed && styles.pressed]}
      >
        <Body>Aids</Body>
        <Summary $notable={notes.length > 0}>{summary}</Summary>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {open && (
        <Stack onLayout={onOpened}>
          <Row style={styles.toggles}>
            {BEAT_AIDS.map(({field, name}) => (
              <View key={field} style={styles.toggle}>
                <Toggle
                  showLabel
                  label={name}
                  on={preferences[field]}
                  onChange={value => dispatch(preferencesChanged({[field]: value}))}
                />
              </View>
            ))}
          </Row>
          {lack && <Note>{lack.long}</Note>}
          <TuneToA440 />
          <Button
            label="Key and tempo"
            text="Key and tempo"
            onPress={() => routes.navigate('Analysis')}
          />
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: GAP,
    minHeight: TARGET,
    paddingHorizontal: GAP,
  },
  pressed: {opacity: 0.7},
  toggles: {flexWrap: 'wrap', rowGap: 0},
  toggle: {flexGrow: 1},
});
