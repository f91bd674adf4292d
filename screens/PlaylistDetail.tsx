import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import {FlatList} from 'react-native-gesture-handler';
import {Button} from '../controls/Button';
import {deletePlaylist} from '../flows/playlists';
import {playPlaylist} from '../flows/queue';
import {COLUMN, GAP, Row, Sentence, Stack} from '../Primitives';
import {toastShown} from '../slices/toast';
import {useAppDispatch, useAppSelector} from './hooks';
import {type Drag, PlaylistEntry} from './library/PlaylistEntry';
import {PlaylistName} from './library/PlaylistName';
import type {Routes} from './routes';
import {Screen, TitleBar} from './Screen';

export function PlaylistDetail({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'PlaylistDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const {slot} = route.params;
  const playlist = useAppSelector(state => state.playlists[slot - 1]);
  const [drag, setDrag] = useState<Drag | null>(null);
  const count = playlist.songIds.length;

  function playFrom(index?: number): void {
    navigation.popTo('Practice');
    void dispatch(playPlaylist(slot, index));
  }

  const header = (
    <Stack style={{padding: GAP}}>
      <PlaylistName key={playlist.id} playlist={playlist} />
      <Row>
        <Button
          grow
          primary
          label="Play from the top"
          text="Play"
          icon="play"
          disabled={count === 0}
          onPress={() => playFrom()}
        />
        <Button
          grow
          destructive
          label="Hold to delete the playlist"
          text="Hold to delete"
          onPress={() => dispatch(toastShown({text: 'Press and hold to delete this playlist'}))}
          onLongPress={() => dispatch(deletePlaylist(slot))}
        />
      </Row>
    </Stack>
  );
  return (
    <Screen top={<TitleBar title={playlist.name} />}>
      <FlatList
        data={playlist.songIds}
        extraData={drag}
        keyExtractor={id => id}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={COLUMN}
        ListHeaderComponent={header}
        ListEmptyComponent={<Sentence>Add songs from the Library</Sentence>}
        renderItem={({item: id, index}) => (
          <PlaylistEntry
            {...{slot, id, index, count, drag}}
            onDrag={setDrag}
            onPress={() => playFrom(index)}
          />
        )}
      />
    </Screen>
  );
}
