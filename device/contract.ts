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
