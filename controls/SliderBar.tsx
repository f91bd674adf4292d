import Slider from '@react-native-community/slider';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {adjustable} from './assistive';
import type {SliderBarProps} from './adjustment';

/**
 * A slider over 0 to 1. It works in whole steps, which every platform's slider keeps exact.
 * Its height is set by our patch, since a style reaches only the library's wrapper.
 */
export function SliderBar({steps, onDrag, onRelease, ...adjustment}: SliderBarProps): ReactElement {
  const theme = useTheme();
  // Feeding values back during a drag makes a native thumb stutter.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const step = Math.round(adjustment.fraction * steps);
  return (
    <View {...adjustable(adjustment)}>
      <Slider
        aria-hidden
        tapToSeek
        step={1}
        // From 1, because the slider takes a value of 0 for no value.
        minimumValue={1}
        maximumValue={steps + 1}
        value={(heldAt ?? step) + 1}
        onSlidingStart={() => setHeldAt(step)}
        onValueChange={value => onDrag((value - 1) / steps)}
        onSlidingComplete={value => {
          setHeldAt(null);
          onRelease((value - 1) / steps);
        }}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.track}
        thumbTintColor={theme.ink}
      />
    </View>
  );
}
