import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {type RowAction, SwipeRow} from '../../controls/SwipeRow';
import {AVAILABILITY_PROBLEMS, songFacts} from '../../labels/songs';
import {Heading} from '../../Primitives';
import {useAppSelector} from '../hooks';
import {Remark} from './parts';

const Name = styled(Heading)<{$loaded: boolean}>`
  color: ${({theme, $loaded}) => ($loaded ? theme.accent : theme.ink)};
`;

interface SongRowProps {
  id: string;
  actions: RowAction[];
  onPress(): void;
}

export function SongRow({id, ...row}: SongRowProps): ReactElement | null {
  const song = useAppSelector(state => state.songs[id]);
  const loaded = useAppSelector(state => state.transport.songId === id);
  // A row may be drawn once more after its song has been removed.
  if (!song) {
    return null;
  }
  const problem = AVAILABILITY_PROBLEMS[song.availability];
  return (
    <SwipeRow name={song.title} {...row}>
      <Name numberOfLines={1} $loaded={loaded}>
        {song.title}
      </Name>
      <Remark numberOfLines={1} $attention={problem !== null}>
        {problem ?? songFacts(song)}
      </Remark>
    </SwipeRow>
  );
}
