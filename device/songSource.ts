import type {DocumentPickerResponse} from '@react-native-documents/picker';

export type Kept = {libraryRef: string} | {denied: boolean; message: string};

export interface ChosenFile {
  file: DocumentPickerResponse;
  kept: Kept;
}

/** How one system picks songs and keeps access to them. */
export interface SongSource {
  /** Rejects as the picker does. */
  choose(): Promise<ChosenFile[]>;
  /** False for anything that the picker did not give us, such as a path from a backup. */
  owns(libraryRef: string): Promise<boolean>;
  /** Whether a failed copy means that the original is out of reach. */
  isGone(error: {code: string; message: string}, libraryRef: string): boolean;
  release(libraryRef: string): Promise<void>;
  bundledPath(fileName: string): Promise<string>;
}

export const ACCESS_REFUSED: Kept = {
  denied: true,
  message: 'The system refused lasting access to this file.',
};
