import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Button} from '../controls/Button';
import {Sheet} from '../controls/Sheet';
import {answerSheet} from '../flows/songKey';
import {Row} from '../Primitives';
import {keyOf} from '../records/song';
import {selectSong} from '../slices/selectors';
import {Progress, Unfinished} from './analysis/Progress';
import {Result} from './analysis/Result';
import {useAppDispatch, useAppSelector} from './hooks';
import type {Routes} from './routes';

export function Analysis({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'Analysis'>): ReactElement {
  const dispatch = useAppDispatch();
  const song = useAppSelector(selectSong);
  const state = song?.analysisState;
  function close(apply?: boolean): void {
    if (navigation.isFocused()) {
      if (apply !== undefined) {
        dispatch(answerSheet(apply));
      }
      navigation.goBack();
    }
  }
  return (
    <Sheet title={song?.title ?? 'No song'}>
      {state === 'running' && <Progress />}
      {(state === 'pending' || state === 'failed') && <Unfinished failed={state === 'failed'} />}
      {song && state !== 'running' && (
        <Result key={song.id} song={song} first={route.params?.correct} />
      )}
      <Row>
        {!route.params?.firstLoad && (
          <Button grow label="Close" text="Close" onPress={() => close()} />
        )}
        <Button
          grow
          label="Keep current scale"
          text="Keep current scale"
          onPress={() => close(false)}
        />
        <Button
          grow
          primary
          label="Apply"
          text="Apply"
          disabled={!song || state === 'running' || !keyOf(song)}
          onPress={() => close(true)}
        />
      </Row>
    </Sheet>
  );
}
