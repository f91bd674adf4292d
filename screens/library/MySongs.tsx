import {createSelector} from '@reduxjs/toolkit';
import {type ReactElement, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../controls/Button';
import {Confirm} from '../../controls/Sheet';
import {openSystemSettings} from '../../device/systemSettings';
import {importSongs} from '../../flows/importSongs';
import {removeSong} from '../../flows/library';
import {Body, Notice} from '../../Primitives';
import type {State} from '../../slices/root';
import {useAppDispatch, useAppSelector} from '../hooks';
import {ListHeader} from './parts';
import {SongList} from './SongList';

/** The newest first, where a fresh import is seen without scrolling. */
const selectImportIds = createSelector([(state: State) => state.songs], songs =>
  Object.values(songs)
    .filter(song => song.source === 'library')
    .sort((a, b) => Number(a.addedAt < b.addedAt) - Number(a.addedAt > b.addedAt))
    .map(song => song.id),
);

function ImportControls(): ReactElement {
  const dispatch = useAppDispatch();
  const denied = useAppSelector(state => state.notices.accessDenied);
  const [busy, setBusy] = useState(false);
  function onImport(): void {
    setBusy(true);
    void dispatch(importSongs()).finally(() => setBusy(false));
  }
  return (
    <ListHeader>
      <Button
        primary
        label="Import"
        text={busy ? 'Importing…' : 'Import'}
        icon="plus"
        disabled={busy}
        onPress={onImport}
      />
      {denied && (
        <Notice>
          <Body>
            Access to your music was denied, so songs cannot be imported. Allow it in the system
            settings. The loops still play.
          </Body>
          <Button
            label="Open system settings"
            text="Open system settings"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
    </ListHeader>
  );
}

export function MySongs(): ReactElement {
  const dispatch = useAppDispatch();
  const ids = useAppSelector(selectImportIds, shallowEqual);
  const playlists = useAppSelector(state => state.playlists);
  const [asking, setAsking] = useState<string | null>(null);
  const title = useAppSelector(state => asking && state.songs[asking]?.title);
  const holding = (id: string): string[] =>
    playlists.filter(({songIds}) => songIds.includes(id)).map(({name}) => name);
  return (
    <>
      <SongList
        ids={ids}
        header={<ImportControls />}
        empty="Import songs from your music library"
        onRemove={id => (holding(id).length > 0 ? setAsking(id) : dispatch(removeSong(id)))}
      />
      {asking && (
        <Confirm
          title={`Remove ${title}?`}
          message={`It also leaves ${holding(asking).join(', ')}. The file itself is not deleted.`}
          verb="Remove"
          onAnswer={confirmed => {
            setAsking(null);
            if (confirmed) {
              dispatch(removeSong(asking));
            }
          }}
        />
      )}
    </>
  );
}
