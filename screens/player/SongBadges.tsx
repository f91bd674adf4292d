import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {spoken} from '../../labels/music';
import {heardKeyLabel, heardTempoLabel} from '../../labels/songs';
import {Detail, TARGET} from '../../Primitives';
import type {Song} from '../../records/song';
import {selectSong} from '../../slices/selectors';
import {useAppSelector, useRoutes} from '../hooks';

const WHY_NO_KEY: Record<Song['analysisState'], string> = {
  pending: 'Not analysed',
  running: 'Analysing…',
  done: 'Key uncertain',
  failed: 'Analysis failed',
};

/** Gold where the song is not being heard as recorded. */
export const Badge = styled(Detail).attrs({maxFontSizeMultiplier: 1.3, numberOfLines: 1})<{
  $altered?: boolean;
}>`
  background-color: ${({theme, $altered}) => ($altered ? theme.attention : theme.ground)};
  border-radius: 4px;
  color: ${({theme, $altered}) => ($altered ? theme.onAccent : theme.ink)};
  font-weight: 500;
  max-width: 100%;
  overflow: hidden;
  padding: 1px 5px;
`;

/** The key over the tempo, as they are heard. Together they are one target, which opens the sheet. */
export function SongBadges(): ReactElement | null {
  const routes = useRoutes();
  const song = useAppSelector(selectSong);
  if (!song) {
    return null;
  }
  const [key, tempo] = [
    heardKeyLabel(song, {unknown: WHY_NO_KEY[song.analysisState]}),
    heardTempoLabel(song),
  ];
  return (
    <Pressable
      role="button"
      aria-label={spoken(`${[key, tempo].filter(Boolean).join(', ')}. Correct the key or tempo`)}
      onPress={() => routes.navigate('Analysis')}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}
    >
      <Badge $altered={song.pitchSemitones !== 0}>{key}</Badge>
      {tempo !== '' && <Badge $altered={song.speedPct !== 100}>{tempo}</Badge>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-end',
    gap: 2,
    justifyContent: 'center',
    maxWidth: '60%',
    minHeight: TARGET,
    minWidth: TARGET,
  },
  pressed: {opacity: 0.6},
});
