import type {ReactElement} from 'react';
import {Pressable, ScrollView, StyleSheet} from 'react-native';
import {useTheme} from 'styled-components/native';
import {countLabel} from '../../labels/units';
import {COLUMN, Detail, Heading} from '../../Primitives';
import {useAppSelector} from '../hooks';
import {RowText} from './parts';

export function PlaylistList({onChoose}: {onChoose(slot: number): void}): ReactElement {
  const theme = useTheme();
  const playlists = useAppSelector(state => state.playlists);
  return (
    <ScrollView contentContainerStyle={COLUMN}>
      {playlists.map(({slot, name, songIds}) => (
        <Pressable
          key={slot}
          role="button"
          onPress={() => onChoose(slot)}
          style={({pressed}) => [styles.row, pressed && {backgroundColor: theme.panel}]}
        >
          <Detail aria-hidden style={styles.slot}>
            {slot}
          </Detail>
          <RowText>
            <Heading numberOfLines={1}>{name}</Heading>
            <Detail>{songIds.length > 0 ? countLabel(songIds.length, 'song') : 'Empty'}</Detail>
          </RowText>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 12, padding: 10},
  slot: {minWidth: 24, textAlign: 'right'},
});
