import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Panel, Row} from '../../Primitives';
import {selectSong} from '../../slices/selectors';
import {useAppSelector, useIsLandscape, useRoutes} from '../hooks';
import {PositionSlider} from './PositionSlider';
import {SkipButtons} from './SkipButtons';
import {SongHeading} from './SongHeading';
import {TransportButtons} from './TransportButtons';

export function PlayerBar(): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const roomy = useWindowDimensions().width >= 720;
  const title = useAppSelector(state => selectSong(state)?.title);
  const durationMs = useAppSelector(state => selectSong(state)?.durationMs ?? 0);
  const queued = useAppSelector(state => state.transport.queue !== null);
  const loading = useAppSelector(
    ({songs, transport}) => transport.loadingId && songs[transport.loadingId]?.title,
  );
  if (title === undefined) {
    const text = loading ? `Opening ${loading}…` : 'Choose a loop or song';
    return (
      <Panel>
        <Button label={text} text={text} icon="play" onPress={() => routes.navigate('Library')} />
      </Panel>
    );
  }
  const heading = <SongHeading title={loading ? `Opening ${loading}…` : title} />;
  const slider = <PositionSlider durationMs={durationMs} showTime={roomy || !landscape} />;
  return landscape ? (
    <Panel>
      <Row>
        <View style={styles.heading}>{heading}</View>
        {/* On the narrowest phones, the waveform on Player stands in for the slider. */}
        {(roomy || !queued) && <View style={styles.slider}>{slider}</View>}
        {queued && <SkipButtons />}
        <TransportButtons />
      </Row>
    </Panel>
  ) : (
    <Panel style={styles.upright}>
      {heading}
      <Row>
        <View style={styles.slider}>{slider}</View>
        {queued && <SkipButtons />}
      </Row>
      <TransportButtons />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1.5},
  slider: {flex: 1},
  upright: {gap: 2, paddingTop: 2},
});
