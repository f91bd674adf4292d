import type {ReactElement} from 'react';
import {Platform, Pressable, type StyleProp, StyleSheet, Text, type ViewStyle} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TARGET, TYPE, type TypeSize} from '../Primitives';
import {toggleState} from './assistive';
import {Icon, type IconName} from './Icon';
import {useVanishingGuard} from './TapGuard';

interface ButtonProps {
  /** What a screen reader says. */
  label: string;
  text?: string;
  icon?: IconName;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes it a toggle or, with `role`, one of a set. The selected one is filled. */
  selected?: boolean;
  role?: 'radio' | 'tab';
  /** Filled, as a screen's main action. */
  primary?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Shares a row's spare width. */
  grow?: boolean;
  textSize?: TypeSize;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const {label, text, icon, selected, role, disabled, textSize = TYPE.detail} = props;
  const theme = useTheme();
  const notePress = useVanishingGuard();
  const canWrap = text?.includes(' ');
  const filled = selected || props.primary;
  const outline = props.destructive ? theme.danger : theme.accent;
  const color = filled ? theme.onAccent : theme.ink;
  return (
    <Pressable
      role={role ?? 'button'}
      aria-label={label}
      {...(role === 'tab'
        ? {'aria-selected': selected}
        : role
          ? {'aria-checked': selected}
          : toggleState(selected))}
      disabled={disabled}
      onPress={() => {
        notePress();
        props.onPress?.();
      }}
      onLongPress={props.onLongPress}
      style={({pressed}) => [
        styles.frame,
        props.grow && styles.grow,
        // A phone scales text to fit, but a browser would cut a lone word short.
        props.grow && (Platform.OS !== 'web' || canWrap) && styles.shrink,
        {
          borderColor: outline,
          backgroundColor: filled ? outline : pressed ? theme.rule : 'transparent',
        },
        {opacity: disabled ? 0.4 : pressed ? 0.7 : 1},
        props.style,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      {text !== undefined && (
        <Text
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          numberOfLines={canWrap ? 2 : 1}
          style={[styles.text, {color, fontSize: textSize}]}
        >
          {text}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: 4,
    borderWidth: 2,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 5,
  },
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  text: {flexShrink: 1, fontWeight: '500', textAlign: 'center'},
});
