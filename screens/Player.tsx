import {type ReactElement, useRef, useState} from 'react';
import {type ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../controls/Button';
import {Sized} from '../controls/Sized';
import {scaleLabel} from '../labels/music';
import {Form, GAP, Panel} from '../Primitives';
import {selectAbLoop, selectSong} from '../slices/selectors';
import {ChordDisplay} from './chords/ChordDisplay';
import {ChordFollower} from './chords/ChordFollower';
import {useAppSelector, useIsLandscape} from './hooks';
import {PatternNeck} from './neck/PatternNeck';
import {usePattern} from './neck/usePattern';
import {Aids} from './player/Aids';
import {MarkerControls} from './player/MarkerControls';
import {MarkerDrag} from './player/MarkerDrag';
import {SpeedAndPitch} from './player/SpeedAndPitch';
import {TransportButtons} from './player/TransportButtons';
import {Waveform} from './player/Waveform';
import {Screen, TitleBar} from './Screen';

export function Player(): ReactElement {
  const shown = usePattern();
  const landscape = useIsLandscape();
  const isLow = useWindowDimensions().height < 360;
  const form = useRef<ScrollView>(null);
  const title = useAppSelector(state => selectSong(state)?.title ?? 'Player');
  const hasRange = useAppSelector(state => selectAbLoop(state)?.bMs !== undefined);
  const [zoomed, setZoomed] = useState(false);
  const layout = landscape ? sideways : upright;
  const transport = (
    <Panel>
      <TransportButtons withSkipBack />
    </Panel>
  );
  return (
    <Screen
      top={
        <TitleBar title={title} detail={`${scaleLabel(shown.scale)} · pattern ${shown.pattern}`}>
          <Button
            label={hasRange ? 'Zoom to A–B' : 'Zoom to the playhead'}
            icon="magnify-plus-outline"
            selected={zoomed}
            onPress={() => setZoomed(!zoomed)}
          />
        </TitleBar>
      }
      bottom={!landscape && transport}
    >
      <MarkerDrag>
        <View style={layout.page}>
          <View style={layout.drawings}>
            <ChordFollower>
              <ChordDisplay height={isLow ? 32 : 40} />
              <Sized style={styles.neck}>{size => <PatternNeck {...size} shown={shown} />}</Sized>
            </ChordFollower>
            <Sized style={styles.waveform}>
              {size => <Waveform key={`${zoomed}`} {...size} zoomed={zoomed} />}
            </Sized>
          </View>
          <View style={layout.controls}>
            <Form ref={form} style={layout.form}>
              <MarkerControls />
              <SpeedAndPitch />
              <Aids onOpened={() => form.current?.scrollToEnd({animated: false})} />
            </Form>
            {landscape && transport}
          </View>
        </View>
      </MarkerDrag>
    </Screen>
  );
}

const styles = StyleSheet.create({
  neck: {flex: 5, marginHorizontal: GAP},
  waveform: {flex: 3, maxHeight: 220, minHeight: 80},
});

// The drawings take the room that the controls leave. Where that is too little, the controls scroll.
const upright = StyleSheet.create({
  page: {flex: 1},
  drawings: {flex: 1, gap: 2, minHeight: 270, paddingTop: 2},
  controls: {flexShrink: 1},
  form: {flex: 0, flexBasis: 'auto', flexGrow: 0, flexShrink: 1},
});

const sideways = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row'},
  drawings: {flex: 1, gap: 2, paddingTop: 2},
  controls: {maxWidth: 400, minWidth: 300, width: '44%'},
  form: {},
});
