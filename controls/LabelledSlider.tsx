import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Body, Row} from '../Primitives';
import {fractionOf, type SliderRange, stepped, stepsOf, valueAt} from './sliderScale';
import {Track} from './Track';

interface LabelledSliderProps {
  label: string;
  range: SliderRange;
  value: number;
  format(value: number): string;
  onChange(value: number): void;
  /** Reports only when the finger lifts; the label still follows it. */
  onReleaseOnly?: boolean;
}

const Captions = styled(Row)`
  justify-content: space-between;
  margin-bottom: -8px;
  padding: 0 6px;
`;

export function LabelledSlider({
  label,
  range,
  value,
  format,
  onChange,
  onReleaseOnly,
}: LabelledSliderProps): ReactElement {
  const [preview, setPreview] = useState<number | null>(null);
  const text = format(preview ?? value);
  return (
    <View>
      <Captions aria-hidden>
        <Body>{label}</Body>
        <Body>{text}</Body>
      </Captions>
      <Track
        label={label}
        text={text}
        steps={stepsOf(range)}
        fraction={fractionOf(range, value)}
        onStep={direction => onChange(stepped(range, value, direction))}
        onDrag={fraction => (onReleaseOnly ? setPreview : onChange)(valueAt(range, fraction))}
        onRelease={fraction => {
          setPreview(null);
          onChange(valueAt(range, fraction));
        }}
      />
    </View>
  );
}
