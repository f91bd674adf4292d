import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {Size} from '../../controls/Sized';
import type {FretSpan, Position} from '../../theory/neck';
import {Board} from './Board';
import {Dots} from './Dots';
import {Notes, type NotesProps} from './Notes';
import {RootRings} from './RootRings';
import {useGeometry} from './useGeometry';

interface NeckProps extends Size, FretSpan, NotesProps {
  /** Shows the strings' names. */
  named?: boolean;
  shaded?: FretSpan;
  /** Drawn as faint circles: the scale around a pattern, or hidden notes. */
  faint?: readonly Position[];
}

/** Every view of a scale is drawn by this. Each layer redraws only for what it shows. */
export const Neck = memo(function NeckView(props: NeckProps): ReactElement {
  const {width, height, shaded, faint, settings, notes, hidden, onNote} = props;
  const theme = useTheme();
  const geometry = useGeometry({...props, ...settings});
  return (
    <View style={{width, height}}>
      <Board geometry={geometry} shaded={shaded}>
        {faint && (
          <Dots
            geometry={geometry}
            places={faint}
            size={geometry.noteSize * 0.45}
            fill={theme.wood}
            stroke={theme.track}
            strokeWidth={1.5}
          />
        )}
      </Board>
      <Notes {...{geometry, settings, notes, hidden, onNote}} />
      <RootRings {...{geometry, settings}} taken={notes} />
    </View>
  );
});
