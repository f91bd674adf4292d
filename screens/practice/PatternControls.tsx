import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../controls/Button';
import {GAP, Heading, TYPE} from '../../Primitives';
import {patternStepped, scaleChanged} from '../../slices/scale';
import {fitsOctaveUp, isOctaveUp} from '../../theory/patterns';
import {useAppDispatch} from '../hooks';
import type {ShownPattern} from '../neck/usePattern';
import {ScaleSegments} from './ScaleOption';

function OctaveButton({shown}: {shown: ShownPattern}): ReactElement {
  const dispatch = useAppDispatch();
  const {scale, pattern, octaveUpFrom} = shown;
  const raised = isOctaveUp(scale, pattern, octaveUpFrom);
  return (
    <Button
      label="Octave up"
      text={'Octave\nup'}
      selected={raised}
      disabled={!fitsOctaveUp(scale, pattern)}
      onPress={() => dispatch(scaleChanged({octaveUpFrom: raised ? null : pattern}))}
    />
  );
}

export function PatternRow({shown}: {shown: ShownPattern}): ReactElement {
  return (
    <View style={styles.row}>
      <ScaleSegments
        field="pattern"
        value={shown.pattern}
        textSize={TYPE.body}
        style={styles.grow}
      />
      <OctaveButton shown={shown} />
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
export function PatternColumn({shown, tight}: {shown: ShownPattern; tight: boolean}): ReactElement {
  return (
    <View style={styles.column}>
      <Step step={1} />
      {!tight && (
        <Heading aria-hidden style={styles.number}>
          {shown.pattern}
        </Heading>
      )}
      <Step step={-1} />
      <OctaveButton shown={shown} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  grow: {flexGrow: 1},
  column: {gap: GAP, justifyContent: 'center'},
  number: {textAlign: 'center'},
});
