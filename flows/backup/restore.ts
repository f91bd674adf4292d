import {type Backup, MAX_BACKUP_BYTES, MAX_BACKUP_MB, parseBackup} from '../../records/backup';
import type {Saved} from '../../records/saved';
import {savedReplaced} from '../../slices/root';
import {savedOf} from '../../slices/saved';
import {errorShown, toastShown} from '../../slices/toast';
import type {Flow} from '../flow';
import {LOOP_IDS, restored} from './contents';

const INVALID = 'Backup file invalid';

/** Resolves to a valid backup, for the user to confirm. Nothing has changed yet. */
export const pickBackup =
  (): Flow<Promise<Backup | null>> =>
  async (dispatch, getState, {backupFiles}) => {
    const picked = await backupFiles.pick(MAX_BACKUP_BYTES).catch(error => {
      dispatch(errorShown('Could not read the file', error));
    });
    if (picked?.ok) {
      try {
        return parseBackup(picked.text, LOOP_IDS, getState().transport.lastSongId);
      } catch (error) {
        dispatch(errorShown(INVALID, error));
      }
    } else if (picked?.reason === 'tooLarge') {
      dispatch(errorShown(INVALID, `It is larger than the limit of ${MAX_BACKUP_MB} MB.`));
    }
    return null;
  };

/** All or nothing: storage takes it in one transaction before the app shows any of it. */
export const restoreBackup =
  (backup: Backup): Flow<Promise<void>> =>
  async (dispatch, getState, {archive}) => {
    // Worked out again after the write, since an import may have added songs meanwhile.
    const result = (): Saved => restored(savedOf(getState()), backup);
    try {
      await archive.writeWhole(result, () => dispatch(savedReplaced(result())));
      dispatch(toastShown({text: 'Backup restored'}));
    } catch (error) {
      dispatch(errorShown('Could not restore. Your data is unchanged.', error));
    }
  };
