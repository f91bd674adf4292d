import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {type Segment, Segments} from '../../controls/Segments';
import type {TypeSize} from '../../Primitives';
import type {ScaleSelection} from '../../records/scaleSelection';
import {scaleChanged} from '../../slices/scale';
import {SCALE_TYPE_NAMES} from '../../labels/music';
import {PATTERNS} from '../../theory/patterns';
import {SCALE_TYPES} from '../../theory/scales';
import {useAppDispatch, useAppSelector} from '../hooks';

type Field = 'type' | 'pattern' | 'strings' | 'labelStyle' | 'viewMode';

const OPTIONS: {
  [Name in Field]: {
    label: string;
    segments: Segment<ScaleSelection[Name]>[];
    columns?: number;
    tabs?: boolean;
  };
} = {
  type: {
    label: 'Scale type',
    columns: 2,
    segments: SCALE_TYPES.map(value => ({value, label: SCALE_TYPE_NAMES[value]})),
  },
  pattern: {
    label: 'Pattern',
    segments: PATTERNS.map(value => ({value, label: String(value), spoken: `Pattern ${value}`})),
  },
  strings: {
    label: 'Strings',
    columns: 2,
    segments: [
      {value: 4, label: '4 strings'},
      {value: 5, label: '5 strings'},
    ],
  },
  labelStyle: {
    label: 'Note labels',
    columns: 2,
    segments: [
      {value: 'name', label: 'Note names'},
      {value: 'degree', label: 'Degrees'},
    ],
  },
  viewMode: {
    label: 'View',
    tabs: true,
    segments: [
      {value: 'single', label: 'Single'},
      {value: 'summary', label: 'Summary'},
      {value: 'zoom', label: 'Zoom'},
      {value: 'fretboard', label: 'Fretboard'},
    ],
  },
};

interface ScaleOptionProps {
  field: Field;
  textSize?: TypeSize;
  style?: StyleProp<ViewStyle>;
}

export function ScaleSegments({
  field,
  ...props
}: ScaleOptionProps & {value: string | number}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Segments<string | number>
      {...OPTIONS[field]}
      {...props}
      onChange={next => dispatch(scaleChanged({[field]: next}))}
    />
  );
}

/** The choices for one field of the scale selection. */
export function ScaleOption(props: ScaleOptionProps): ReactElement {
  return <ScaleSegments {...props} value={useAppSelector(state => state.scale[props.field])} />;
}
