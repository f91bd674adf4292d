export interface PickedSong {
  /** Opens the file again after a restart. */
  libraryRef: string;
  fileName: string;
  fileSize: number;
}

export interface SongPick {
  /** Empty, with no failures, when the user cancels. */
  songs: PickedSong[];
  /** Files that were chosen but cannot be kept, each with a sentence that says why. */
  failures: {fileName: string; message: string}[];
  /** The system refused the picker, or lasting access to a file. */
  denied: boolean;
}

export interface OpenedSong {
  /** What the deck decodes. */
  url: string;
  /** The file's first `HEAD_BYTES` bytes, a character for each. */
  head(): Promise<string>;
  /** Frees the working copy. Never touches the original. */
  close(): void;
}

export interface SongFiles {
  pick(): Promise<SongPick>;
  /** Null when the reference no longer resolves. Rejects for other failures, such as a full disk. */
  open(libraryRef: string, fileName: string): Promise<OpenedSong | null>;
  /** Gives up lasting access. Never touches the original. */
  release(libraryRef: string): Promise<void>;
  /** The URL of a file bundled from loops/audio. */
  bundledUrl(fileName: string): Promise<string>;
}

export interface SessionListener {
  /** A call, unplugged headphones, or pause on the lock screen. */
  onPause(): void;
  /** Play on the lock screen. */
  onPlay(): void;
}

/** The system's side of playing: the silent switch, background play and the lock screen. */
export interface AudioSession {
  /** Call once, before any sound. Returns a function that stops listening. */
  start(listener: SessionListener): () => void;
  /** Call whenever the song or its playing changes; null with no song. */
  show(now: {title: string; artist?: string; playing: boolean} | null): void;
}

export interface PedalListener {
  /** `key` is a neutral name such as `ArrowDown`. `repeat` is true for a held key's later events. */
  onKey(key: string, repeat: boolean): void;
  onDisconnect(): void;
}

/** A page-turner pedal is a Bluetooth keyboard. */
export interface Pedal {
  /** Call once. */
  start(listener: PedalListener): void;
  /** Only claimed keys are reported, and the system does not act on them. None while typing. */
  claim(keys: readonly string[] | 'all'): void;
}

export type PickedText = {ok: true; text: string} | {ok: false; reason: 'cancelled' | 'tooLarge'};

/** All reject with a readable message on failure. `fileName` is always the app's own. */
export interface BackupFiles {
  /** Writes to the documents folder. Resolves to a sentence that says where the user finds it. */
  save(fileName: string, text: string): Promise<string>;
  /** Resolves to false if the user backed out. True does not mean that anything was uploaded. */
  share(fileName: string, text: string): Promise<boolean>;
  /** A file over `maxBytes` is not read. */
  pick(maxBytes: number): Promise<PickedText>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` each time the network comes back. */
  onOnline(listener: () => void): void;
}
