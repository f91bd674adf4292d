import {
  memo,
  type ReactElement,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Sized} from '../../controls/Sized';
import {GAP} from '../../Primitives';
import {type ScaleSelection, VIEW_MODES} from '../../records/scaleSelection';
import {ChordRootContext} from '../chords/ChordFollower';
import {useAppSelector, useIsLandscape, useRoutes} from '../hooks';
import {FretboardControls} from '../neck/FretboardControls';
import {FretboardView} from '../neck/FretboardView';
import {SingleView} from '../neck/SingleView';
import {SummaryView} from '../neck/SummaryView';
import {type ShownPattern, usePattern} from '../neck/usePattern';
import {ZoomView} from '../neck/ZoomView';
import {PatternColumn, PatternRow} from './PatternControls';
import {useIsTight} from './useIsTight';

// Long enough for the view on top to be painted first.
const LAG_MS = 100;

const VIEWS = {single: SingleView, summary: SummaryView, zoom: ZoomView, fretboard: FretboardView};

const Pane = memo(function PaneView({
  mode,
  shown,
}: {
  mode: ScaleSelection['viewMode'];
  shown: ShownPattern;
}): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const tight = useIsTight();
  const Drawing = VIEWS[mode];
  const onePattern = mode === 'single' || mode === 'zoom';
  return (
    <View style={[styles.pane, onePattern && landscape && styles.beside]}>
      <Sized style={styles.fill}>{size => <Drawing {...size} shown={shown} />}</Sized>
      {onePattern &&
        (landscape ? (
          <PatternColumn pattern={shown.pattern} tight={tight} />
        ) : (
          <PatternRow pattern={shown.pattern} />
        ))}
      {mode === 'fretboard' && (
        <FretboardControls>
          <Button
            label="Open the fretboard full screen"
            icon="arrow-expand"
            onPress={() => routes.navigate('Fretboard')}
          />
        </FretboardControls>
      )}
    </View>
  );
});

/** Keeps a browser's focus out of a covered view. That restyles all of it, so it waits for the lag. */
const focusLock = (inert: boolean): object => (Platform.OS === 'web' ? {inert} : {});

/** All four views stay drawn, so that a tab or a pedal only uncovers one. The covered ones lag. */
export function ScaleArea(): ReactElement {
  const view = useAppSelector(state => state.scale.viewMode);
  const shown = usePattern();
  const root = useContext(ChordRootContext);
  const now = useMemo(() => ({view, shown, root}), [view, shown, root]);
  const [lagging, setLagging] = useState<typeof now | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLagging(now)), LAG_MS);
    return () => clearTimeout(timer);
  }, [now]);
  return (
    <View style={styles.fill}>
      {VIEW_MODES.map(mode => {
        const covered = mode !== view;
        const drawn = covered ? lagging : now;
        return (
          <View
            key={mode}
            aria-hidden={covered}
            collapsable={false}
            style={[StyleSheet.absoluteFill, styles.layer, covered && styles.covered]}
          >
            {drawn && (
              <View {...focusLock(mode !== (lagging ?? now).view)} style={styles.fill}>
                <ChordRootContext value={drawn.root}>
                  <Pane mode={mode} shown={drawn.shown} />
                </ChordRootContext>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pane: {flex: 1, gap: GAP, padding: GAP},
  beside: {flexDirection: 'row'},
  layer: Platform.select<object>({web: {willChange: 'opacity'}, default: {}}),
  covered: Platform.select<object>({
    web: {opacity: 0, zIndex: -1},
    default: {opacity: 0, pointerEvents: 'none'},
  }),
});
