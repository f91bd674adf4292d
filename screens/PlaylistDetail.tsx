import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {type ReactElement, useCallback} from 'react';
import {FlatList} from 'react-native-gesture-handler';
import {Button} from '../controls/Button';
import {deletePlaylist} from '../flows/playlists';
import {playPlaylist} from '../flows/queue';
import {COLUMN, Row, Sentence} from '../Primitives';
import {isUnused} from '../records/playlist';
import {toastShown} from '../slices/toast';
import {useAppDispatch, useAppSelector} from './hooks';
import {ListHeader} from './library/parts';
import {PlaylistEntry} from './library/PlaylistEntry';
import {PlaylistName} from './library/PlaylistName';
import {useRowDrag} from './library/useRowDrag';
import type {Routes} from './routes';
import {Screen, TitleBar} from './Screen';

export function PlaylistDetail({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'PlaylistDetail'>): ReactElement {
  const dispatch = useAppDispatch();
  const {slot} = route.params;
  const playlist = useAppSelector(state => state.playlists[slot - 1]);
  const count = playlist.songIds.length;
  const {drag, grip, shiftOf, list, onHeaderMeasure} = useRowDrag(count);

  const play = useCallback(
    async (index?: number, isDoubtful = false): Promise<void> => {
      const loaded = dispatch(playPlaylist(slot, index));
      // A song that is still unavailable says so here, beside its row.
      if ((!isDoubtful || (await loaded)) && navigation.isFocused()) {
        navigation.popTo('Practice');
      }
    },
    [dispatch, navigation, slot],
  );

  const header = (
    <ListHeader onLayout={({nativeEvent}) => onHeaderMeasure(nativeEvent.layout.height)}>
      <PlaylistName key={playlist.id} playlist={playlist} />
      <Row>
        <Button
          grow
          primary
          label="Play from the top"
          text="Play"
          icon="play"
          disabled={count === 0}
          onPress={() => void play()}
        />
        <Button
          grow
          destructive
          label="Hold to delete the playlist"
          text="Hold to delete"
          disabled={isUnused(playlist)}
          onPress={() => dispatch(toastShown({text: 'Press and hold to delete this playlist'}))}
          onLongPress={() => dispatch(deletePlaylist(slot))}
        />
      </Row>
    </ListHeader>
  );
  return (
    <Screen top={<TitleBar title={playlist.name} />}>
      <FlatList
        {...list}
        data={playlist.songIds}
        extraData={drag}
        keyExtractor={id => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={COLUMN}
        ListHeaderComponent={header}
        ListEmptyComponent={<Sentence>Add songs from the Library</Sentence>}
        renderItem={({item: id, index}) => (
          <PlaylistEntry
            {...{slot, id, index, grip}}
            isLast={index === count - 1}
            held={drag?.from === index}
            shift={shiftOf(index)}
            onPlay={play}
          />
        )}
      />
    </Screen>
  );
}
