import {type ReactElement, type ReactNode, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface SizedProps {
  style?: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Takes the room that `style` gives it, and tells a drawing how much that is. */
export function Sized({style, children}: SizedProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={style}
      onLayout={({nativeEvent: {layout}}) => {
        // A covered screen measures 0 in a browser; keep the drawing for when it comes back.
        if (layout.width > 0 && (layout.width !== size?.width || layout.height !== size.height)) {
          setSize({width: layout.width, height: layout.height});
        }
      }}
    >
      <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
    </View>
  );
}
