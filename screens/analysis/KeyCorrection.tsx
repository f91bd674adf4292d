import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button} from '../../controls/Button';
import {Segments} from '../../controls/Segments';
import {correctKey} from '../../flows/corrections';
import {keyLabel, SCALE_TYPE_NAMES, spoken} from '../../labels/music';
import {Detail, Stack} from '../../Primitives';
import {detectedKeyOf, keyOf, type Song} from '../../records/song';
import {selectScaleKey} from '../../slices/selectors';
import {MODES} from '../../theory/scales';
import {rootName} from '../../theory/spelling';
import {useAppDispatch, useAppSelector} from '../hooks';

const ROOTS = Array.from({length: 12}, (_, keyRoot) => keyRoot);
const MODE_SEGMENTS = MODES.map(mode => ({value: mode, label: SCALE_TYPE_NAMES[mode]}));
/** The narrowest screen on which six targets fit across the sheet. */
const SIX_ACROSS = 340;

export function KeyCorrection({song}: {song: Song}): ReactElement {
  const dispatch = useAppDispatch();
  const {width} = useWindowDimensions();
  const shown = useAppSelector(selectScaleKey);
  const [key, detected] = [keyOf(song), detectedKeyOf(song)];
  // Choosing only a root or a mode takes the other half from here.
  const start = key ?? song.keyGuesses?.[0] ?? shown;
  const back = `Back to detected: ${detected ? keyLabel(detected) : 'uncertain'}`;
  return (
    <Stack>
      <Detail aria-hidden>Any key</Detail>
      <Segments
        label="Root"
        columns={width < SIX_ACROSS ? 4 : 6}
        segments={ROOTS.map(keyRoot => {
          const label = rootName({keyRoot, mode: start.mode});
          return {value: keyRoot, label, spoken: spoken(label)};
        })}
        value={key?.keyRoot}
        onChange={keyRoot => dispatch(correctKey({keyRoot, mode: start.mode}))}
      />
      <Segments
        label="Mode"
        segments={MODE_SEGMENTS}
        value={key?.mode}
        onChange={mode => dispatch(correctKey({keyRoot: start.keyRoot, mode}))}
      />
      <Button
        label={spoken(back)}
        text={back}
        disabled={!song.correctedKey}
        onPress={() => dispatch(correctKey(null))}
      />
    </Stack>
  );
}
