import {type ReactElement, useRef, useState} from 'react';
import styled from 'styled-components/native';
import * as v from 'valibot';
import {renamePlaylist} from '../../flows/playlists';
import {Detail, Stack, TYPE} from '../../Primitives';
import {type Playlist, playlistNameSchema} from '../../records/playlist';
import {useAppDispatch} from '../hooks';
import {Remark} from './parts';

const Field = styled.TextInput`
  border: 2px solid ${({theme}) => theme.track};
  border-radius: 4px;
  color: ${({theme}) => theme.ink};
  font-size: ${TYPE.heading}px;
  min-height: 48px;
  padding: 0 10px;
`;

/** Saves as it is typed, so that leaving loses nothing. An emptied field keeps the name it had. */
export function PlaylistName({playlist}: {playlist: Playlist}): ReactElement {
  const dispatch = useAppDispatch();
  const nameAtFocus = useRef(playlist.name);
  const [typed, setTyped] = useState<string | null>(null);
  const problem = v.safeParse(playlistNameSchema, typed ?? playlist.name).issues?.[0].message;
  function onChangeText(text: string): void {
    setTyped(text);
    const name = text.trim() === '' ? nameAtFocus.current : text;
    if (v.is(playlistNameSchema, name)) {
      dispatch(renamePlaylist(playlist.slot, name));
    }
  }
  return (
    <Stack>
      <Detail aria-hidden>Name</Detail>
      <Field
        aria-label="Name"
        selectTextOnFocus
        returnKeyType="done"
        value={typed ?? playlist.name}
        onFocus={() => (nameAtFocus.current = playlist.name)}
        onChangeText={onChangeText}
        onBlur={() => setTyped(null)}
      />
      {problem && (
        <Remark role="alert" $attention>
          {problem}
        </Remark>
      )}
    </Stack>
  );
}
