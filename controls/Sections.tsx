import {type ReactElement, type ReactNode, useLayoutEffect, useRef} from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {useTheme} from 'styled-components/native';
import {COLUMN, GAP} from '../Primitives';

interface SectionsProps<Key> {
  /** Stands above the first section. */
  lead: ReactNode;
  keys: readonly Key[];
  /** The one section that shows its body. */
  open: Key | null;
  /** Puts the body beside its head, where there is no room below. */
  beside: boolean;
  renderHead(key: Key): ReactNode;
  renderBody(key: Key): ReactNode;
}

// A browser pins a head within its parent. A phone pins it until the list's next head arrives.
const NESTED = Platform.OS === 'web';
const PINNED = NESTED && ({position: 'sticky', top: 0, zIndex: 1} as unknown as ViewStyle);

/** Rows that expand in place. The open one goes to the top, and its head stays while its body scrolls. */
export function Sections<Key extends string>({
  lead,
  keys,
  open,
  beside,
  renderHead,
  renderBody,
}: SectionsProps<Key>): ReactElement {
  const theme = useTheme();
  const list = useRef<ScrollView>(null);
  const toShow = useRef<Key | null>(null);
  useLayoutEffect(() => {
    toShow.current = open;
  }, [open, beside]);

  function partsOf(key: Key): ReactElement[] {
    const isOpen = key === open;
    function onLayout({nativeEvent}: LayoutChangeEvent): void {
      if (key === toShow.current) {
        toShow.current = null;
        list.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
      }
    }
    const parts = [
      <View
        key={`${key} head`}
        onLayout={NESTED ? undefined : onLayout}
        style={[
          isOpen && beside ? styles.left : styles.whole,
          isOpen && PINNED,
          {backgroundColor: theme.ground},
        ]}
      >
        {renderHead(key)}
      </View>,
      <View key={`${key} body`} style={isOpen && beside ? styles.right : styles.whole}>
        {isOpen && renderBody(key)}
      </View>,
      <View key={`${key} rule`} style={[styles.rule, {backgroundColor: theme.rule}]} />,
    ];
    return NESTED
      ? [
          <View key={key} onLayout={onLayout} style={[styles.whole, styles.flow]}>
            {parts}
          </View>,
        ]
      : parts;
  }

  return (
    <ScrollView
      ref={list}
      contentContainerStyle={[styles.content, styles.flow]}
      stickyHeaderIndices={NESTED ? undefined : keys.map((_, index) => 1 + 3 * index)}
    >
      <View style={styles.whole}>{lead}</View>
      {keys.flatMap(partsOf)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...COLUMN, paddingHorizontal: GAP},
  flow: {alignItems: 'flex-start', flexDirection: 'row', flexWrap: 'wrap'},
  whole: {width: '100%'},
  left: {width: '46%'},
  // A little short of the rest, so that rounding cannot wrap it.
  right: {marginLeft: 'auto', width: '53%'},
  rule: {height: 1, width: '100%'},
});
