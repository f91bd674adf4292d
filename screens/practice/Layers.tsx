import {
  type ComponentType,
  memo,
  type ReactElement,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {Platform, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {ChordRootContext} from '../chords/ChordFollower';

// Long enough for the layer on top to be painted first.
const LAG_MS = 100;

export interface ContentProps<Id, Data> {
  id: Id;
  data: Data;
  /** It has been on top for a moment. Always so for plain drawings. */
  settled: boolean;
}

interface LayersProps<Id, Data> {
  ids: readonly Id[];
  top: Id;
  /** Keep its identity while it is the same. */
  data: Data;
  Content: ComponentType<ContentProps<Id, Data>>;
  /** The layers measure themselves and take focus. Plain drawings can be put away more cheaply. */
  withControls?: boolean;
}

interface LayerProps<Id, Data> extends ContentProps<Id, Data> {
  Content: ComponentType<ContentProps<Id, Data>>;
  cover: StyleProp<ViewStyle>;
}

function LayerView<Id, Data>({
  Content,
  cover,
  id,
  data,
  settled,
}: LayerProps<Id, Data>): ReactElement {
  const content = useMemo(() => <Content {...{id, data, settled}} />, [Content, id, data, settled]);
  return (
    <View aria-hidden={Boolean(cover)} collapsable={false} style={[styles.layer, cover]}>
      {/* This keeps a browser's focus out. It restyles the whole layer, so it waits too. */}
      <View {...(Platform.OS === 'web' && {inert: !settled})} style={styles.fill}>
        {content}
      </View>
    </View>
  );
}
const Layer = memo(LayerView) as typeof LayerView;

/**
 * Keeps every choice drawn, so that a tap or a pedal only uncovers one. The covered ones catch up
 * with the data and the chord a moment later.
 */
export function Layers<Id extends string | number, Data>(
  props: LayersProps<Id, Data>,
): ReactElement {
  const {ids, top, data, Content, withControls = false} = props;
  const root = useContext(ChordRootContext);
  const now = useMemo(() => ({top, data, root}), [top, data, root]);
  const [lagging, setLagging] = useState<typeof now | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLagging(now)), LAG_MS);
    return () => clearTimeout(timer);
  }, [now]);
  return (
    <>
      {ids.map(id => {
        const drawn = id === top ? now : lagging;
        return (
          drawn && (
            <ChordRootContext key={id} value={drawn.root}>
              <Layer
                {...{id, Content}}
                data={drawn.data}
                cover={id !== top && (withControls ? styles.covered : styles.putAway)}
                settled={!withControls || id === (lagging ?? now).top}
              />
            </ChordRootContext>
          )
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // A browser then keeps the picture of a layer that only fades.
  layer: {...StyleSheet.absoluteFill, ...Platform.select<object>({web: {willChange: 'opacity'}})},
  covered: Platform.select<ViewStyle>({
    web: {opacity: 0, zIndex: -1},
    default: {opacity: 0, pointerEvents: 'none'},
  }),
  // A phone would hold a bitmap for each drawing that is only faded.
  putAway: Platform.select<ViewStyle>({web: {opacity: 0}, default: {display: 'none'}}),
});
