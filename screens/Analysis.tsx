import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Button} from '../controls/Button';
import {Sheet} from '../controls/Sheet';
import {analyseSong, answerSheet, cancelAnalysis} from '../flows/analysis';
import {keyLabel} from '../labels/music';
import {bpmLabel} from '../labels/units';
import {Body, Detail, Heading, Row} from '../Primitives';
import {keyOf, type Song, tempoOf} from '../records/song';
import {selectSong} from '../slices/selectors';
import {useAppDispatch, useAppSelector, useRoutes} from './hooks';
import {TempoButtons} from './player/TempoButtons';

function Progress(): ReactElement {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const percent = useAppSelector(state => state.analysis.run?.percent ?? 0);
  return (
    <Row>
      <View style={{flex: 1, gap: 6}}>
        <Body>Finding the key and tempo…</Body>
        <View
          accessible
          role="progressbar"
          aria-label="Analysis"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={{backgroundColor: theme.ground, height: 14}}
        >
          <View style={{backgroundColor: theme.accent, flex: 1, width: `${percent}%`}} />
        </View>
      </View>
      <Button
        destructive
        label="Cancel analysis"
        icon="close"
        onPress={() => dispatch(cancelAnalysis())}
      />
    </Row>
  );
}

function Result({song}: {song: Song}): ReactElement {
  const [key, bpm] = [keyOf(song), tempoOf(song)];
  const tempo = bpm === null ? 'no steady tempo' : bpmLabel(bpm);
  return (
    <View aria-live="polite" style={{gap: 6}}>
      <Heading>{key ? `Key: ${keyLabel(key)}, ${tempo}` : 'Key uncertain'}</Heading>
      {!key && <Body>{`Choose a scale by ear. Found ${tempo}.`}</Body>}
      {bpm !== null && (
        <Row>
          <Detail style={{flex: 1}}>If you count it slower or faster</Detail>
          <TempoButtons />
        </Row>
      )}
    </View>
  );
}

function Unfinished({failed}: {failed: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Row>
      <Body style={{flex: 1}}>
        {failed ? 'Analysis failed. The song still plays.' : 'Analysis was stopped.'}
      </Body>
      <Button label="Retry" text="Retry" onPress={() => void dispatch(analyseSong())} />
    </Row>
  );
}

export function Analysis(): ReactElement {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const song = useAppSelector(selectSong);
  const state = song?.analysisState;
  function answer(apply: boolean): void {
    if (routes.isFocused()) {
      dispatch(answerSheet(apply));
      routes.goBack();
    }
  }
  return (
    <Sheet title={song?.title ?? 'No song'}>
      {song && state === 'done' ? (
        <Result song={song} />
      ) : state === 'running' ? (
        <Progress />
      ) : (
        <Unfinished failed={state === 'failed'} />
      )}
      <Row>
        <Button
          grow
          label="Keep current scale"
          text="Keep current scale"
          onPress={() => answer(false)}
        />
        <Button
          grow
          primary
          label="Apply"
          text="Apply"
          disabled={!song || state !== 'done' || !keyOf(song)}
          onPress={() => answer(true)}
        />
      </Row>
    </Sheet>
  );
}
