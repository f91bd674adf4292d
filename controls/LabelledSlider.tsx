import {type ReactElement, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Body} from '../Primitives';
import {fractionOf, type SliderRange, stepped, stepsOf, valueAt} from './sliderScale';
import {SliderBar} from './SliderBar';

// Often enough to sound continuous, since the audio glides between values.
const REPORT_EVERY_MS = 80;

interface LabelledSliderProps {
  label: string;
  range: SliderRange;
  value: number;
  format(value: number): string;
  onChange(value: number): void;
  /** Reports only when the finger lifts; the label still follows it. */
  onReleaseOnly?: boolean;
}

export function LabelledSlider({
  label,
  range,
  value,
  format,
  onChange,
  onReleaseOnly,
}: LabelledSliderProps): ReactElement {
  const [preview, setPreview] = useState<number | null>(null);
  const drag = useRef<{value: number; timer?: ReturnType<typeof setTimeout>}>({value}).current;
  useEffect(() => () => clearTimeout(drag.timer), [drag]);

  function onDrag(fraction: number): void {
    drag.value = valueAt(range, fraction);
    drag.timer ??= setTimeout(() => {
      drag.timer = undefined;
      (onReleaseOnly ? setPreview : onChange)(drag.value);
    }, REPORT_EVERY_MS);
  }

  function onRelease(fraction: number): void {
    clearTimeout(drag.timer);
    drag.timer = undefined;
    setPreview(null);
    onChange(valueAt(range, fraction));
  }

  const text = format(preview ?? value);
  return (
    <View>
      <View aria-hidden style={styles.captions}>
        <Body>{label}</Body>
        <Body>{text}</Body>
      </View>
      <SliderBar
        {...{label, text, onDrag, onRelease}}
        steps={stepsOf(range)}
        fraction={fractionOf(range, value)}
        onStep={direction => onChange(stepped(range, value, direction))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -8,
    paddingHorizontal: 6,
  },
});
