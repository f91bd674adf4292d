/** A decoded song is held whole in memory: 15 minutes of stereo at 48 kHz is 346 MB. */
export const MAX_SONG_MINUTES = 15;
export const MAX_SONG_MS = MAX_SONG_MINUTES * 60_000;

/** B must be more than this after A. */
export const MIN_RANGE_MS = 500;
