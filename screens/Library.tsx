import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Segments} from '../controls/Segments';
import {useIsLandscape, useRoutes} from './hooks';
import {keptChoice} from './library/keptChoice';
import {Loops} from './library/Loops';
import {MySongs} from './library/MySongs';
import {PlaylistList} from './library/PlaylistList';
import {Screen, TitleBar} from './Screen';

const TABS = (['Loops', 'My Songs', 'Playlists'] as const).map(value => ({value, label: value}));

// Most visits are to the same shelf as the last.
const useTab = keptChoice(TABS[0].value);

const BesideTitle = styled.View`
  flex: 2;
`;

export function Library(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const [tab, setTab] = useTab();
  const tabs = <Segments tabs label="Library" segments={TABS} value={tab} onChange={setTab} />;
  return (
    <Screen
      top={
        <>
          <TitleBar title="Library">
            {landscape ? <BesideTitle>{tabs}</BesideTitle> : null}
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
