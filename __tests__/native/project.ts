import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {after} from 'node:test';
import {XMLParser} from 'fast-xml-parser';

export const ROOT = resolve(__dirname, '../..');
export const APP_ID = 'com.bassscaletrainer';
export const app = require('../../app.json');
export const packageJson = require('../../package.json');

export const read = (...path: string[]) => readFileSync(resolve(ROOT, ...path), 'utf8');

/** The files and folders under a folder, relative to it, with forward slashes. */
export function under(folder: string) {
  const paths = readdirSync(resolve(ROOT, folder), {recursive: true, encoding: 'utf8'});
  return paths.map(path => path.replaceAll('\\', '/')).filter(path => !path.endsWith('.DS_Store'));
}

/** Throws on malformed XML. Every element is an array, and attributes lose their namespace. */
export function xml(...path: string[]) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(read(...path), true);
}

export function runNode(script: string, ...args: string[]) {
  const options = {cwd: ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26} as const;
  return execFileSync(process.execPath, [join(ROOT, 'node_modules', script), ...args], options);
}

export const autolinking = () => JSON.parse(runNode('react-native/cli.js', 'config'));

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'bass-native-'));
  after(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}
