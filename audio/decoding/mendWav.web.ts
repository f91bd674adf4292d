// The browser's side of the rule that patch 201 gives the phone.

const TAG = /^(ID3|TAG|APETAGEX)/;
const CHUNK_NAME = /^[\w ()]{4}/;
const MAX_METADATA_BYTES = 2 ** 26;

/** A chunk's first eight bytes as text, and the size that they state. */
async function headerAt(file: Blob, at: number): Promise<{text: string; size: number}> {
  const bytes = new Uint8Array(8);
  bytes.set(new Uint8Array(await file.slice(at, at + 8).arrayBuffer()));
  return {text: String.fromCharCode(...bytes), size: new DataView(bytes.buffer).getUint32(4, true)};
}

async function isMetadataAt(file: Blob, at: number): Promise<boolean> {
  const {text, size} = await headerAt(file, at);
  return TAG.test(text) || (CHUNK_NAME.test(text) && size < MAX_METADATA_BYTES);
}

const sizeField = (size: number): BlobPart => Uint32Array.of(Math.min(size, 0xffffffff));

/** A WAV's sound runs to the end of the file, unless metadata starts where it is stated to end. */
export async function mendWav(file: Blob): Promise<Blob> {
  let at = 0;
  let chunk = await headerAt(file, at);
  if (!chunk.text.startsWith('RIFF')) {
    return file;
  }
  for (at = 12; ; at += 8 + chunk.size + (chunk.size % 2)) {
    chunk = await headerAt(file, at);
    if (!CHUNK_NAME.test(chunk.text)) {
      return file;
    }
    if (chunk.text.startsWith('data')) {
      break;
    }
  }
  const start = at + 8;
  const statedEnd = start + chunk.size;
  const isRight =
    statedEnd <= file.size &&
    (file.size - statedEnd < 8 ||
      (await isMetadataAt(file, statedEnd)) ||
      (await isMetadataAt(file, statedEnd + (chunk.size % 2))));
  const end = isRight ? statedEnd : file.size;
  return new Blob([
    'RIFF',
    sizeField(end - 8),
    file.slice(8, at + 4),
    sizeField(end - start),
    file.slice(start, end),
  ]);
}
