import {memo, type ReactElement, startTransition, useContext, useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Measured} from '../../controls/Measured';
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
      <Measured style={styles.fill}>{size => <Drawing {...size} shown={shown} />}</Measured>
      {onePattern &&
        (landscape ? <PatternColumn {...{shown, tight}} /> : <PatternRow shown={shown} />)}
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

/** All four views stay drawn, so that a tab or a pedal only uncovers one. The hidden ones lag, and ring no chord. */
export function ScaleArea(): ReactElement {
  const current = useAppSelector(state => state.scale.viewMode);
  const shown = usePattern();
  const root = useContext(ChordRootContext);
  const [lagging, setLagging] = useState<ShownPattern | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setLagging(shown)), LAG_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <View style={styles.fill}>
      {VIEW_MODES.map(mode => {
        const covered = mode !== current;
        const pattern = covered ? lagging : shown;
        return (
          <View
            key={mode}
            aria-hidden={covered}
            collapsable={false}
            style={[StyleSheet.absoluteFill, covered && styles.covered]}
          >
            <ChordRootContext value={covered ? null : root}>
              {pattern && <Pane mode={mode} shown={pattern} />}
            </ChordRootContext>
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
  // Only `visibility` keeps a browser's focus out too.
  covered: Platform.select<object>({
    web: {visibility: 'hidden'},
    default: {opacity: 0, pointerEvents: 'none'},
  }),
});
