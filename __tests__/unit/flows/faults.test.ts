// Random use of the app on storage that fails and lags at random, with the power cut at any moment.
import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';
import {createBackup} from '../../../flows/backup/create';
import {pickBackup, restoreBackup} from '../../../flows/backup/restore';
import {importSongs} from '../../../flows/importSongs';
import {removeSong} from '../../../flows/library';
import {chooseSong} from '../../../flows/openSong';
import {
  addToPlaylist,
  deletePlaylist,
  moveInPlaylist,
  removeFromPlaylist,
  renamePlaylist,
} from '../../../flows/playlists';
import {withLoops} from '../../../loops/songs';
import {abLoopStored} from '../../../slices/abLoops';
import {effectChanged} from '../../../slices/effects';
import {scaleChanged} from '../../../slices/scale';
import {songChanged} from '../../../slices/songs';
import {toastDismissed} from '../../../slices/toast';
import {launch, settle} from '../support/fakeEdge';
import {fakeStorage} from '../support/fakeStorage';
import {undo} from '../support/undo';

jest.useFakeTimers();

const FILES = [...'abcdef'].map(name => `${name}.mp3`);
const LONGEST_LAG_MS = 200;
/** Longer than any retry or import. */
const CALM_MS = 12000;

/** What the user has put into the app, by names that mean the same on any install. */
function factsOf({songs, playlists, abLoops, scale, effects}) {
  const facts = {};
  const note = (key, value, initial?) => value !== initial && (facts[key] = value);
  for (const {id, title, source, correctedBpm} of Object.values(songs)) {
    note(`song/${title}`, source === 'library', false);
    note(`tempo/${title}`, correctedBpm);
    note(`marker/${title}`, abLoops[id]?.aMs);
  }
  for (const {slot, name, songIds} of playlists) {
    note(`name/${slot}`, name, `Playlist ${slot}`);
    note(`list/${slot}`, songIds.length > 0 && songIds.map(id => songs[id].title), false);
  }
  note('pattern', scale.pattern, 1);
  note('effect', effects.find(slot => slot.kind === 'delay').enabled, false);
  return facts;
}

/** Data that was read late keeps all that the user has not changed meanwhile. */
function joined(older, newer) {
  const lists = Object.keys(newer)
    .filter(key => key.startsWith('list/'))
    .map(key => [key, [...new Set([...(older[key] ?? []), ...newer[key]])]]);
  return {...older, ...newer, ...Object.fromEntries(lists)};
}

/** A restore replaces everything but what belongs to songs that the backup lacks. */
function afterRestore(before, backup) {
  const kept = Object.entries(before).filter(([key]) => {
    const [, title] = /^(?:song|tempo|marker)\/(.*)/.exec(key) ?? [];
    return before[`song/${title}`] && !backup[`song/${title}`];
  });
  return {...backup, ...Object.fromEntries(kept)};
}

async function whenDone(promise) {
  let outcome;
  promise.then(value => (outcome = {value}));
  while (!outcome) {
    await settle(100);
  }
  return outcome.value;
}

class Phone {
  disk = Object.fromEntries([
    ...FILES.map((name, i) => [name, {copyMs: 150 * i}]),
    ...Object.values(withLoops({})).map(({assetPath, durationMs}) => [assetPath, {durationMs}]),
  ]);
  failShare = 0;
  backups = [];
  /** The restores that have been confirmed and not yet answered. */
  restoring = [];
  /** Each state since the last that was reported saved. A power cut may leave any one of them. */
  possible = [];
  /** Checks that came up inside the app's own calls, where a throw would be swallowed. */
  comparisons = [];

  constructor(seed) {
    const numbers = fc.sample(fc.noBias(fc.nat(999)), {seed, numRuns: 997});
    let at = 0;
    this.random = () => numbers[at++ % numbers.length] / 1000;
  }

  /** Cuts the power, and starts the app again. */
  async restart(unreadable = false) {
    const data = {...this.app?.storage.data};
    jest.clearAllTimers();
    this.stopWatching?.();
    const {state} = await launch({storage: fakeStorage(data)});
    this.stored = factsOf(state());
    if (this.app) {
      expect(this.possible).toContainEqual(this.stored);
    }
    const held = Object.values(state().songs).flatMap(song => song.libraryRef ?? []);
    expect([...(this.app?.songFiles.granted ?? [])]).toEqual(expect.arrayContaining(held));
    jest.clearAllTimers();

    const storage = fakeStorage(data);
    this.outage = unreadable;
    storage.lagMs = () => (this.random() < 0.5 ? 0 : this.random() * LONGEST_LAG_MS);
    storage.fails = () => this.outage || this.random() < this.failShare;
    this.app = await whenDone(launch({storage, disk: this.disk}));
    this.watch();
  }

  watch() {
    const {store, state} = this.app;
    const isTrouble = toast => /^Could not save|could not be read/.test(toast?.text);
    let [toast, before, facts] = [state().toast, null, factsOf(state())];
    this.isUnread = /could not be read/.test(toast?.text);
    this.isWarned = isTrouble(toast);
    this.possible = [this.stored];
    this.restoring = [];
    if (!this.isUnread) {
      expect(facts).toEqual(this.stored);
    }
    let playlists = state().playlists;
    this.stopWatching = store.subscribe(() => {
      const previous = facts;
      facts = factsOf(state());
      if (state().playlists !== playlists) {
        [playlists, before] = [state().playlists, previous];
      }
      if (state().toast !== toast) {
        toast = state().toast;
        this.isWarned ||= isTrouble(toast);
        this.onToast(toast?.text, before, facts);
      }
      if (!this.isUnread) {
        this.possible.push(facts, ...this.restoring.map(backup => afterRestore(facts, backup)));
      }
    });
  }

  onToast(text, before, facts) {
    if (text === 'Your saved data is back') {
      this.comparisons.push([facts, joined(this.stored, before)]);
      this.isUnread = false;
    } else if (text === 'Backup restored') {
      const backup = this.restoring.shift();
      this.comparisons.push([facts, afterRestore(before, backup)]);
      const isRestored = each => isDeepStrictEqual(each, afterRestore(each, backup));
      this.possible = this.possible.filter(isRestored);
    } else if (text?.startsWith('Could not restore')) {
      this.restoring.shift();
    }
  }

  /** All is saved if the app has had time, and has not said otherwise. */
  async rest(ms) {
    const [first, isBusy] = [factsOf(this.app.state()), this.restoring.length > 0];
    const from = this.possible.length;
    await settle(ms);
    if (ms >= 3000 && !this.isWarned && !isBusy) {
      this.possible = [first, ...this.possible.slice(from)];
    }
  }

  async calm() {
    const failShare = this.failShare;
    Object.assign(this, {failShare: 0, outage: false});
    await settle(CALM_MS);
    expect(this.isUnread).toBe(false);
    Object.assign(this, {failShare, isWarned: false, possible: [factsOf(this.app.state())]});
  }
}

const pick = (list, n) => list[n % list.length];
/** Two of the loops, and every import. */
const songOf = ({app}, n) => pick(Object.values(app.state().songs).slice(38), n);
const listedIn = ({app}, slot, n) => pick(app.state().playlists[slot - 1].songIds, n);

/** Each is given the phone, a slot and a number, and may return an action to dispatch. */
const STEPS = {
  add: (phone, slot, n) => addToPlaylist(slot, songOf(phone, n).id),
  move: (phone, slot, n) =>
    listedIn(phone, slot, n) && moveInPlaylist(slot, listedIn(phone, slot, n), -1),
  takeOut: (phone, slot, n) => removeFromPlaylist(slot, listedIn(phone, slot, n)),
  rename: (_, slot, n) => renamePlaylist(slot, `Set ${n}`),
  delete: (_, slot) => deletePlaylist(slot),
  mark: (phone, _, n) => abLoopStored({songId: songOf(phone, n).id, aMs: n, enabled: false}),
  correct: (phone, _, n) => songChanged({id: songOf(phone, n).id, correctedBpm: 60 + n}),
  pattern: (_, __, n) => scaleChanged({pattern: 1 + (n % 5)}),
  effect: (_, __, n) => effectChanged({kind: 'delay', enabled: n % 2 === 0}),
  play: (phone, _, n) => chooseSong(songOf(phone, n).id),
  remove: (phone, _, n) => songOf(phone, n).source === 'library' && removeSong(songOf(phone, n).id),
  undo: ({app}) => undo(app),
  dismiss: () => toastDismissed(),
  leave: ({app}) => app.system.leave(),
  import({app}, _, n) {
    app.songFiles.nextPick = FILES.filter((__, i) => (n + 1) & (1 << i));
    return importSongs();
  },
  async backUp({app, backups}) {
    const facts = factsOf(app.state());
    await app.store.dispatch(createBackup());
    backups.push(...app.backupFiles.saved.splice(0).map(({text}) => ({text, facts})));
  },
  async restore(phone, _, n) {
    const {app, backups} = phone;
    const {text, facts} = pick(backups, n) ?? {};
    if (text) {
      app.backupFiles.nextPick = text;
      const backup = await app.store.dispatch(pickBackup());
      phone.restoring.push(facts);
      phone.possible.push(afterRestore(factsOf(app.state()), facts));
      return restoreBackup(backup);
    }
  },
  restart: (phone, _, n) => phone.restart(n % 3 === 0),
  calm: phone => phone.calm(),
};

async function expectRestoresWhole({text, facts}) {
  let app = await launch();
  app.backupFiles.nextPick = text;
  await app.run(restoreBackup(await app.run(pickBackup())));
  app = await app.relaunch();
  await app.run(createBackup());
  // An analysis that was under way starts again.
  const contents = json => ({
    ...JSON.parse(json.replaceAll('"running"', '"pending"')),
    createdAt: 0,
  });
  expect(factsOf(app.state())).toEqual(facts);
  expect(contents(app.backupFiles.saved[0].text)).toEqual(contents(text));
}

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), 'add', 'add', 'import', 'restore'),
  slot: fc.integer({min: 1, max: 2}),
  n: fc.nat(62),
  restMs: fc.constantFrom(0, 0, 20, 150, 400, 3000),
});

test('nothing that was reported saved is lost, and every backup restores to the same state', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(step), {maxLength: 50, size: 'max'}),
      fc.constantFrom(0, 0.1, 0.5),
      fc.integer(),
      async (steps, failShare, seed) => {
        const phone = new Phone(seed);
        await phone.restart();
        phone.failShare = failShare;
        for (const {name, slot, n, restMs} of steps) {
          const action = await STEPS[name](phone, slot, n);
          if (action) {
            phone.app.store.dispatch(action);
          }
          await phone.rest(restMs);
        }
        await phone.calm();
        await phone.restart();
        phone.comparisons.forEach(([facts, expected]) => expect(facts).toEqual(expected));
        for (const backup of phone.backups) {
          await expectRestoresWhole(backup);
        }
      },
    ),
    {seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 150)},
  );
}, 600_000);
