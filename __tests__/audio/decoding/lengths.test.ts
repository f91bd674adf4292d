import {describeOnEngines, fileUrl, playScene} from '../support/engines';
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {it} from 'node:test';
import {encode} from '../player/encode';
import {writeFile} from '../player/playDeck';
import type {Reading} from './decoding.scenes';
import {MISSTATE} from './misstate';

type Format = keyof typeof MISSTATE;

const SINE = ['-f', 'lavfi', '-i', 'sine=220:d=4', '-ac', '2'];
const silence = (seconds: number) => ['-f', 'lavfi', '-i', `anullsrc=r=8000:cl=mono:d=${seconds}`];
/** What ffmpeg writes when it cannot go back to fill in the length. */
const UNSTATED: Partial<Record<Format, string[]>> = {
  wav: ['-seekable', '0'],
  aiff: ['-seekable', '0'],
  flac: ['-seekable', '0'],
  mp3: ['-write_xing', '0', '-q:a', '4'],
  m4a: ['-movflags', 'empty_moov'],
};

function misstated(path: string, format: Format, factor: number) {
  const file = readFileSync(path);
  MISSTATE[format](file, factor);
  return writeFile(`${factor} times.${format}`, file);
}

describeOnEngines('Stated lengths', engine => {
  async function read(paths: string[]) {
    const urls = paths.map(path => fileUrl(engine, path));
    const scenes = join(__dirname, 'decoding.scenes.ts');
    return (await playScene<Reading[]>(engine, scenes, 'readFiles', urls, 0.01)).result;
  }

  async function assertWhole(paths: string[], ms: number, withinMs: number) {
    (await read(paths)).forEach(({measured, loaded, endLevel}, n) => {
      const isWhole = [measured, loaded].every(each => Math.abs(Number(each) - ms) <= withinMs);
      assert.ok(isWhole && endLevel > 0.05, `${paths[n]}: ${measured}, ${loaded}, ${endLevel}`);
    });
  }

  // The Linux build of the phone's engine lacks the last three, and Chromium lacks AIFF.
  const own: Format[] = engine === 'phone' ? ['aiff'] : ['m4a', 'ogg', 'opus'];
  for (const format of ['wav', 'flac', 'mp3', ...own] as Format[]) {
    it(`reads all of a ${format} that states too much, too little, zero or nothing`, async () => {
      const honest = encode(`honest.${format}`, ...SINE);
      const lying = [900, 2, 1.1, 0.9, 0.3, 0].map(factor => misstated(honest, format, factor));
      const unstated = encode(`unstated.${format}`, ...SINE, ...(UNSTATED[format] ?? []));
      await assertWhole([honest, unstated, ...lying], 4000, 80);
    });
  }

  for (const format of ['wav', 'flac', 'mp3', own[0]] as Format[]) {
    it(`refuses a ${format} that is too long, whatever it states`, async () => {
      // Repeated without encoding it again, where that leaves a valid file.
      const minute = encode(`minute.${format}`, ...silence(60));
      const source =
        format === 'flac' ? silence(960) : ['-stream_loop', '15', '-i', minute, '-c', 'copy'];
      const long = encode(`long.${format}`, ...source);
      const readings = await read([1, 0.01, 0].map(factor => misstated(long, format, factor)));
      const outcomes = readings.flatMap(({measured, loaded}) => [measured, loaded]);
      assert.deepEqual(outcomes, Array(6).fill('tooLong'));
    });
  }

  it('reads what there is of a long song that was cut short', async () => {
    const long = ['-f', 'lavfi', '-i', 'sine=220:r=8000:d=1000'];
    const starts = ['flac', 'wav'].map(format => {
      const file = readFileSync(
        encode(`whole.${format}`, ...long, '-metadata_header_padding', '0'),
      );
      return writeFile(`start.${format}`, file.subarray(0, file.length / 100));
    });
    await assertWhole(starts, 10_000, 600);
  });

  it("does not play the tags that follow a WAV's sound", async () => {
    const picture = Buffer.alloc(90_000, 'picture');
    const sized = (name: string) => Buffer.from([...Buffer.from(name), 0x90, 0x5f, 1, 0]);
    const tags = [sized('LIST'), sized('id3 '), Buffer.from('ID3\x03'), Buffer.from('TAGTitle')];
    const even = encode('even.wav', ...SINE);
    const odd = encode('odd.wav', '-f', 'lavfi', '-i', 'sine=220:r=11025:d=1', '-c:a', 'pcm_u8');
    const tagged = (file: Buffer, name: string) =>
      tags.map((tag, n) => writeFile(`${name}${n}.wav`, Buffer.concat([file, tag, picture])));
    await assertWhole(tagged(readFileSync(even), 'even'), 4000, 0);
    const padded = readFileSync(odd);
    const unpadded = padded.subarray(0, -1);
    await assertWhole([...tagged(padded, 'padded'), ...tagged(unpadded, 'unpadded')], 1000, 0);
  });
});
