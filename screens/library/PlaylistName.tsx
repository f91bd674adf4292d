import {type ReactElement, useState} from 'react';
import styled, {useTheme} from 'styled-components/native';
import * as v from 'valibot';
import {renamePlaylist} from '../../flows/playlists';
import {Detail, Stack} from '../../Primitives';
import {type Playlist, playlistNameSchema} from '../../records/playlist';
import {useAppDispatch} from '../hooks';

const Field = styled.TextInput`
  border: 2px solid ${({theme}) => theme.track};
  border-radius: 4px;
  color: ${({theme}) => theme.ink};
  font-size: 20px;
  min-height: 48px;
  padding: 0 10px;
`;

/** Saves as it is typed, whenever the name is valid, so that leaving loses nothing. */
export function PlaylistName({playlist}: {playlist: Playlist}): ReactElement {
  const dispatch = useAppDispatch();
  const {attention} = useTheme();
  const [typed, setTyped] = useState(playlist.name);
  const problem = v.safeParse(playlistNameSchema, typed).issues?.[0].message;
  function onChangeText(text: string): void {
    setTyped(text);
    if (v.is(playlistNameSchema, text)) {
      dispatch(renamePlaylist(playlist.slot, text));
    }
  }
  return (
    <Stack>
      <Detail aria-hidden>Name</Detail>
      <Field
        aria-label="Name"
        selectTextOnFocus
        returnKeyType="done"
        value={typed}
        onChangeText={onChangeText}
      />
      {problem && (
        <Detail role="alert" style={{color: attention}}>
          {problem}
        </Detail>
      )}
    </Stack>
  );
}
