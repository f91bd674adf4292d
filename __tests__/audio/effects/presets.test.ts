// Every preset over real music, on the phone engine. MUSIC=a.wav,b.wav tries other songs.
import {renderJob} from '../../../tools/render/renderJob';
import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {LOOPS} from '../../../loops/catalogue';
import {EFFECT_PRESETS, withPreset} from '../../../records/effectPresets';
import {cleanParams, defaultSlot} from '../../../records/effectSlot';
import {EFFECT_KINDS} from '../../../records/effectTable';
import {DEFAULT_PLAYBACK} from '../../../records/playback';
import {writeWav} from '../player/playDeck';
import {differenceDb, fromDb, peak} from '../support/measure';
import {assertAbove, assertBelow, assertNear} from './playChain';
import {loudnessLufs} from './response';

const SECONDS = Number(process.env.MUSIC_SEC ?? 5);
const REMOVES_A_BAND = ['Hear the bass', 'Reduce the bass', 'Make room'];

const songs =
  process.env.MUSIC?.split(',').map(path => ({name: path, song: path, bpm: 120, startMs: 8000})) ??
  LOOPS.slice(0, 3).map(({title, id, bpm}) => ({name: title, song: id, bpm, startMs: 0}));

function render(song, effects) {
  const abLoop = {aMs: 0, enabled: false};
  return renderJob({...song, effects, abLoop, seconds: SECONDS, playback: DEFAULT_PLAYBACK}, ['.']);
}

function assertAboutAsLoud(name: string, wet, dry) {
  const gainLu = loudnessLufs(wet) - loudnessLufs(dry);
  if (REMOVES_A_BAND.includes(name)) {
    assertBelow(gainLu, 3, `${name} LU`);
  } else {
    assertNear(gainLu, 0, 3, `${name} LU`);
  }
}

it('holds only preset values that the table allows', () => {
  for (const kind of EFFECT_KINDS) {
    for (const {params} of EFFECT_PRESETS[kind]) {
      assert.deepEqual(cleanParams(kind, params), {...cleanParams(kind), ...params});
    }
  }
});

for (const song of songs) {
  describe(`presets over ${song.name}`, () => {
    let dry;
    for (const kind of EFFECT_KINDS) {
      it(`${kind}: each differs from dry and from the others, and is about as loud`, async () => {
        dry ??= await render(song, []);
        const heard = [];
        for (const preset of EFFECT_PRESETS[kind]) {
          const {name} = preset;
          const wet = await render(song, [withPreset(defaultSlot(kind), preset)]);
          if (name === 'Flat') {
            assertBelow(differenceDb(wet[0], dry[0]), peak(dry[0]) > 1 ? -30 : -80, name);
          } else {
            assertAbove(differenceDb(wet[0], dry[0]), -30, `${kind} ${name} against dry`);
          }
          for (const other of heard) {
            assertAbove(differenceDb(wet[0], other.wet[0]), -30, `${name} against ${other.name}`);
          }
          assertAboutAsLoud(name, wet, dry);
          heard.push({name, wet});
        }
      });
    }
  });
}

/** `song` at about `lufs`, with its peaks rounded off as a loud master's are. */
function mastered(song: Float32Array[], lufs: number) {
  let [gainDb, master] = [0, song];
  for (let round = 0; round < 6; round++) {
    gainDb += lufs - loudnessLufs(master);
    master = song.map(side => side.map(sample => 0.98 * Math.tanh(sample * fromDb(gainDb))));
  }
  return master;
}

for (const lufs of [-21, -8]) {
  it(`keeps every preset within 3 LU of a song at ${lufs} LUFS`, async () => {
    const dry = mastered(await render(songs[0], []), lufs);
    assertNear(loudnessLufs(dry), lufs, 0.3, 'LUFS');
    const song = {...songs[0], song: writeWav(dry), startMs: 0};
    for (const kind of EFFECT_KINDS) {
      for (const preset of EFFECT_PRESETS[kind]) {
        const wet = await render(song, [withPreset(defaultSlot(kind), preset)]);
        assertAboutAsLoud(preset.name, wet, dry);
      }
    }
  });
}
