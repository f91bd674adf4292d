import type {Connectivity} from '../../device/contract';
import {fileStamp} from '../../labels/time';
import {noticesChanged} from '../../slices/notices';
import type {State} from '../../slices/root';
import {savedOf} from '../../slices/saved';
import {errorShown, toastShown} from '../../slices/toast';
import type {Flow, FlowStore} from '../flow';
import {backupOf} from './contents';

function backupFile(state: State): [fileName: string, text: string] {
  return [
    `bass-scale-trainer-${fileStamp(new Date())}.json`,
    JSON.stringify(backupOf(savedOf(state)), null, 1),
  ];
}

export const createBackup =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {backupFiles}) => {
    try {
      const detail = await backupFiles.save(...backupFile(getState()));
      dispatch(toastShown({text: 'Backup created', detail}));
    } catch (error) {
      dispatch(errorShown('Could not create the backup', error));
    }
  };

/** Hands a fresh backup to the share sheet, which cannot say whether it was uploaded. */
export const copyToCloud =
  (): Flow<Promise<void>> =>
  async (dispatch, getState, {backupFiles, connectivity}) => {
    try {
      if (!(await connectivity.isOnline())) {
        dispatch(noticesChanged({cloudCopyQueued: true}));
        dispatch(errorShown('No connection', 'The cloud copy is queued. Your data is unchanged.'));
      } else if (await backupFiles.share(...backupFile(getState()))) {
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
    if (store.getState().notices.cloudCopyQueued && !store.getState().toast?.isError) {
      store.dispatch(
        toastShown({text: 'A cloud copy is waiting', detail: 'Tap Retry in Settings.'}),
      );
    }
  };
  connectivity.onOnline(remind);
  remind();
}
