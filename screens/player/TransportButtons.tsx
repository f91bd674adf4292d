import type {ReactElement, ReactNode} from 'react';
import {Button} from '../../controls/Button';
import {restart, togglePlay} from '../../flows/transport';
import {Row} from '../../Primitives';
import {playbackChanged} from '../../slices/playback';
import {selectSong} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';

/** Restart, play and mute, then the screen's own `children`. */
export function TransportButtons({children}: {children?: ReactNode}): ReactElement {
  const dispatch = useAppDispatch();
  const playing = useAppSelector(state => state.transport.playing);
  const muted = useAppSelector(state => state.playback.bassMuted);
  const hasStem = useAppSelector(state => selectSong(state)?.bassStemPath !== undefined);
  return (
    <Row>
      <Button label="Restart" icon="skip-previous" onPress={() => dispatch(restart())} />
      <Button
        grow
        primary
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? 'pause' : 'play'}
        onPress={() => dispatch(togglePlay())}
        style={{flexGrow: 3, minWidth: 56}}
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
      {children}
    </Row>
  );
}
