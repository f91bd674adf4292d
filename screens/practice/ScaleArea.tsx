import {type ComponentType, type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {Sized} from '../../controls/Sized';
import {GAP} from '../../Primitives';
import {type ScaleSelection, VIEW_MODES} from '../../records/scaleSelection';
import {PATTERNS} from '../../theory/patterns';
import {useAppSelector, useIsLandscape, useRoutes} from '../hooks';
import {FretboardControls} from '../neck/FretboardControls';
import {FretboardView} from '../neck/FretboardView';
import {SingleView} from '../neck/SingleView';
import {SummaryView} from '../neck/SummaryView';
import {patternOf, type ShownPattern, usePattern, type ViewProps} from '../neck/usePattern';
import {ZoomView} from '../neck/ZoomView';
import {type ContentProps, Layers} from './Layers';
import {PatternColumn, PatternRow} from './PatternControls';
import {useIsTight} from './useIsTight';

const VIEWS = {single: SingleView, summary: SummaryView, zoom: ZoomView, fretboard: FretboardView};

type PatternsProps = ViewProps & {Drawing: ComponentType<ViewProps>};
type PatternData = Omit<PatternsProps, 'shown'> & Pick<ShownPattern, 'settings' | 'octaveUpFrom'>;

function OnePattern({id, data}: ContentProps<number, PatternData>): ReactElement {
  const {Drawing, settings, octaveUpFrom, ...size} = data;
  return <Drawing {...size} shown={patternOf(settings, id, octaveUpFrom)} />;
}

/** Only the view on top keeps all five. */
function Patterns({
  Drawing,
  width,
  height,
  shown,
  all,
}: PatternsProps & {all: boolean}): ReactElement {
  const {settings, octaveUpFrom, pattern} = shown;
  const data = useMemo(
    () => ({Drawing, width, height, settings, octaveUpFrom}),
    [Drawing, width, height, settings, octaveUpFrom],
  );
  return <Layers ids={all ? PATTERNS : [pattern]} top={pattern} data={data} Content={OnePattern} />;
}

function Pane({
  id: mode,
  data: shown,
  settled,
}: ContentProps<ScaleSelection['viewMode'], ShownPattern>): ReactElement {
  const routes = useRoutes();
  const landscape = useIsLandscape();
  const tight = useIsTight();
  const Drawing = VIEWS[mode];
  const onePattern = mode === 'single' || mode === 'zoom';
  return (
    <View style={[styles.pane, onePattern && landscape && styles.beside]}>
      <Sized style={styles.fill}>
        {size =>
          onePattern ? (
            <Patterns {...size} {...{Drawing, shown}} all={settled} />
          ) : (
            <Drawing {...size} shown={shown} />
          )
        }
      </Sized>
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
}

export function ScaleArea(): ReactElement {
  const view = useAppSelector(state => state.scale.viewMode);
  return (
    <View style={styles.fill}>
      <Layers withControls ids={VIEW_MODES} top={view} data={usePattern()} Content={Pane} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pane: {flex: 1, gap: GAP, padding: GAP},
  beside: {flexDirection: 'row'},
});
