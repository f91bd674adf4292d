import type {ReactElement} from 'react';
import {FlatList} from 'react-native-gesture-handler';
import {chooseSong} from '../../flows/openSong';
import {COLUMN, Sentence} from '../../Primitives';
import {useAppDispatch, useRoutes} from '../hooks';
import {SongRow} from './SongRow';

interface SongListProps {
  ids: string[];
  header: ReactElement;
  empty: string;
  onRemove?(id: string): void;
}

export function SongList({ids, header, empty, onRemove}: SongListProps): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  return (
    <FlatList
      data={ids}
      keyExtractor={id => id}
      initialNumToRender={12}
      windowSize={5}
      contentContainerStyle={COLUMN}
      ListHeaderComponent={header}
      ListEmptyComponent={<Sentence>{empty}</Sentence>}
      renderItem={({item: id}) => (
        <SongRow
          id={id}
          onPress={() => {
            routes.popTo('Practice');
            void dispatch(chooseSong(id));
          }}
          actions={[
            {
              label: 'Add to playlist',
              icon: 'playlist-plus',
              onPress: () => routes.navigate('AddToPlaylist', {songId: id}),
            },
            ...(onRemove
              ? [
                  {
                    label: 'Remove',
                    icon: 'delete' as const,
                    destructive: true,
                    onPress: () => onRemove(id),
                  },
                ]
              : []),
          ]}
        />
      )}
    />
  );
}
