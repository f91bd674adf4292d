import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Body, TARGET} from '../Primitives';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  /** Shows the label too, as part of the target. */
  showLabel?: boolean;
}

/** Drawn here because the platforms' switches are smaller than a thumb. */
export function Toggle({label, on, onChange, showLabel}: ToggleProps): ReactElement {
  const theme = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}
    >
      {showLabel && <Body style={styles.label}>{label}</Body>}
      <View style={[styles.rail, {backgroundColor: on ? theme.active : theme.track}]}>
        <View style={[styles.knob, on && styles.knobOn]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET,
    paddingHorizontal: 6,
  },
  pressed: {opacity: 0.7},
  label: {flexGrow: 1, flexShrink: 1},
  rail: {borderRadius: 15, height: 30, padding: 2, width: 50},
  knob: {backgroundColor: 'white', borderRadius: 13, height: 26, width: 26},
  knobOn: {alignSelf: 'flex-end'},
});
