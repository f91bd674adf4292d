import {MainBundlePath} from '@dr.pogodin/react-native-fs';
import {pick, releaseSecureAccess} from '@react-native-documents/picker';
import {ACCESS_REFUSED, type SongSource} from './songSource';

const BOOKMARK = /^bookmark:\/\/(?:[A-Za-z0-9+/]{4})+(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;
const GONE = [
  'NSCocoaErrorDomain:4', // No such file
  'NSCocoaErrorDomain:257', // No permission to read
  'NSCocoaErrorDomain:259', // A bookmark that this phone cannot read
  'NSCocoaErrorDomain:260', // No such file to read
  'NSFileProviderErrorDomain:-1005', // No such item in a cloud store
];

export const iosSongSource: SongSource = {
  async choose() {
    const files = await pick({
      mode: 'open',
      requestLongTermAccess: true,
      allowMultiSelection: true,
      type: 'public.audio',
    });
    // The picker leaves each file's security scope open; the bookmark opens it again when needed.
    await releaseSecureAccess(files.map(file => file.uri));
    return files.map(file => ({
      file,
      kept:
        file.bookmarkStatus === 'success'
          ? {libraryRef: `bookmark://${file.bookmark}`}
          : ACCESS_REFUSED,
    }));
  },
  owns: async libraryRef => BOOKMARK.test(libraryRef),
  isGone: ({code}) => GONE.includes(code),
  // A bookmark holds nothing in the system.
  release: async () => {},
  bundledPath: async fileName => `${MainBundlePath}/audio/${fileName}`,
};
