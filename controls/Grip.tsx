import {type ReactElement, useLayoutEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {TARGET} from '../Primitives';
import type {GripProps} from './adjustment';

/** A target that is dragged about its parent, without a redraw for each move. */
export function Grip({at, onGrab, onDrag, onRelease, children}: GripProps): ReactElement {
  const [place] = useState(() => new Animated.ValueXY(at));
  const held = useRef(false);
  useLayoutEffect(() => {
    if (!held.current) {
      place.setValue(at);
    }
  });
  const pan = usePanGesture({
    // It takes the touch before that has moved far enough for a list to scroll.
    minDistance: 0,
    onActivate: () => {
      held.current = true;
      onGrab();
    },
    onUpdate: ({translationX: x, translationY: y}) => place.setValue(onDrag({x, y})),
    onDeactivate: ({translationX: x, translationY: y}) => {
      held.current = false;
      place.setValue(onRelease({x, y}));
    },
  });
  return (
    <Animated.View style={[styles.anchor, {transform: place.getTranslateTransform()}]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.target}>
          {children}
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {left: -TARGET / 2, position: 'absolute', top: -TARGET / 2},
  target: {flexDirection: 'row', height: TARGET, width: TARGET},
});
