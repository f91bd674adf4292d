import type {ReactElement} from 'react';
import {Button} from '../controls/Button';
import {Measured} from '../controls/Measured';
import {keyLabel, scaleLabel} from '../labels/music';
import {pitchLabel} from '../labels/units';
import {Detail, Form} from '../Primitives';
import {keyOf} from '../records/song';
import {keyApplied} from '../slices/scale';
import {selectKeyShift, selectSong} from '../slices/selectors';
import {useAppDispatch, useAppSelector, useRoutes} from './hooks';
import {PatternNeck} from './neck/PatternNeck';
import {usePattern} from './neck/usePattern';
import {KeyWheel} from './practice/KeyWheel';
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

export function ScalePicker(): ReactElement {
  const routes = useRoutes();
  const shown = usePattern();
  const shift = useAppSelector(selectKeyShift);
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
        <ScaleOption field="pattern" />
        <Detail>Instrument and labels</Detail>
        <ScaleOption field="strings" />
        <ScaleOption field="labelStyle" />
        <Measured style={{height: 170, marginTop: 8}}>
          {size => <PatternNeck {...size} shown={shown} />}
        </Measured>
      </Form>
    </Screen>
  );
}
