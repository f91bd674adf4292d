import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../controls/Button';
import {Segments} from '../../controls/Segments';
import {Row} from '../../Primitives';
import {scaleChanged} from '../../slices/scale';
import {useAppDispatch, useAppSelector} from '../hooks';

const FILTERS = [
  {value: 'root', label: 'Root', spoken: 'Root notes'},
  {value: 'chord', label: 'Chord', spoken: 'Chord tones'},
  {value: 'all', label: 'All', spoken: 'All notes'},
] as const;

export function FretboardControls({children}: {children?: ReactNode}): ReactElement {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(state => state.scale.fretFilter);
  const anyHidden = useAppSelector(state => state.scale.hiddenNotes.length > 0);
  return (
    <Row>
      <Segments
        label="Notes shown"
        segments={FILTERS}
        value={filter}
        onChange={fretFilter => dispatch(scaleChanged({fretFilter}))}
        style={styles.filters}
      />
      <Button
        grow
        label="Reset hidden"
        text="Reset hidden"
        disabled={!anyHidden}
        onPress={() => dispatch(scaleChanged({hiddenNotes: []}))}
      />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({filters: {flexGrow: 2}});
