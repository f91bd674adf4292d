import {createSelector} from '@reduxjs/toolkit';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {keyLabel} from '../../labels/music';
import {bpmLabel, signedLabel} from '../../labels/units';
import {Detail, Row} from '../../Primitives';
import {keyOf, tempoOf} from '../../records/song';
import type {State} from '../../slices/root';
import {selectKeyShift, selectSong} from '../../slices/selectors';
import {pitchClass} from '../../theory/scales';

export interface Badge {
  text: string;
  /** The song is not being heard as recorded. */
  altered?: boolean;
}

export const selectBadges = createSelector(
  [
    selectSong,
    selectKeyShift,
    (state: State) => state.playback,
    (state: State) => state.effects.filter(slot => slot.enabled).length,
  ],
  (song, shift, {speedPct, pitchSemitones}, effectsOn): Badge[] => {
    const [key, bpm] = song ? [keyOf(song), tempoOf(song)] : [null, null];
    const changes = [
      speedPct !== 100 && `${speedPct} %`,
      pitchSemitones !== 0 && `${signedLabel(pitchSemitones)} st`,
    ].filter(Boolean);
    return [
      key && {text: keyLabel({...key, keyRoot: pitchClass(key.keyRoot + shift)})},
      !key && song?.analysisState === 'done' && {text: 'Key uncertain'},
      song?.analysisState === 'failed' && {text: 'Analysis failed'},
      bpm !== null && {text: bpmLabel(bpm)},
      changes.length > 0 && {text: changes.join(' '), altered: true},
      effectsOn > 0 && {text: `FX ${effectsOn}`, altered: true},
    ].filter(badge => !!badge);
  },
);

const Chip = styled(Detail).attrs({maxFontSizeMultiplier: 1.3})<{$altered?: boolean}>`
  background-color: ${({theme, $altered}) => ($altered ? theme.attention : theme.ground)};
  border-radius: 4px;
  color: ${({theme, $altered}) => ($altered ? theme.onAccent : theme.ink)};
  font-size: 13px;
  font-weight: 500;
  overflow: hidden;
  padding: 2px 5px;
`;

export function SongBadges({badges}: {badges: Badge[]}): ReactElement {
  return (
    <Row style={{flexWrap: 'wrap', gap: 3}}>
      {badges.map(({text, altered}) => (
        <Chip key={text} $altered={altered}>
          {text}
        </Chip>
      ))}
    </Row>
  );
}
