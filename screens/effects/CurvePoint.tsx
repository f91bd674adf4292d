import {memo, type ReactElement, useLayoutEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {shallowEqual, useStore} from 'react-redux';
import {useTheme} from 'styled-components/native';
import {adjustable} from '../../controls/assistive';
import {fractionOf, stepped, valueAt} from '../../controls/sliderScale';
import {useDragReports} from '../../controls/useDragReports';
import {UNIT_LABELS} from '../../labels/units';
import {TARGET} from '../../Primitives';
import {valuesOf} from '../../records/effectSlot';
import type {EffectKind, RangeParam} from '../../records/effectTable';
import {effectChanged, selectSlot} from '../../slices/effects';
import type {State} from '../../slices/root';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {Area, Scale} from './scales';

const DOT = 18;

/** The parameter that a point sets by moving one way, and where each of its values lies. */
export interface Travel extends Omit<Scale, 'ticks'> {
  name: string;
  param: RangeParam;
}

type Values = Readonly<Record<string, number>>;

interface CurvePointProps {
  kind: EffectKind;
  area: Area;
  /** A number fixes the point that far across. */
  across: Travel | number;
  up: Travel;
}

/** One way that a point moves, for a screen reader or a keyboard. */
function Adjuster({kind, travel: {name, param}}: {kind: EffectKind; travel: Travel}): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => valuesOf(selectSlot(state, kind))[name]);
  return (
    <View
      style={styles.adjuster}
      {...adjustable({
        label: `${param.label} point`,
        text: UNIT_LABELS[param.unit](value),
        fraction: fractionOf(param, value),
        onStep: direction =>
          dispatch(effectChanged({kind, params: {[name]: stepped(param, value, direction)}})),
      })}
    />
  );
}

function slid({param, ...scale}: Travel, from: number, by: number): number {
  return valueAt(param, fractionOf(param, scale.valueAt(scale.at(from) + by)));
}

/** A handle on a curve. It follows the finger at every frame, and the store less often. */
export const CurvePoint = memo(function CurvePointView({
  kind,
  area,
  across,
  up,
}: CurvePointProps): ReactElement {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const store = useStore<State>();
  const stored = (): Values => valuesOf(selectSlot(store.getState(), kind));
  const isFixed = typeof across === 'number';
  const placeOf = (values: Values): {x: number; y: number} => ({
    x: area.width * (isFixed ? across : across.at(values[across.name])),
    y: area.height * (1 - up.at(values[up.name])),
  });
  const [place] = useState(() => new Animated.ValueXY(placeOf(stored())));
  const heldFrom = useRef<Values | null>(null);
  useLayoutEffect(() => {
    let shown = {x: NaN, y: NaN};
    function follow(): void {
      const next = placeOf(stored());
      if (!heldFrom.current && !shallowEqual(next, shown)) {
        shown = next;
        place.setValue(next);
      }
    }
    follow();
    return store.subscribe(follow);
  });

  const change = (params: Values): void => void dispatch(effectChanged({kind, params}));
  const reports = useDragReports(change);
  function dragged({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): Values {
    const from = heldFrom.current ?? stored();
    return {
      [up.name]: slid(up, from[up.name], -translationY / area.height),
      ...(!isFixed && {[across.name]: slid(across, from[across.name], translationX / area.width)}),
    };
  }
  const pan = usePanGesture({
    // The point takes a touch before it has moved far enough for the list to scroll.
    minDistance: 0,
    onActivate: () => {
      heldFrom.current = stored();
    },
    onUpdate: event => {
      const values = dragged(event);
      place.setValue(placeOf(values));
      reports.moved(values);
    },
    onDeactivate: event => {
      const values = dragged(event);
      heldFrom.current = null;
      reports.stop();
      place.setValue(placeOf(values));
      change(values);
    },
  });

  return (
    <Animated.View style={[styles.anchor, {transform: place.getTranslateTransform()}]}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.target}>
          <View style={[styles.dot, {backgroundColor: theme.ink, borderColor: theme.accent}]} />
          {!isFixed && <Adjuster kind={kind} travel={across} />}
          <Adjuster kind={kind} travel={up} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: {left: -TARGET / 2, position: 'absolute', top: -TARGET / 2},
  target: {flexDirection: 'row', height: TARGET, width: TARGET},
  adjuster: {flex: 1},
  dot: {
    borderRadius: DOT / 2,
    borderWidth: 3,
    height: DOT,
    margin: (TARGET - DOT) / 2,
    position: 'absolute',
    width: DOT,
  },
});
