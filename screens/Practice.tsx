import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../controls/Button';
import {Row} from '../Primitives';
import {useIsLandscape, useRoutes} from './hooks';
import {PlayerBar} from './player/PlayerBar';
import {ScaleArea} from './practice/ScaleArea';
import {ScaleHeader} from './practice/ScaleHeader';
import {ScaleOption} from './practice/ScaleOption';
import {Screen} from './Screen';

export function Practice(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const tight = useWindowDimensions().width < (landscape ? 720 : 360);
  const tabs = <ScaleOption field="viewMode" textSize={tight ? 14 : 16} />;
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
      <ScaleArea />
    </Screen>
  );
}
