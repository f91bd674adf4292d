import type {ReactElement, ReactNode} from 'react';
import {Pressable, type StyleProp, StyleSheet, Text, View, type ViewStyle} from 'react-native';
import {useTheme} from 'styled-components/native';
import {TARGET, TYPE, type TypeSize} from '../Primitives';
import {Icon, type IconName} from './Icon';

interface HeadingButtonProps {
  /** What a screen reader says. */
  label: string;
  title: string;
  icon: IconName;
  onPress(): void;
  textSize?: TypeSize;
  style?: StyleProp<ViewStyle>;
  /** The line under the title. */
  children?: ReactNode;
}

/** A name that opens the screen where it is chosen. */
export function HeadingButton(props: HeadingButtonProps): ReactElement {
  const {ink} = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      onPress={props.onPress}
      style={({pressed}) => [styles.target, pressed && styles.pressed, props.style]}
    >
      <View style={styles.line}>
        <Text
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
          style={[styles.title, {color: ink, fontSize: props.textSize ?? TYPE.body}]}
        >
          {props.title}
        </Text>
        <Icon name={props.icon} size={22} />
      </View>
      {props.children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', minHeight: TARGET, paddingLeft: 4},
  pressed: {opacity: 0.6},
  line: {alignItems: 'center', flexDirection: 'row'},
  title: {flexShrink: 1, fontWeight: '500'},
});
