import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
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
  onChange(value: Value): void;
  tabs?: boolean;
  /** Wraps into rows of this many. */
  columns?: number;
  textSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactElement {
  const {segments, columns, tabs} = props;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={props.label}
      style={[styles.row, columns !== undefined && styles.wrap, props.style]}
    >
      {segments.map(({value, label, spoken}) => (
        <Button
          key={value}
          grow
          role={tabs ? 'tab' : 'radio'}
          label={spoken ?? label}
          text={label}
          textSize={props.textSize}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
          style={columns !== undefined && {flexBasis: `${100 / (columns + 1) + 1}%`}}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: 4}, wrap: {flexWrap: 'wrap'}});
