import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {canScaleTempo} from '../../records/song';
import {selectSong} from '../../slices/selectors';
import {tempoScaled} from '../../slices/songs';
import {useAppDispatch, useAppSelector} from '../hooks';

/** The ÷2 and ×2 correction of the loaded song's tempo. */
export function TempoButtons(): ReactElement {
  const dispatch = useAppDispatch();
  const song = useAppSelector(selectSong);
  const button = (label: string, text: string, factor: 0.5 | 2): ReactElement => (
    <Button
      {...{label, text}}
      disabled={!song || !canScaleTempo(song, factor)}
      onPress={() => song && dispatch(tempoScaled({id: song.id, factor}))}
    />
  );
  return (
    <>
      {button('÷2, halve the tempo', '÷2', 0.5)}
      {button('×2, double the tempo', '×2', 2)}
    </>
  );
}
