import {FORMAT_VERSION} from '../../records/migration';
import type {Fields} from '../../records/migrationStep';
import type {SomeSaved} from '../../records/saved';
import {check, SET_ASIDE, type Texts, type Unchecked, unwrap} from './layout';

const FOLDER = new RegExp(`^${SET_ASIDE}\\d+/`);

interface Reading {
  records: SomeSaved;
  readable: string[];
  unreadable: string[];
  /** Read, but of an older version. */
  outdated: string[];
}

function orNull<Value>(attempt: () => Value): Value | null {
  try {
    return attempt();
  } catch {
    return null;
  }
}

function readTogether(texts: [key: string, text: string][]): Reading {
  const found = texts.map(([key, text]): [string, Unchecked | null] => [
    key,
    orNull(() => unwrap(key.replace(FOLDER, ''), text)),
  ]);
  const settings: Record<number, Fields> = {};
  for (const [key, record] of found) {
    if (record && !key.replace(FOLDER, '').includes('/')) {
      settings[record.version] = {...settings[record.version], ...record.fields};
    }
  }
  const lists: Required<Pick<SomeSaved, 'songs' | 'playlists' | 'effects'>> = {
    songs: [],
    playlists: [],
    effects: [],
  };
  const reading: Reading = {records: {...lists}, readable: [], unreadable: [], outdated: []};
  for (const [key, record] of found) {
    const checked = record && orNull(() => check(record, settings[record.version]));
    if (!checked) {
      reading.unreadable.push(key);
      continue;
    }
    const {songs = [], playlists = [], effects = [], ...whole} = checked;
    lists.songs.push(...songs);
    lists.playlists.push(...playlists);
    lists.effects.push(...effects);
    Object.assign(reading.records, whole);
    reading.readable.push(key);
    if (record.version < FORMAT_VERSION) {
      reading.outdated.push(key);
    }
  }
  return reading;
}

export interface Found {
  records: SomeSaved;
  /** What had been set aside and can be read now, the latest first. */
  broughtBack: SomeSaved[];
  unreadable: number;
  /** Keys to write again at today's version. */
  outdated: string[];
  /** Writes that set the unreadable aside, and clear away what was brought back or removed. */
  moves: Texts;
}

export function sortOut(texts: Texts): Found {
  const folders = new Map<string, [string, string][]>([['', []]]);
  const moves: Texts = {};
  for (const [key, text] of Object.entries(texts)) {
    const folder = FOLDER.exec(key)?.[0] ?? '';
    if (text === '') {
      moves[key] = '';
    } else if (folders.has(folder)) {
      folders.get(folder)?.push([key, text]);
    } else {
      folders.set(folder, [[key, text]]);
    }
  }
  const [current, ...setAside] = [...folders]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, entries]) => readTogether(entries));
  const folder = `${SET_ASIDE}${Date.now()}/`;
  for (const key of current.unreadable) {
    Object.assign(moves, {[key]: '', [folder + key]: texts[key]});
  }
  for (const key of setAside.flatMap(reading => reading.readable)) {
    moves[key] = '';
  }
  return {
    records: current.records,
    broughtBack: setAside
      .filter(reading => reading.readable.length > 0)
      .map(reading => reading.records)
      .reverse(),
    unreadable: current.unreadable.length,
    outdated: current.outdated,
    moves,
  };
}
