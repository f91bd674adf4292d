import type {Connectivity} from '../../device/contract';
import {fileStamp} from '../../labels/time';
import {MAX_BACKUP_BYTES, MAX_BACKUP_MB, parseBackup} from '../../records/backup';
import {noticesChanged} from '../../slices/notices';
import {savedOf} from '../../slices/saved';
import {errorShown, toastShown} from '../../slices/toast';
import type {Flow, FlowStore} from '../flow';
import {NOT_READ} from '../storage/Archive';
import {backupOf, LOOP_IDS} from './contents';

/** Never fewer than in UTF-8, for which Hermes has no measure. */
function bytesAtMost(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Throws rather than give a file that lacks saved data, or that a restore would refuse. */
const backupFile =
  (): Flow<[fileName: string, text: string]> =>
  (_, getState, {archive}) => {
    if (!archive.isRead) {
      throw new Error(NOT_READ);
    }
    const text = JSON.stringify(backupOf(savedOf(getState())), null, 1);
    if (bytesAtMost(text) > MAX_BACKUP_BYTES) {
      throw new Error(`It would be larger than the limit of ${MAX_BACKUP_MB} MB.`);
    }
    parseBackup(text, LOOP_IDS);
    return [`bass-scale-trainer-${fileStamp(new Date())}.json`, text];
  };

export const createBackup =
  (): Flow<Promise<void>> =>
  async (dispatch, _, {backupFiles}) => {
    try {
      const detail = await backupFiles.save(...dispatch(backupFile()));
      dispatch(toastShown({text: 'Backup created', detail}));
    } catch (error) {
      dispatch(errorShown('Could not create the backup', error));
    }
  };

/** Hands a fresh backup to the share sheet, which cannot say whether it was uploaded. */
export const copyToCloud =
  (): Flow<Promise<void>> =>
  async (dispatch, _, {backupFiles, connectivity}) => {
    try {
      if (!(await connectivity.isOnline())) {
        dispatch(noticesChanged({cloudCopyQueued: true}));
        dispatch(errorShown('No connection', 'The cloud copy is queued. Your data is unchanged.'));
      } else if (await backupFiles.share(...dispatch(backupFile()))) {
        dispatch(noticesChanged({cloudCopyQueued: false}));
        dispatch(
          toastShown({
            text: 'Backup handed over',
            detail: 'Check your cloud store to see that it arrived.',
          }),
        );
      }
    } catch (error) {
      dispatch(errorShown('Could not copy to cloud', error));
    }
  };

/** Prompts for a queued copy at launch and when the network returns. */
export function remindOfCloudCopy(store: FlowStore, connectivity: Connectivity): void {
  const remind = (): void => {
    const {notices, toast} = store.getState();
    if (notices.cloudCopyQueued && !toast?.isError && !toast?.undo) {
      store.dispatch(
        toastShown({text: 'A cloud copy is waiting', detail: 'Tap Retry in Settings.'}),
      );
    }
  };
  connectivity.onOnline(remind);
  remind();
}
