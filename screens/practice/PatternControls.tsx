import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {GAP, Heading, TYPE} from '../../Primitives';
import {octaveChanged, patternStepped} from '../../slices/scale';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectPattern} from '../neck/usePattern';
import {ScaleSegments} from './ScaleOption';

// Like the steps, it keeps out of the redraw for a new pattern unless its own look changes.
const OctaveButton = memo(function OctaveButtonView(): ReactElement {
  const dispatch = useAppDispatch();
  const raised = useAppSelector(state => selectPattern(state).raised);
  const fits = useAppSelector(state => selectPattern(state).canRaise);
  return (
    <Button
      label="Octave up"
      text="Octave up"
      selected={raised}
      disabled={!fits}
      onPress={() => dispatch(octaveChanged(!raised))}
      style={styles.octave}
    />
  );
});

export function PatternRow({pattern}: {pattern: number}): ReactElement {
  return (
    <View style={styles.row}>
      <ScaleSegments field="pattern" value={pattern} textSize={TYPE.body} style={styles.grow} />
      <OctaveButton />
    </View>
  );
}

const Step = memo(function StepView({step}: {step: 1 | -1}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Button
      label={step > 0 ? 'Next pattern' : 'Previous pattern'}
      icon={step > 0 ? 'chevron-up' : 'chevron-down'}
      onPress={() => dispatch(patternStepped(step))}
    />
  );
});

/** For landscape, where a row of buttons would take the neck's height. */
export function PatternColumn({pattern, tight}: {pattern: number; tight: boolean}): ReactElement {
  return (
    <View style={styles.column}>
      <Step step={1} />
      {!tight && (
        <Heading aria-hidden style={styles.number}>
          {pattern}
        </Heading>
      )}
      <Step step={-1} />
      <OctaveButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  grow: {flexGrow: 1},
  octave: {flexShrink: 1, width: 76},
  column: {gap: GAP, justifyContent: 'center'},
  number: {textAlign: 'center'},
});
