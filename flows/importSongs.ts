import uuid from 'react-native-uuid';
import type {PickedSong} from '../device/contract';
import {importReport, type ImportTally} from '../labels/importReport';
import {type Song, UNANALYSED, UNPLAYED_SONG} from '../records/song';
import {beginsLikeAudio, fileIdentity, namesFromFile} from '../records/songFile';
import {importsChanged, refsLoosened} from '../slices/grants';
import {noticesChanged} from '../slices/notices';
import {songsStored} from '../slices/songs';
import {causeText, errorShown, toastShown} from '../slices/toast';
import type {Flow, Services} from './flow';
import {REFUSALS} from './loadSong';

/** A change to the library takes time in proportion to its size, so files join it in batches. */
const BATCH_MS = 1000;
/** What a recorder leaves when it is stopped at once. No protected song is this small. */
const BARE_HEADER_BYTES = 512;

type CheckedFile = PickedSong & Pick<Song, 'durationMs' | 'availability'>;

/** Rejects with the reason if the file is not to be added. */
async function check(picked: PickedSong, {deck, songFiles}: Services): Promise<CheckedFile> {
  const file = await songFiles.open(picked.libraryRef, picked.fileName);
  if (!file) {
    throw new Error('The file could not be opened.');
  }
  try {
    // A provider that reports no size gives 0 too.
    if (picked.fileSize === 0 && (await file.head()) === '') {
      throw new Error('It is empty.');
    }
    const length = await deck.measure(file.url);
    if (length.ok) {
      return {...picked, durationMs: Math.round(length.durationMs), availability: 'available'};
    }
    if (length.reason === 'tooLong') {
      throw new Error(REFUSALS.tooLong);
    }
    if (!beginsLikeAudio(await file.head())) {
      throw new Error('It is not audio.');
    }
    if (picked.fileSize > 0 && picked.fileSize <= BARE_HEADER_BYTES) {
      throw new Error('It holds no sound.');
    }
    return {...picked, durationMs: 0, availability: 'unplayable'};
  } finally {
    file.close();
  }
}

function newSong(file: CheckedFile): Song {
  return {
    ...UNPLAYED_SONG,
    ...namesFromFile(file.fileName),
    ...file,
    id: uuid.v4(),
    source: 'library',
    addedAt: new Date().toISOString(),
  };
}

/** The same name and size may be another recording. The deck's song keeps its beat until it is left. */
function importedAgain(known: Song, file: CheckedFile, isLoaded: boolean): Song {
  return {
    ...known,
    ...(!isLoaded && UNANALYSED),
    ...namesFromFile(file.fileName),
    ...file,
    analysisState: 'pending',
  };
}

const addBatch =
  (files: CheckedFile[], tally: ImportTally): Flow =>
  (dispatch, getState) => {
    const {songs, transport} = getState();
    const byFile = new Map(Object.values(songs).map(song => [fileIdentity(song), song]));
    const replacedRefs: string[] = [];
    const batch = files.map(file => {
      const known = byFile.get(fileIdentity(file));
      if (file.availability === 'unplayable') {
        const message = 'It is protected, or in a form that this device cannot decode.';
        tally.unplayable.push({fileName: file.fileName, message});
      } else {
        tally[!known ? 'added' : known.availability === 'available' ? 'repeated' : 'revived']++;
      }
      if (known?.libraryRef && known.libraryRef !== file.libraryRef) {
        replacedRefs.push(known.libraryRef);
      }
      const song = known
        ? importedAgain(known, file, known.id === transport.songId)
        : newSong(file);
      byFile.set(fileIdentity(file), song);
      return song;
    });
    dispatch(songsStored(batch));
    dispatch(refsLoosened(replacedRefs));
  };

const addAll =
  (picked: PickedSong[], tally: ImportTally): Flow<Promise<void>> =>
  async (dispatch, _, services) => {
    const waiting: CheckedFile[] = [];
    const refusedRefs: string[] = [];
    const addWaiting = (): void =>
      void (waiting.length > 0 && dispatch(addBatch(waiting.splice(0), tally)));
    const timer = setInterval(addWaiting, BATCH_MS);
    for (const file of picked) {
      try {
        waiting.push(await check(file, services));
      } catch (error) {
        tally.refused.push({fileName: file.fileName, message: causeText(error)});
        refusedRefs.push(file.libraryRef);
      }
    }
    clearInterval(timer);
    addWaiting();
    dispatch(refsLoosened(refusedRefs));
  };

export const importSongs =
  (): Flow<Promise<void>> =>
  async (dispatch, _, {songFiles}) => {
    dispatch(importsChanged(1));
    try {
      const {songs, failures, denied} = await songFiles.pick();
      dispatch(noticesChanged({accessDenied: denied}));
      const tally = {added: 0, revived: 0, repeated: 0, unplayable: [], refused: [...failures]};
      await dispatch(addAll(songs, tally));
      const [text, ...lines] = importReport(tally);
      if (text) {
        const isError = tally.unplayable.length + tally.refused.length > 0;
        dispatch(toastShown({text, detail: lines.join('\n'), isError}));
      }
    } catch (error) {
      dispatch(errorShown('Could not import', error));
    } finally {
      dispatch(importsChanged(-1));
    }
  };
