import {
  addListener,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Deck} from '../audio/contract';
import type {AudioSession, BackupFiles, Connectivity, SongFiles} from '../device/contract';
import type {State} from '../slices/root';
import type {Archive} from './storage/Archive';

/** What flows are handed. They import no audio, device or navigation code themselves. */
export interface Services {
  deck: Deck;
  songFiles: SongFiles;
  audioSession: AudioSession;
  backupFiles: BackupFiles;
  connectivity: Connectivity;
  archive: Archive;
  /** Returns false, and opens nothing, if the user has moved on from Practice. */
  openAnalysisSheet(): boolean;
  showPractice(): void;
  yieldToScreen(): Promise<void>;
}

export type Flow<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;

export interface FlowStore {
  dispatch: Dispatch;
  getState(): State;
  subscribe(listener: () => void): () => void;
}

/** Calls `react` now, and whenever the selected value changes. */
export function watch<Value>(
  store: FlowStore,
  select: (state: State) => Value,
  react: (value: Value) => void,
): void {
  let last = select(store.getState());
  react(last);
  store.subscribe(() => {
    const value = select(store.getState());
    if (value !== last) {
      last = value;
      react(value);
    }
  });
}

/** Calls `react` after each action that `matches`, before its dispatch returns. */
export function after(
  store: FlowStore,
  matches: (action: UnknownAction, now: State, before: State) => boolean,
  react: (action: UnknownAction, before: State) => void,
): void {
  store.dispatch(
    addListener.withTypes<State, Dispatch>()({
      predicate: matches,
      effect: (action, {getOriginalState}) => react(action, getOriginalState()),
    }),
  );
}
