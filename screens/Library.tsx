import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Segments} from '../controls/Segments';
import {useIsLandscape, useRoutes} from './hooks';
import {Loops} from './library/Loops';
import {MySongs} from './library/MySongs';
import {PlaylistList} from './library/PlaylistList';
import {Screen, TitleBar} from './Screen';

const TABS = (['Loops', 'My Songs', 'Playlists'] as const).map(value => ({value, label: value}));

// Most visits are to the same shelf as the last.
let lastTab = TABS[0].value;

export function Library(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const [tab, setTab] = useState(lastTab);
  const tabs = (
    <Segments
      tabs
      label="Library"
      segments={TABS}
      value={tab}
      onChange={next => setTab((lastTab = next))}
    />
  );
  return (
    <Screen
      top={
        <>
          <TitleBar title="Library">
            {landscape ? <View style={{flex: 2}}>{tabs}</View> : null}
          </TitleBar>
          {!landscape && tabs}
        </>
      }
    >
      {tab === 'Loops' && <Loops />}
      {tab === 'My Songs' && <MySongs />}
      {tab === 'Playlists' && (
        <PlaylistList onChoose={slot => routes.navigate('PlaylistDetail', {slot})} />
      )}
    </Screen>
  );
}
