import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Body} from '../Primitives';
import {fractionOf, type SliderRange, stepped, stepsOf, valueAt} from './sliderScale';
import {SliderBar} from './SliderBar';
import {useDragReports} from './useDragReports';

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
  const reports = useDragReports<number>(onReleaseOnly ? setPreview : onChange);
  const onDrag = (fraction: number): void => reports.moved(valueAt(range, fraction));

  function onRelease(fraction: number): void {
    reports.stop();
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
