// Builds the stretcher for the browser: npm run stretcher
import {execFileSync} from 'node:child_process';
import {chmodSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {ensureInstalled} from '../setup/programs';
import {LIBRARY_INCLUDE, PFFFT, sourcesHash, STRETCHER, WASM} from './sources';

const clang = ensureInstalled('clang', 'clang');
ensureInstalled('lld', 'wasm-ld');
ensureInstalled('wasi-libc', '/usr/lib/wasm32-wasi/libc.a');
ensureInstalled('libc++-dev-wasm32', '/usr/lib/wasm32-wasi/libc++.a');
ensureInstalled('libc++abi-dev-wasm32', '/usr/lib/wasm32-wasi/libc++abi.a');

const browser = join(STRETCHER, 'browser');
const flags = [
  ...['--target=wasm32-wasi', '-msimd128', '-mbulk-memory', '-O3', '-DNDEBUG'],
  ...['-I', LIBRARY_INCLUDE, '-I', browser],
];
const fft = join(mkdtempSync(join(tmpdir(), 'stretcher-')), 'pffft.o');
execFileSync(clang, [...flags, '-DPFFFT_SIMD_SSE', '-c', PFFFT, '-o', fft], {stdio: 'inherit'});
execFileSync(
  clang,
  [
    '--driver-mode=g++',
    ...flags,
    ...['-std=c++20', '-fno-exceptions', '-mexec-model=reactor', '-Wl,--strip-all'],
    `-DSOURCES_HASH=${sourcesHash()}`,
    ...[join(browser, 'exports.cpp'), fft, '-o', WASM],
  ],
  {stdio: 'inherit'},
);
chmodSync(WASM, 0o644);
rmSync(dirname(fft), {recursive: true});
