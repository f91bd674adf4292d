// Overwrites the length that a file states, as a faulty encoder or an interrupted recorder leaves it.

/** Each takes the file and a factor for its stated length, and changes the file in place. */
type Misstate = (file: Buffer, factor: number) => void;

const scaled = (value: number, factor: number) => Math.min(0xffffffff, Math.round(value * factor));

function scaleBigEndian(file: Buffer, at: number, factor: number) {
  file.writeUInt32BE(scaled(file.readUInt32BE(at), factor), at);
}

const wav: Misstate = (file, factor) => {
  for (const at of [4, file.indexOf('data') + 4]) {
    file.writeUInt32LE(scaled(file.readUInt32LE(at), factor), at);
  }
};

const aiff: Misstate = (file, factor) => {
  for (const at of [4, file.indexOf('COMM') + 10, file.indexOf('SSND') + 4]) {
    scaleBigEndian(file, at, factor);
  }
};

const flac: Misstate = (file, factor) => scaleBigEndian(file, 22, factor);

const mp3: Misstate = (file, factor) => {
  scaleBigEndian(file, file.toString('latin1').search(/Xing|Info/) + 8, factor);
};

const m4a: Misstate = (file, factor) => {
  for (const [box, offset] of Object.entries({mvhd: 20, tkhd: 24, mdhd: 20, elst: 12})) {
    scaleBigEndian(file, file.lastIndexOf(box) + offset, factor);
  }
};

/** The last page's position is the length. */
const ogg: Misstate = (file, factor) => {
  const page = file.subarray(file.lastIndexOf('OggS'));
  page.writeUInt32LE(scaled(page.readUInt32LE(6), factor), 6);
  page.writeUInt32LE(0, 22);
  let checksum = 0;
  for (const byte of page) {
    checksum ^= byte << 24;
    for (let bit = 0; bit < 8; bit++) {
      checksum = (checksum << 1) ^ (checksum < 0 ? 0x04c11db7 : 0);
    }
  }
  page.writeInt32LE(checksum, 22);
};

export const MISSTATE = {wav, aiff, flac, mp3, m4a, ogg, opus: ogg};
