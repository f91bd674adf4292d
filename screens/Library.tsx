import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Button} from '../controls/Button';
import {importSongs} from '../flows/importSongs';
import {loadSong} from '../flows/loadSong';
import {useAppDispatch, useAppSelector, useRoutes} from './hooks';
import {SongRow} from './library/SongRow';
import {Screen, TitleBar} from './Screen';

export function Library(): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const songs = useAppSelector(state => state.songs);
  const choose = (id: string): void => {
    void dispatch(loadSong(id, {autoplay: true}));
    routes.popTo('Practice');
  };
  return (
    <Screen
      top={
        <TitleBar title="Library">
          <Button label="Import" text="Import" onPress={() => void dispatch(importSongs())} />
        </TitleBar>
      }
    >
      <FlatList
        data={Object.values(songs)}
        renderItem={({item}) => <SongRow song={item} onPress={() => choose(item.id)} />}
      />
    </Screen>
  );
}
