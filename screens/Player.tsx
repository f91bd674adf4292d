import {type ReactElement, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Button} from '../controls/Button';
import {Measured} from '../controls/Measured';
import {Form, GAP, Panel, Stack} from '../Primitives';
import {selectAbLoop, selectSong} from '../slices/selectors';
import {useAppSelector, useIsLandscape, useRoutes} from './hooks';
import {PatternNeck} from './neck/PatternNeck';
import {usePattern} from './neck/usePattern';
import {MarkerControls} from './player/MarkerControls';
import {SpeedAndPitch} from './player/SpeedAndPitch';
import {TransportButtons} from './player/TransportButtons';
import {Waveform} from './player/Waveform';
import {Screen, TitleBar} from './Screen';

// What the bars and the controls below the waveform need in portrait.
const CONTROLS_HEIGHT = 520;

export function Player(): ReactElement {
  const routes = useRoutes();
  const shown = usePattern();
  const landscape = useIsLandscape();
  const {height} = useWindowDimensions();
  const title = useAppSelector(state => selectSong(state)?.title ?? 'Player');
  const hasRange = useAppSelector(state => selectAbLoop(state)?.bMs !== undefined);
  const [zoomWanted, setZoomWanted] = useState(false);
  const zoomed = zoomWanted && hasRange;
  const transport = (
    <Panel>
      <TransportButtons>
        <Button grow label="Effects" text="Effects" onPress={() => routes.navigate('Effects')} />
      </TransportButtons>
    </Panel>
  );
  return (
    <Screen
      top={
        <TitleBar title={title}>
          <Button
            label="Zoom to A–B"
            icon="magnify-plus-outline"
            selected={zoomed}
            disabled={!hasRange}
            onPress={() => setZoomWanted(!zoomed)}
          />
        </TitleBar>
      }
      bottom={!landscape && transport}
    >
      <View style={{flex: 1, flexDirection: landscape ? 'row' : 'column'}}>
        <Stack
          style={[
            {paddingTop: GAP},
            landscape ? {flex: 1} : {height: Math.max(220, height - CONTROLS_HEIGHT)},
          ]}
        >
          <Measured style={{flex: 3, marginHorizontal: GAP}}>
            {size => <PatternNeck {...size} shown={shown} />}
          </Measured>
          <Measured style={{flex: 2}}>{size => <Waveform {...size} zoomed={zoomed} />}</Measured>
        </Stack>
        <View style={landscape ? {width: 300} : {flex: 1}}>
          <Form>
            <MarkerControls />
            <SpeedAndPitch />
            <Button
              label="Key and tempo"
              text="Key and tempo"
              onPress={() => routes.navigate('Analysis')}
            />
          </Form>
          {landscape && transport}
        </View>
      </View>
    </Screen>
  );
}
