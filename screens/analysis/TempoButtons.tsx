import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {correctTempo} from '../../flows/corrections';
import {isUsableTempo} from '../../records/song';
import {selectTempo} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';

interface TempoButtonProps {
  label: string;
  text: string;
  /** The tempo that it sets. */
  bpm: number;
  grow?: boolean;
}

export function TempoButton({bpm, ...button}: TempoButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Button
      {...button}
      disabled={!isUsableTempo(bpm)}
      onPress={() => dispatch(correctTempo(bpm))}
    />
  );
}

/** The ÷2 and ×2 correction of the loaded song's tempo. */
export function TempoButtons({grow}: {grow?: boolean}): ReactElement {
  const bpm = useAppSelector(selectTempo) ?? 0;
  return (
    <>
      <TempoButton grow={grow} label="÷2, halve the tempo" text="÷2" bpm={bpm / 2} />
      <TempoButton grow={grow} label="×2, double the tempo" text="×2" bpm={bpm * 2} />
    </>
  );
}
