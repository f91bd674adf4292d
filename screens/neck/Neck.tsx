import {memo, type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import type {Size} from '../../controls/Measured';
import type {FretSpan} from '../../theory/neck';
import {Board} from './Board';
import {geometryOf} from './geometry';
import {Notes, type NotesProps} from './Notes';
import {RootRings} from './RootRings';

interface NeckProps extends Size, FretSpan, NotesProps {
  /** Shows the strings' names. */
  named?: boolean;
  shaded?: FretSpan;
}

/** Every view of a scale is drawn by this. Each layer redraws only for what it shows. */
export const Neck = memo(function NeckView(props: NeckProps): ReactElement {
  const {width, height, from, to, named, shaded, ...marks} = props;
  const {settings, notes, faint = [], map, onNote} = marks;
  const {strings, leftHanded} = settings;
  const {accent} = useTheme();
  const geometry = useMemo(
    () => geometryOf({width, height, from, to, named, strings, leftHanded}),
    [width, height, from, to, named, strings, leftHanded],
  );
  return (
    <View aria-hidden={map} style={{width, height}}>
      <Board geometry={geometry} />
      {shaded && (
        <View
          style={[
            styles.shade,
            {...geometry.across(shaded), height: geometry.boardHeight, backgroundColor: accent},
          ]}
        />
      )}
      <Notes {...marks} geometry={geometry} />
      {/* A ring must not give away the name of a note that was hidden. */}
      {!map && (
        <RootRings {...{settings, geometry}} taken={onNote ? [...notes, ...faint] : notes} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({shade: {opacity: 0.28, position: 'absolute'}});
