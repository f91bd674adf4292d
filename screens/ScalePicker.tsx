import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../controls/Button';
import {Sized} from '../controls/Sized';
import {keyLabel, scaleLabel} from '../labels/music';
import {pitchLabel} from '../labels/units';
import {Detail, Form, GAP} from '../Primitives';
import {keyOf} from '../records/song';
import {keyApplied, scaleChanged} from '../slices/scale';
import {selectKeyShift, selectSong} from '../slices/selectors';
import type {Scale} from '../theory/scales';
import {useAppDispatch, useAppSelector, useRoutes} from './hooks';
import {PatternNeck} from './neck/PatternNeck';
import {usePattern} from './neck/usePattern';
import {KeyWheel} from './practice/KeyWheel';
import {PatternRow} from './practice/PatternControls';
import {ScaleOption} from './practice/ScaleOption';
import {Screen, TitleBar} from './Screen';

function SongKeyButton(): ReactElement {
  const dispatch = useAppDispatch();
  const song = useAppSelector(selectSong);
  const key = song ? keyOf(song) : null;
  return (
    <Button
      label="Use song key"
      text={key ? `Use song key (${keyLabel(key)})` : 'Use song key'}
      disabled={!key}
      onPress={() => key && dispatch(keyApplied(key))}
    />
  );
}

/** Another scale clears the hidden notes. They return if the choice comes back to where it began. */
function useHiddenNotesKept({type, keyRoot}: Scale): void {
  const dispatch = useAppDispatch();
  const hiddenNotes = useAppSelector(state => state.scale.hiddenNotes);
  const [first] = useState({type, keyRoot, hiddenNotes});
  const isBack = type === first.type && keyRoot === first.keyRoot;
  useEffect(() => {
    if (isBack) {
      dispatch(scaleChanged({hiddenNotes: first.hiddenNotes}));
    }
  }, [dispatch, isBack, first]);
}

export function ScalePicker(): ReactElement {
  const routes = useRoutes();
  const shown = usePattern();
  const shift = useAppSelector(selectKeyShift);
  useHiddenNotesKept(shown.scale);
  return (
    <Screen
      top={
        <TitleBar title="Scale">
          <Button primary label="Done" text="Done" onPress={() => routes.popTo('Practice')} />
        </TitleBar>
      }
    >
      <Form>
        <Detail>Type</Detail>
        <ScaleOption field="type" />
        <Detail>Key</Detail>
        <KeyWheel />
        {shift !== 0 && (
          <Detail>{`Shown as ${scaleLabel(shown.scale)}: following pitch, ${pitchLabel(shift)}.`}</Detail>
        )}
        <SongKeyButton />
        <Detail>Pattern</Detail>
        <PatternRow pattern={shown.pattern} />
        <Detail>Instrument and labels</Detail>
        <ScaleOption field="strings" />
        <ScaleOption field="labelStyle" />
        <Sized style={styles.preview}>{size => <PatternNeck {...size} shown={shown} />}</Sized>
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({preview: {height: 170, marginTop: GAP}});
