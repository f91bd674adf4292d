import {isErrorWithCode} from '@react-native-documents/picker';
import {androidSongSource} from './androidSongSource';
import type {SongFiles, SongPick} from './contract';
import {iosSongSource} from './iosSongSource';
import {isNothingChosen, isPickerRefused} from './pickerErrors';
import type {ChosenFile} from './songSource';
import FileGrants from './specs/NativeFileGrantsAndroid';
import {discard, fileUrl, headOf, makeWorkingCopy} from './workingCopies';

const source = FileGrants ? androidSongSource(FileGrants) : iosSongSource;

function nameOf({name, uri}: ChosenFile['file']): string {
  return name ?? decodeURIComponent(uri).replace(/^.*[/:]/, '');
}

function sortOut(chosen: ChosenFile[]): SongPick {
  const result: SongPick = {songs: [], failures: [], denied: false};
  for (const {file, kept} of chosen) {
    const fileName = nameOf(file);
    if ('libraryRef' in kept) {
      result.songs.push({libraryRef: kept.libraryRef, fileName, fileSize: file.size ?? 0});
    } else {
      result.failures.push({fileName, message: kept.message});
      result.denied ||= kept.denied;
    }
  }
  return result;
}

export const songFiles: SongFiles = {
  async pick() {
    try {
      return sortOut(await source.choose());
    } catch (error) {
      const denied = isPickerRefused(error);
      if (denied || isNothingChosen(error)) {
        return {songs: [], failures: [], denied};
      }
      throw error;
    }
  },

  async open(libraryRef, fileName) {
    if (!(await source.owns(libraryRef))) {
      return null;
    }
    try {
      const path = await makeWorkingCopy(libraryRef, fileName);
      return {url: fileUrl(path), head: () => headOf(path), close: () => discard(path)};
    } catch (error) {
      if (isErrorWithCode(error) && source.isGone(error, libraryRef)) {
        return null;
      }
      throw error;
    }
  },

  release: source.release,

  bundledUrl: async fileName => fileUrl(await source.bundledPath(fileName)),
};
