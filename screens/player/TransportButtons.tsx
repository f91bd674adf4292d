import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../controls/Button';
import {skipBack} from '../../flows/skipBack';
import {restart, togglePlay} from '../../flows/transport';
import {Row} from '../../Primitives';
import {playbackChanged} from '../../slices/playback';
import {selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector, useRoutes} from '../hooks';

/** Restart, play, mute and the way to Effects. */
export function TransportButtons({withSkipBack}: {withSkipBack?: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const onEffects = useRoute().name === 'Effects';
  const playing = useAppSelector(state => state.transport.playing);
  const muted = useAppSelector(state => state.playback.bassMuted);
  const hasStem = useAppSelector(state => selectSong(state)?.bassStemPath !== undefined);
  return (
    <Row>
      <Button label="Restart" icon="restart" onPress={() => dispatch(restart())} />
      {withSkipBack && <Button label="Back 5 s" text="−5 s" onPress={() => dispatch(skipBack())} />}
      <Button
        grow
        primary
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? 'pause' : 'play'}
        onPress={() => dispatch(togglePlay())}
        style={styles.play}
      />
      {hasStem && (
        <Button
          grow
          label="Mute bass"
          text="Mute bass"
          selected={muted}
          onPress={() => dispatch(playbackChanged({bassMuted: !muted}))}
        />
      )}
      {!onEffects && (
        <Button
          label="Effects"
          icon="tune-vertical"
          onPress={() => routes.navigate('Effects', undefined, {pop: true})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({play: {flexGrow: 3, minWidth: 56}});
