import {copyFileAssets, moveFile} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {ACCESS_REFUSED, type ChosenFile, type Kept, type SongSource} from './songSource';
import type {Spec as FileGrants} from './specs/NativeFileGrantsAndroid';
import {freshWorkingPath, workingPath} from './workingCopies';

const ANDROID_11 = 30;

export function androidSongSource(grants: FileGrants): SongSource {
  async function keep(uri: string, held: Set<string>): Promise<Kept> {
    const cap = Number(Platform.Version) >= ANDROID_11 ? 512 : 128;
    if (held.size >= cap && !held.has(uri)) {
      return {
        denied: false,
        message: `Android lets an app keep access to ${cap} files. Remove a song to make room.`,
      };
    }
    try {
      await grants.take(uri);
    } catch {
      return ACCESS_REFUSED;
    }
    held.add(uri);
    return {libraryRef: uri};
  }

  return {
    async choose() {
      // Not requestLongTermAccess: past the cap, that would silently cost an older song its access.
      const files = await pick({
        mode: 'open',
        allowMultiSelection: true,
        type: ['audio/*', 'application/ogg'],
      });
      const held = new Set(await grants.held());
      const chosen: ChosenFile[] = [];
      for (const file of files) {
        chosen.push({file, kept: await keep(file.uri, held)});
      }
      return chosen;
    },
    owns: async libraryRef => (await grants.held()).includes(libraryRef),
    // Providers report a deleted file in several ways. The file library has a code for one, which
    // it also gives when the copy cannot be created, so the path in the message decides.
    isGone: ({code, message}, libraryRef) =>
      code === 'ENOENT'
        ? message.includes(libraryRef)
        : /FileNotFound|Permission Denial|has no access/.test(message),
    release: libraryRef => grants.release(libraryRef),
    async bundledPath(fileName) {
      // Copied aside and renamed, so that a decoder never meets a half-written file.
      const [partial, path] = await Promise.all([freshWorkingPath(''), workingPath(fileName)]);
      await copyFileAssets(fileName, partial);
      await moveFile(partial, path);
      return path;
    },
  };
}
