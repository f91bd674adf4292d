import '../../../tools/engine/phone';
import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, it} from 'node:test';
import {pathToFileURL} from 'node:url';
import {decodeAudioData, getAudioDuration} from 'react-native-audio-api';

const folder = mkdtempSync(join(tmpdir(), 'not-audio-'));
after(() => rmSync(folder, {recursive: true}));

const files = {
  'notes.txt': 'Verse, chorus, verse',
  'notes.mp3': 'Verse, chorus, verse',
  'empty.flac': '',
  'cut short.wav': 'RIFF\0\0\0\0WAVEfmt ',
};

for (const [name, content] of Object.entries(files)) {
  it(`rejects "${name}" and carries on`, async () => {
    writeFileSync(join(folder, name), content);
    const url = pathToFileURL(join(folder, name)).href;
    await assert.rejects(decodeAudioData(url));
    await assert.rejects(getAudioDuration(url));
  });
}
