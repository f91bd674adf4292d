import {memo, type ReactElement} from 'react';
import {LabelledSlider} from '../../controls/LabelledSlider';
import {Segments} from '../../controls/Segments';
import {UNIT_LABELS} from '../../labels/units';
import type {EffectKind, Param} from '../../records/effectTable';
import {effectChanged} from '../../slices/effects';
import {useAppDispatch} from '../hooks';

interface ParamFieldProps {
  kind: EffectKind;
  name: string;
  param: Param;
  value: number;
}

/** The control for any row of the parameter table. */
export const ParamField = memo(function ParamFieldView({
  kind,
  name,
  param,
  value,
}: ParamFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const onChange = (next: number): void =>
    void dispatch(effectChanged({kind, params: {[name]: next}}));
  return 'choices' in param ? (
    <Segments label={param.label} segments={param.choices} textSize={15} {...{value, onChange}} />
  ) : (
    <LabelledSlider
      label={param.label}
      range={param}
      format={UNIT_LABELS[param.unit]}
      {...{value, onChange}}
    />
  );
});
