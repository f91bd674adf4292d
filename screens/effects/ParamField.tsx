import type {ReactElement} from 'react';
import {LabelledSlider} from '../../controls/LabelledSlider';
import {Segments} from '../../controls/Segments';
import {UNIT_LABELS} from '../../labels/units';
import {valuesOf} from '../../records/effectSlot';
import type {EffectKind, Param} from '../../records/effectTable';
import {effectChanged, selectSlot} from '../../slices/effects';
import {useAppDispatch, useAppSelector} from '../hooks';

interface ParamFieldProps {
  kind: EffectKind;
  name: string;
  param: Param;
}

/** The control for any row of the parameter table. */
export function ParamField({kind, name, param}: ParamFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => valuesOf(selectSlot(state, kind))[name]);
  const onChange = (next: number): void =>
    void dispatch(effectChanged({kind, params: {[name]: next}}));
  return 'choices' in param ? (
    <Segments label={param.label} segments={param.choices} {...{value, onChange}} />
  ) : (
    <LabelledSlider
      label={param.label}
      range={param}
      format={UNIT_LABELS[param.unit]}
      {...{value, onChange}}
    />
  );
}
