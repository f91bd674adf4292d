import type {Song} from './song';

/** Files of the same name and size are the same song. Apple's file systems decompose accents. */
export function fileIdentity(song: Partial<Pick<Song, 'id' | 'fileName' | 'fileSize'>>): string {
  return `${song.fileSize}/${song.fileName?.normalize() ?? song.id}`;
}

/** "01", "101" or "1.01", then a dash or a full stop; a zero or a disc makes a space enough. */
const TRACK_NUMBER =
  /^(?:(?:\d{1,2}[.-])?\d{1,3}(?: [-–] |\. )|(?:\d{1,2}[.-]\d\d|0\d{1,2})[ _])(?=\S)/;

/** Reads "Artist - Title.mp3", after any track number. "50 Cent" is an artist. */
export function namesFromFile(fileName: string): Pick<Song, 'title' | 'artist'> {
  const stem = fileName.replace(/\.[a-z\d]{2,5}$/i, '').trim() || fileName;
  const name = stem.replace(TRACK_NUMBER, '');
  const [, artist, title] = /^(.+?) [-–] (.+)$/.exec(name) ?? [];
  return title ? {title, artist} : {title: name};
}

export const HEAD_BYTES = 8;

/** How MP3, AAC, MP4, WAV, AIFF, FLAC, Ogg, CAF, AMR, WMA and WebM begin. FF FE begins UTF-16 text. */
const AUDIO_HEAD =
  // eslint-disable-next-line no-control-regex
  /^(ID3|\xff[\xe0-\xfd]|[^]{4}ftyp|RIFF|RF64|FORM|fLaC|OggS|caff|#!AMR|0&\xb2u|\x1aE\xdf\xa3)/;

/** Tells audio that this device cannot decode from what is no audio at all. */
export function beginsLikeAudio(head: string): boolean {
  return AUDIO_HEAD.test(head);
}
