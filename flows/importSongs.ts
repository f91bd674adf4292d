import uuid from 'react-native-uuid';
import type {Measured} from '../audio/contract';
import type {PickedSong} from '../device/contract';
import {countLabel} from '../labels/units';
import {type Song, UNPLAYED_SONG} from '../records/song';
import {fileIdentity, namesFromFile} from '../records/songFile';
import {noticesChanged} from '../slices/notices';
import {songStored} from '../slices/songs';
import {errorShown, toastShown} from '../slices/toast';
import type {Flow, Services} from './flow';
import {REFUSALS} from './loadSong';

async function measure(picked: PickedSong, {deck, songFiles}: Services): Promise<Measured> {
  const file = await songFiles.open(picked.libraryRef, picked.fileName);
  if (!file) {
    throw new Error('The file could not be opened.');
  }
  return deck.measure(file.url).finally(() => file.close());
}

/** Resolves to what is wrong with the file, if anything. */
const importOne =
  (picked: PickedSong): Flow<Promise<string | undefined>> =>
  async (dispatch, getState, services) => {
    const songs = (): Song[] => Object.values(getState().songs);
    const known = songs().find(song => fileIdentity(song) === fileIdentity(picked));
    try {
      const measured = await measure(picked, services);
      if (!measured.ok && measured.reason === 'tooLong') {
        return REFUSALS.tooLong;
      }
      dispatch(
        songStored({
          ...UNPLAYED_SONG,
          ...namesFromFile(picked.fileName),
          id: uuid.v4(),
          source: 'library',
          addedAt: new Date().toISOString(),
          ...(known && getState().songs[known.id]),
          ...picked,
          durationMs: measured.ok ? Math.round(measured.durationMs) : 0,
          availability: measured.ok ? 'available' : 'unplayable',
        }),
      );
      return measured.ok ? undefined : `Cannot be played. ${REFUSALS.undecodable}`;
    } catch (error) {
      return error instanceof Error ? error.message : String(error);
    } finally {
      for (const ref of [picked.libraryRef, known?.libraryRef]) {
        if (ref && !songs().some(song => song.libraryRef === ref)) {
          await services.songFiles.release(ref);
        }
      }
    }
  };

export const importSongs =
  (): Flow<Promise<void>> =>
  async (dispatch, _, {songFiles}) => {
    try {
      const {songs, failures, denied} = await songFiles.pick();
      dispatch(noticesChanged({accessDenied: denied}));
      const problems = failures.map(({fileName, message}) => `${fileName}: ${message}`);
      for (const picked of songs) {
        const problem = await dispatch(importOne(picked));
        if (problem) {
          problems.push(`${picked.fileName}: ${problem}`);
        }
      }
      if (problems.length > 0) {
        dispatch(
          errorShown(
            `${countLabel(problems.length, 'file')} could not be used`,
            problems.join('\n'),
          ),
        );
      } else if (songs.length > 0) {
        dispatch(toastShown({text: `Imported ${countLabel(songs.length, 'song')}`}));
      }
    } catch (error) {
      dispatch(errorShown('Could not import', error));
    }
  };
