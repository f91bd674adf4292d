import {memo, type ReactElement, useCallback, useLayoutEffect, useRef} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import type {TypeSize} from '../Primitives';
import {Button} from './Button';

export interface Segment<Value> {
  value: Value;
  label: string;
  spoken?: string;
}

interface SegmentsProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  tabs?: boolean;
  /** Takes as many rows as its labels need, so that none is out of sight. */
  wraps?: boolean;
  /** Wraps into rows of this many. */
  columns?: number;
  textSize?: TypeSize;
  style?: StyleProp<ViewStyle>;
}

interface ChoiceProps
  extends
    Segment<string | number>,
    Pick<SegmentsProps<never>, 'tabs' | 'wraps' | 'columns' | 'textSize'> {
  selected: boolean;
  onChoose(value: string | number): void;
}

// Apart, so that a change redraws two buttons and not the row.
const Choice = memo(function ChoiceView({
  value,
  label,
  spoken,
  tabs,
  wraps,
  columns,
  onChoose,
  ...rest
}: ChoiceProps): ReactElement {
  return (
    <Button
      grow
      {...rest}
      role={tabs ? 'tab' : 'radio'}
      label={spoken ?? label}
      text={label}
      onPress={() => onChoose(value)}
      style={[
        wraps && styles.even,
        columns !== undefined && {flexBasis: `${100 / (columns + 1) + 1}%`},
      ]}
    />
  );
});

export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactElement {
  const {segments, wraps, columns, tabs, textSize} = props;
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });
  const onChoose = useCallback(
    (value: string | number) => latest.current.onChange(value as Value),
    [],
  );
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={props.label}
      style={[styles.row, (wraps || columns !== undefined) && styles.wrap, props.style]}
    >
      {segments.map(segment => (
        <Choice
          key={segment.value}
          {...segment}
          {...{tabs, wraps, columns, textSize, onChoose}}
          selected={segment.value === props.value}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 4},
  wrap: {flexWrap: 'wrap'},
  even: {minWidth: 80},
});
