// The stretcher's C++ on the compilers and under the checks that this machine has.
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, resolve} from 'node:path';
import {after, it} from 'node:test';
import {ROOT} from '../../../tools/engine/paths';
import {ensureInstalled} from '../../../tools/setup/programs';
import {
  LIBRARY_INCLUDE,
  PFFFT,
  sourcesHash,
  STRETCHER,
  WASM,
} from '../../../tools/stretcher/sources';

const folder = mkdtempSync(join(tmpdir(), 'stretcher-'));
after(() => rmSync(folder, {recursive: true}));

const GATEWAY = join(LIBRARY_INCLUDE, 'audioapi/dsp/AppStretcher.cpp');
const onLinux = {skip: process.platform !== 'linux' && "It uses Debian's compilers."};

function run(program: string, ...args: string[]) {
  const {status, stdout, stderr} = spawnSync(program, args, {encoding: 'utf8'});
  assert.equal(stderr, '');
  assert.equal(status, 0);
  return stdout.trim();
}

// The audio library's headers need a clang about as new as the phones' own.
const clang = (...args: string[]) => run(ensureInstalled('clang-19', 'clang-19'), ...args);
const clangCpp = (...args: string[]) => clang('--driver-mode=g++', '-std=c++20', ...args);

it('has WebAssembly that was built from these sources', () => {
  const module = new WebAssembly.Module(readFileSync(WASM));
  const {exports} = new WebAssembly.Instance(module, {worklet: {copy() {}}});
  assert.equal((exports.sourcesHash as () => number)(), sourcesHash(), 'Run: npm run stretcher');
});

it('is among the sources of both phone builds', () => {
  const [, included] = /#include "(.+)"/.exec(readFileSync(GATEWAY, 'utf8')) ?? [];
  assert.equal(resolve(dirname(GATEWAY), included), join(STRETCHER, 'phone.cpp'));
  const read = (name: string) => readFileSync(join(LIBRARY_INCLUDE, '../..', name), 'utf8');
  assert.match(
    read('RNAudioAPI.podspec'),
    /source_files = "common\/cpp\/audioapi\/dsp\/\*\*\/\*\.\{cpp/,
  );
  assert.match(
    read('android/src/main/cpp/audioapi/CMakeLists.txt'),
    /GLOB_RECURSE COMMON_CPP_SOURCES_ABS .*\/audioapi\/\*\.cpp"/,
  );
});

for (const [sanitizers, mode] of [
  ['address,undefined', 'edges'],
  ['thread', 'threads'],
]) {
  it(`plays odd songs and cues cleanly under -fsanitize=${sanitizers}`, onLinux, () => {
    ensureInstalled('libclang-rt-19-dev', join(clang('-print-resource-dir'), 'lib/linux'));
    const flags = ['-O1', '-g', `-fsanitize=${sanitizers}`, '-fno-sanitize-recover=all'];
    const [fft, program] = [join(folder, 'fft.o'), join(folder, mode)];
    clang(...flags, '-I', LIBRARY_INCLUDE, '-c', PFFFT, '-o', fft);
    clangCpp(...flags, '-I', LIBRARY_INCLUDE, join(__dirname, 'edges.cpp'), fft, '-o', program);
    assert.equal(run(program, mode), 'ok');
  });
}

for (const [target, libc, ...flags] of [
  ['aarch64-linux-gnu', 'libc6-dev-arm64-cross'],
  ['arm-linux-gnueabihf', 'libc6-dev-armhf-cross', '-march=armv7-a', '-mfpu=neon'],
]) {
  it(`compiles for ${target} with libc++, without a warning`, onLinux, () => {
    const libcHeaders = dirname(ensureInstalled(libc, `/usr/${target}/include/stdio.h`));
    const libcxx = dirname(
      ensureInstalled('libc++-19-dev', '/usr/lib/llvm-19/include/c++/v1/vector'),
    );
    const react = join(ROOT, 'node_modules/react-native/ReactCommon');
    const others = [
      libcxx,
      libcHeaders,
      LIBRARY_INCLUDE,
      join(LIBRARY_INCLUDE, 'audioapi/external/include_ffmpeg'),
      join(react, 'jsi'),
      join(react, 'callinvoker'),
    ];
    clangCpp(
      ...[`--target=${target}`, ...flags, '-nostdinc++', '-DRN_AUDIO_API_ENABLE_WORKLETS=0'],
      ...others.flatMap(path => ['-isystem', path]),
      ...['-O3', '-Wall', '-Wextra', '-Wno-unused-parameter', '-Wshorten-64-to-32'],
      ...['-c', join(STRETCHER, 'phone.cpp'), '-o', join(folder, 'phone.o')],
    );
  });
}
