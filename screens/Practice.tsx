import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../controls/Button';
import {Measured} from '../controls/Measured';
import {GAP, Row, Stack} from '../Primitives';
import {useAppSelector, useIsLandscape, useRoutes} from './hooks';
import {FretboardControls} from './neck/FretboardControls';
import {FretboardView} from './neck/FretboardView';
import {SingleView} from './neck/SingleView';
import {SummaryView} from './neck/SummaryView';
import {ZoomView} from './neck/ZoomView';
import {PlayerBar} from './player/PlayerBar';
import {ScaleHeader} from './practice/ScaleHeader';
import {PatternStepper, ScaleOption} from './practice/ScaleOption';
import {Screen} from './Screen';

const VIEWS = {single: SingleView, summary: SummaryView, zoom: ZoomView, fretboard: FretboardView};

function ScaleArea(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const mode = useAppSelector(state => state.scale.viewMode);
  const View = VIEWS[mode];
  const onePattern = mode === 'single' || mode === 'zoom';
  return (
    <Stack style={{flex: 1, padding: GAP}}>
      <Row style={{alignItems: 'stretch', flex: 1}}>
        <Measured style={{flex: 1}}>{size => <View {...size} />}</Measured>
        {onePattern && landscape && <PatternStepper />}
      </Row>
      {onePattern && !landscape && <ScaleOption field="pattern" textSize={18} />}
      {mode === 'fretboard' && (
        <FretboardControls>
          <Button
            label="Open the fretboard full screen"
            icon="arrow-expand"
            onPress={() => routes.navigate('Fretboard')}
          />
        </FretboardControls>
      )}
    </Stack>
  );
}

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
