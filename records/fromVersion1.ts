import * as v from 'valibot';
import {FORMULAS} from '../theory/scales';
import type {Fields, Step} from './migrationStep';
import {playbackSchema} from './playback';
import {scaleSelectionSchema} from './scaleSelection';

const shownKeySchema = v.pick(scaleSelectionSchema, ['type', 'keyRoot']);

function wasPlayed(song?: Fields | null): boolean {
  return song?.analysisState === 'done' || Number(song?.lastPosMs) > 0;
}

/** A backup names no last song. It is the only one that was played, or else this device's. */
function isLastSong(song: Fields, {lastSongId, lastSongHere, songs}: Fields): boolean {
  if (lastSongId !== undefined || !Array.isArray(songs)) {
    return song.id === lastSongId;
  }
  if (song.id === lastSongHere && songs.filter(wasPlayed).length !== 1) {
    return true;
  }
  return wasPlayed(song) && songs.every(other => !wasPlayed(other) || other.id === song.id);
}

/** Version 1 had one speed, pitch and key for all songs. */
function leftWith({keepScale}: Fields, {playback, scale}: Fields): Fields {
  return {
    ...(v.is(playbackSchema, playback) && {
      speedPct: playback.speedPct,
      pitchSemitones: playback.pitchSemitones,
    }),
    ...(keepScale === true &&
      v.is(shownKeySchema, scale) && {
        scaleKey: {keyRoot: scale.keyRoot, mode: FORMULAS[scale.type].mode},
      }),
  };
}

export const fromVersion1: Step = {
  songs: ({tempoFactor, ...song}, old) => ({
    ...song,
    ...(typeof song.bpm === 'number' &&
      typeof tempoFactor === 'number' &&
      tempoFactor !== 1 && {correctedBpm: song.bpm * tempoFactor}),
    ...(isLastSong(song, old) && leftWith(song, old)),
  }),
};
