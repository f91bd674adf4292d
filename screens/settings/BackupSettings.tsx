import {type ReactElement, useState} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../controls/Button';
import {Confirm} from '../../controls/Sheet';
import {copyToCloud, createBackup} from '../../flows/backup/create';
import {pickBackup, restoreBackup} from '../../flows/backup/restore';
import {countLabel} from '../../labels/units';
import {Detail} from '../../Primitives';
import type {Backup} from '../../records/backup';
import {useAppDispatch} from '../hooks';

const CLOUD_HINT = Platform.select({
  ios: 'Pick iCloud Drive (Save to Files) or Google Drive in the share sheet.',
  android: 'Pick Google Drive or Dropbox in the share sheet.',
  default: 'Downloads a backup, to put in Google Drive or Dropbox.',
});

function describe({createdAt, playlists, songs}: Backup): string {
  const filled = playlists.filter(({songIds}) => songIds.length > 0).length;
  const imports = songs.filter(({source}) => source === 'library').length;
  return (
    `Made ${new Date(createdAt).toLocaleString()}, with ${countLabel(filled, 'playlist')} and ` +
    `${countLabel(imports, 'imported song')}. It replaces all your playlists and settings. Songs that it lacks stay, with their markers.`
  );
}

export function BackupSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const [picked, setPicked] = useState<Backup | null>(null);
  return (
    <>
      <Button
        label="Create backup"
        text="Create backup"
        onPress={() => void dispatch(createBackup())}
      />
      <Button
        label="Restore from file"
        text="Restore from file"
        onPress={() => void dispatch(pickBackup()).then(setPicked)}
      />
      <Button
        label="Copy to cloud"
        text="Copy to cloud"
        onPress={() => void dispatch(copyToCloud())}
      />
      <Detail>{CLOUD_HINT}</Detail>
      {picked && (
        <Confirm
          title="Restore this backup?"
          message={describe(picked)}
          verb="Restore"
          onAnswer={confirmed => {
            setPicked(null);
            if (confirmed) {
              void dispatch(restoreBackup(picked));
            }
          }}
        />
      )}
    </>
  );
}
