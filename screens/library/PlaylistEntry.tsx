import {memo, type ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from 'styled-components/native';
import {Icon} from '../../controls/Icon';
import {moveInPlaylist, removeFromPlaylist} from '../../flows/playlists';
import {TARGET} from '../../Primitives';
import {useAppDispatch, useAppSelector} from '../hooks';
import {SongRow} from './SongRow';
import type {RowGrip} from './useRowDrag';

interface PlaylistEntryProps {
  slot: number;
  id: string;
  index: number;
  isLast: boolean;
  grip: RowGrip;
  held: boolean;
  /** How far it has stepped aside for the row that is held. */
  shift: number;
  onPlay(index: number, isDoubtful: boolean): void;
}

// Apart, so that a drag redraws only the rows that it passes.
export const PlaylistEntry = memo(function PlaylistEntryView({
  slot,
  id,
  index,
  isLast,
  grip,
  held,
  shift,
  onPlay,
}: PlaylistEntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const isDoubtful = useAppSelector(state => state.songs[id]?.availability !== 'available');
  const move = (by: number): void => dispatch(moveInPlaylist(slot, id, by));
  const pan = usePanGesture({
    activeOffsetY: [-3, 3],
    onUpdate: ({translationY}) => grip.onDrag(index, translationY),
    onDeactivate: ({canceled}) => {
      const by = grip.onDrop();
      if (!canceled) {
        move(by);
      }
    },
  });
  const translateY = held ? grip.offset : shift;
  return (
    <Animated.View
      onLayout={({nativeEvent}) => grip.onMeasure(nativeEvent.layout.height)}
      style={[styles.row, {transform: [{translateY}]}, held && {backgroundColor: theme.panel}]}
    >
      <GestureDetector gesture={pan}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="drag-horizontal-variant" />
        </View>
      </GestureDetector>
      <SongRow
        id={id}
        onPress={() => onPlay(index, isDoubtful)}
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
            disabled: isLast,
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
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  handle: {alignItems: 'center', justifyContent: 'center', width: TARGET},
});
