import type {BackupFiles} from './contract';
import {chooseFiles} from './fileInput.web';

/** Safari reads the file only once the user has agreed to the download. */
const KEEP_URL_MS = 60_000;

function download(fileName: string, text: string): void {
  const href = URL.createObjectURL(new Blob([text], {type: 'application/json'}));
  Object.assign(document.createElement('a'), {href, download: fileName}).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}

export const backupFiles: BackupFiles = {
  async save(fileName, text) {
    download(fileName, text);
    return `Look for ${fileName} among your downloads.`;
  },

  async share(fileName, text) {
    download(fileName, text);
    return true;
  },

  async pick(maxBytes) {
    const [file] = await chooseFiles();
    if (!file) {
      return {ok: false, reason: 'cancelled'};
    }
    return file.size > maxBytes
      ? {ok: false, reason: 'tooLarge'}
      : {ok: true, text: await file.text()};
  },
};
