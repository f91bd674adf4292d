// The browser's side of what patch 202 asks of FFmpeg on the phone.

const PATH_TO_EDITS = ['moov', 'trak', 'edts', 'elst'];
const LONGEST = Uint8Array.of(0x7f, 0xff, 0xff, 0xff);

/** Where the last edit of each track states its length, among the boxes from `at` to `end`. */
async function findLengths(file: Blob, path: string[], at: number, end: number): Promise<number[]> {
  const found: number[] = [];
  while (at + 16 <= end) {
    const bytes = await file.slice(at, at + 16).arrayBuffer();
    const head = new DataView(bytes);
    const size = head.getUint32(0) === 1 ? Number(head.getBigUint64(8)) : head.getUint32(0);
    if (size < 8 || at + size > end) {
      break;
    }
    if (String.fromCharCode(...new Uint8Array(bytes, 4, 4)) === path[0]) {
      if (path.length > 1) {
        found.push(...(await findLengths(file, path.slice(1), at + 8, at + size)));
      } else if (head.getUint32(12) > 0) {
        // An edit has 12 bytes. In version 1 it has 20, and this is its length's lower half.
        found.push(at + size - (head.getUint8(8) === 1 ? 16 : 12));
      }
    }
    at += size;
  }
  return found;
}

/** An MP4's edit list states a length, at which the browser stops. This lets it run to the end. */
export async function mendMp4(file: Blob): Promise<Blob> {
  const isMp4 = (await file.slice(4, 8).text()) === 'ftyp';
  const places = isMp4 ? await findLengths(file, PATH_TO_EDITS, 0, file.size) : [];
  return places.reduce(
    (mended, at) => new Blob([mended.slice(0, at), LONGEST, mended.slice(at + LONGEST.length)]),
    file,
  );
}
