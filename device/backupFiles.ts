import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {BackupFiles, PickedText} from './contract';
import {isNothingChosen} from './pickerErrors';
import {discard, fileUrl, freshWorkingPath, workingPath} from './workingCopies';

const JSON_TYPE = 'application/json';
const TOO_LARGE: PickedText = {ok: false, reason: 'tooLarge'};

/** An earlier backup is never replaced. */
async function unusedName(fileName: string): Promise<string> {
  let name = fileName;
  for (let count = 2; await exists(`${DocumentDirectoryPath}/${name}`); count++) {
    name = fileName.replace(/(\.\w+)?$/, `-${count}$1`);
  }
  return name;
}

/** Written aside and renamed, so that the folder never holds half a file. */
async function writeWhole(path: string, text: string): Promise<void> {
  const partial = await freshWorkingPath('');
  try {
    await writeFile(partial, text);
    await moveFile(partial, path);
  } catch (error) {
    await discard(partial);
    throw error;
  }
}

/** Android's documents folder is private, so the user chooses where a copy goes. */
async function exportCopy(path: string, fileName: string): Promise<string> {
  const [saved] = await saveDocuments({
    sourceUris: [fileUrl(path)],
    mimeType: JSON_TYPE,
    fileName,
  }).catch(error => {
    throw isNothingChosen(error) ? new Error('No folder was chosen for it.') : error;
  });
  if (saved.error) {
    throw new Error(saved.error);
  }
  return `Look for ${saved.name ?? fileName} in the folder that you chose.`;
}

/** A provider need not report a size, so it is a copy that is measured, and then read. */
async function readUpTo(uri: string, maxBytes: number): Promise<PickedText> {
  const copy = await freshWorkingPath('');
  try {
    // The file library takes content URIs as they are, but does not decode file URLs.
    await copyFile(uri.startsWith('file:') ? decodeURIComponent(uri) : uri, copy);
    return (await stat(copy)).size > maxBytes ? TOO_LARGE : {ok: true, text: await readFile(copy)};
  } finally {
    await discard(copy);
  }
}

export const backupFiles: BackupFiles = {
  async save(fileName, text) {
    const name = await unusedName(fileName);
    const path = `${DocumentDirectoryPath}/${name}`;
    await writeWhole(path, text);
    return Platform.OS === 'android'
      ? exportCopy(path, name)
      : `Look for ${name} in Files, in the Bass Scale Trainer folder.`;
  },

  async share(fileName, text) {
    // Left until the next launch: the other app may read it long after the sheet has closed.
    const path = await workingPath(fileName);
    await writeFile(path, text);
    const {success} = await Share.open({url: fileUrl(path), type: JSON_TYPE, failOnCancel: false});
    // On Android most apps answer "cancelled" even when they took the file.
    return success || Platform.OS === 'android';
  },

  async pick(maxBytes) {
    try {
      // Any type, since mail programs and cloud stores relabel JSON.
      const [file] = await pick();
      return (file.size ?? 0) > maxBytes ? TOO_LARGE : await readUpTo(file.uri, maxBytes);
    } catch (error) {
      if (isNothingChosen(error)) {
        return {ok: false, reason: 'cancelled'};
      }
      throw error;
    }
  },
};
