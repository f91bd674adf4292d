import uuid from 'react-native-uuid';
import * as v from 'valibot';
import {dateTimeSchema, idSchema, noRepeats, wholeNumber} from './fields';

export const SLOTS = Array.from({length: 16}, (_, i) => i + 1);
const MAX_NAME = 40;

export const playlistNameSchema = v.pipe(
  v.string(),
  v.check(name => name.trim() !== '', 'A name needs at least one character'),
  // Code points, so that an emoji is not counted twice.
  v.check(name => [...name].length <= MAX_NAME, `A name can have at most ${MAX_NAME} characters`),
);

export const playlistSchema = v.object({
  id: idSchema,
  slot: wholeNumber(1, SLOTS.length),
  name: playlistNameSchema,
  songIds: v.pipe(
    v.array(idSchema),
    noRepeats('song', id => id),
  ),
  updatedAt: dateTimeSchema,
});

export type Playlist = v.InferOutput<typeof playlistSchema>;

function slotName(slot: number): string {
  return `Playlist ${slot}`;
}

export function isUnused({slot, name, songIds}: Playlist): boolean {
  return songIds.length === 0 && name === slotName(slot);
}

export function emptyPlaylist(slot: number): Playlist {
  return {
    id: uuid.v4(),
    slot,
    name: slotName(slot),
    songIds: [],
    updatedAt: new Date().toISOString(),
  };
}
