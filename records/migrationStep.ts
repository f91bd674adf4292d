import type {Saved} from './saved';

export type Fields = Readonly<Record<string, unknown>>;

/**
 * How each kind of record changes from one version to the next. A new field with a default in its
 * schema needs no entry. `old` has the settings saved with it, before the step. Neither has
 * been checked, and `old` may lack anything: a backup has no `lastSongId`, only `lastSongHere`,
 * which is this device's.
 */
export type Step = {[Name in keyof Saved]?: (record: Fields, old: Fields) => Fields};
