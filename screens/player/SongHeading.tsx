import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeadingButton} from '../../controls/HeadingButton';
import {Row} from '../../Primitives';
import type {State} from '../../slices/root';
import {selectSong} from '../../slices/selectors';
import {useAppSelector, useRoutes} from '../hooks';
import {Badge, SongBadges} from './SongBadges';

/** "2 of 4". Null outside a playlist, or once the song has been taken out of it. */
function selectPlace({playlists, transport: {queue, songId}}: State): string | null {
  const songIds = queue ? playlists[queue.slot - 1].songIds : [];
  const index = songIds.indexOf(songId ?? '');
  return index < 0 ? null : `${index + 1} of ${songIds.length}`;
}

const selectNotes = createSelector(
  [
    selectPlace,
    (state: State) => state.effects.filter(slot => slot.enabled).length,
    (state: State) => state.preferences.bypassEffects,
    (state: State) => selectSong(state)?.tuneCents !== undefined,
  ],
  (place, effectsOn, bypassed, tuned) =>
    [
      place !== null && {text: place, altered: false},
      effectsOn > 0 && {text: bypassed ? 'FX bypassed' : `FX ${effectsOn}`, altered: !bypassed},
      tuned && {text: 'A440', altered: true},
    ].filter(note => !!note),
);

/** The title, which opens Player, beside the key and tempo. */
export function SongHeading({title}: {title: string}): ReactElement {
  const routes = useRoutes();
  const notes = useAppSelector(selectNotes);
  return (
    <Row>
      <HeadingButton
        title={title}
        icon="chevron-right"
        label={`${[title, ...notes.map(note => note.text)].join(', ')}. Open the player`}
        onPress={() => routes.navigate('Player', undefined, {pop: true})}
        style={styles.heading}
      >
        <Row style={styles.notes}>
          {notes.map(({text, altered}) => (
            <Badge key={text} $altered={altered}>
              {text}
            </Badge>
          ))}
        </Row>
      </HeadingButton>
      <SongBadges />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1},
  notes: {flexWrap: 'wrap', gap: 3},
});
