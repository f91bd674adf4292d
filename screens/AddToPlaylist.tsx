import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {addToPlaylist} from '../flows/playlists';
import {useAppDispatch} from './hooks';
import {PlaylistList} from './library/PlaylistList';
import type {Routes} from './routes';
import {Screen, TitleBar} from './Screen';

export function AddToPlaylist({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'AddToPlaylist'>): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen top={<TitleBar title="Add to playlist" />}>
      <PlaylistList
        onChoose={slot =>
          dispatch(addToPlaylist(slot, route.params.songId)) && navigation.popTo('Library')
        }
      />
    </Screen>
  );
}
