import {type ReactElement, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';
import {Icon} from '../../controls/Icon';
import {moveInPlaylist, removeFromPlaylist} from '../../flows/playlists';
import {TARGET} from '../../Primitives';
import {useAppDispatch} from '../hooks';
import {SongRow} from './SongRow';

export interface Drag {
  from: number;
  to: number;
}

interface PlaylistEntryProps {
  slot: number;
  id: string;
  index: number;
  count: number;
  drag: Drag | null;
  onDrag(drag: Drag | null): void;
  onPress(): void;
}

/** How many rows this one steps aside for the row that is being dragged. */
function displacement(index: number, {from, to}: Drag): number {
  return Number(index >= to && index < from) - Number(index <= to && index > from);
}

export function PlaylistEntry({
  slot,
  id,
  index,
  count,
  drag,
  onDrag,
  onPress,
}: PlaylistEntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const height = useRef(1);
  const [offset] = useState(() => new Animated.Value(0));
  const move = (by: number): void => dispatch(moveInPlaylist(slot, id, by));
  const target = (dy: number): number =>
    Math.max(0, Math.min(count - 1, index + Math.round(dy / height.current)));
  const pan = usePanGesture({
    activeOffsetY: [-3, 3],
    onUpdate: ({translationY}) => {
      offset.setValue(translationY);
      if (target(translationY) !== drag?.to) {
        onDrag({from: index, to: target(translationY)});
      }
    },
    onDeactivate: ({translationY, canceled}) => {
      offset.setValue(0);
      onDrag(null);
      if (!canceled) {
        move(target(translationY) - index);
      }
    },
  });
  const held = drag?.from === index;
  const translateY = drag && !held ? displacement(index, drag) * height.current : offset;
  return (
    <Animated.View
      onLayout={({nativeEvent}) => (height.current = nativeEvent.layout.height || height.current)}
      style={[styles.row, {transform: [{translateY}]}, held && {backgroundColor: theme.panel}]}
    >
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="drag-horizontal-variant" />
        </View>
      </GestureDetector>
      <SongRow
        id={id}
        onPress={onPress}
        actions={[
          {
            label: 'Move up',
            icon: 'arrow-up',
            repeats: true,
            disabled: index === 0,
            onPress: () => move(-1),
          },
          {
            label: 'Move down',
            icon: 'arrow-down',
            repeats: true,
            disabled: index === count - 1,
            onPress: () => move(1),
          },
          {
            label: 'Remove from playlist',
            icon: 'playlist-remove',
            destructive: true,
            onPress: () => dispatch(removeFromPlaylist(slot, id)),
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  handle: {alignItems: 'center', justifyContent: 'center', width: TARGET},
});
