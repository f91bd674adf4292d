import type {ReactElement} from 'react';
import {Button} from '../controls/Button';
import {Row} from '../Primitives';
import {useIsLandscape, useRoutes} from './hooks';
import {PlayerBar} from './player/PlayerBar';
import {ScaleArea} from './practice/ScaleArea';
import {ScaleHeader} from './practice/ScaleHeader';
import {ScaleOption} from './practice/ScaleOption';
import {useIsTight} from './practice/useIsTight';
import {WithChords} from './practice/WithChords';
import {Screen} from './Screen';

export function Practice(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const tight = useIsTight();
  const tabs = <ScaleOption field="viewMode" />;
  return (
    <Screen
      top={
        <>
          <Row>
            <ScaleHeader tight={tight} />
            {landscape && tabs}
            <Button
              label="Library"
              icon="music-box-multiple"
              onPress={() => routes.navigate('Library')}
            />
            <Button label="Settings" icon="cog" onPress={() => routes.navigate('Settings')} />
          </Row>
          {!landscape && tabs}
        </>
      }
      bottom={<PlayerBar />}
    >
      <WithChords>
        <ScaleArea />
      </WithChords>
    </Screen>
  );
}
