import type {ReactElement} from 'react';
import {useTheme} from 'styled-components/native';
import {type RowAction, SwipeRow} from '../../controls/SwipeRow';
import {AVAILABILITY_PROBLEMS, songFacts} from '../../labels/songs';
import {Detail, Heading} from '../../Primitives';
import {useAppSelector} from '../hooks';

interface SongRowProps {
  id: string;
  actions: RowAction[];
  onPress(): void;
}

export function SongRow({id, ...row}: SongRowProps): ReactElement {
  const theme = useTheme();
  const song = useAppSelector(state => state.songs[id]);
  const loaded = useAppSelector(state => state.transport.songId === id);
  // A playlist can outlive a song whose record was set aside.
  const title = song?.title ?? 'Unknown song';
  const problem = AVAILABILITY_PROBLEMS[song?.availability ?? 'unavailable'];
  return (
    <SwipeRow name={title} {...row}>
      <Heading numberOfLines={1} style={loaded && {color: theme.accent}}>
        {title}
      </Heading>
      <Detail numberOfLines={1} style={problem !== null && {color: theme.attention}}>
        {problem ?? songFacts(song)}
      </Detail>
    </SwipeRow>
  );
}
