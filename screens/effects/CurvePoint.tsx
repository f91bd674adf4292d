import {memo, type ReactElement, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import styled from 'styled-components/native';
import type {Place} from '../../controls/adjustment';
import {adjustable} from '../../controls/assistive';
import {Grip} from '../../controls/Grip';
import {fractionOf, stepped, valueAt} from '../../controls/sliderScale';
import {useDragReports} from '../../controls/useDragReports';
import {UNIT_LABELS} from '../../labels/units';
import {TARGET} from '../../Primitives';
import {valuesOf} from '../../records/effectSlot';
import type {EffectKind, RangeParam} from '../../records/effectTable';
import {effectChanged, selectSlot} from '../../slices/effects';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {Area, Scale} from './scales';

const DOT = 18;

const Dot = styled.View`
  background-color: ${({theme}) => theme.ink};
  border: 3px solid ${({theme}) => theme.accent};
  border-radius: ${DOT / 2}px;
  height: ${DOT}px;
  margin: ${(TARGET - DOT) / 2}px;
  position: absolute;
  width: ${DOT}px;
`;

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

function slid({name, param, ...scale}: Travel, from: Values, by: number): Values {
  return {[name]: valueAt(param, fractionOf(param, scale.valueAt(scale.at(from[name]) + by)))};
}

/** A handle on a curve. It follows the finger at every frame, and the store less often. */
export const CurvePoint = memo(function CurvePointView({
  kind,
  area,
  across,
  up,
}: CurvePointProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFixed = typeof across === 'number';
  const travels = isFixed ? [up] : [across, up];
  const values = useAppSelector((state): Values => {
    const all = valuesOf(selectSlot(state, kind));
    return Object.fromEntries(travels.map(({name}) => [name, all[name]]));
  }, shallowEqual);
  const grabbedAt = useRef(values);
  const change = (params: Values): void => void dispatch(effectChanged({kind, params}));
  const reports = useDragReports(change);

  const placeOf = (each: Values): Place => ({
    x: area.width * (isFixed ? across : across.at(each[across.name])),
    y: area.height * (1 - up.at(each[up.name])),
  });
  function dragged({x, y}: Place, report: (next: Values) => void): Place {
    const next = {
      ...slid(up, grabbedAt.current, -y / area.height),
      ...(!isFixed && slid(across, grabbedAt.current, x / area.width)),
    };
    report(next);
    return placeOf(next);
  }

  return (
    <Grip
      at={placeOf(values)}
      onGrab={() => (grabbedAt.current = values)}
      onDrag={by => dragged(by, reports.moved)}
      onRelease={by => {
        reports.stop();
        return dragged(by, change);
      }}
    >
      <Dot />
      {/* A screen reader steps one value at a time, so each way has its own half. */}
      {travels.map(({name, param}) => (
        <View
          key={name}
          style={styles.adjuster}
          {...adjustable({
            label: `${param.label} point`,
            text: UNIT_LABELS[param.unit](values[name]),
            fraction: fractionOf(param, values[name]),
            onStep: direction => change({[name]: stepped(param, values[name], direction)}),
          })}
        />
      ))}
    </Grip>
  );
});

const styles = StyleSheet.create({adjuster: {flex: 1}});
