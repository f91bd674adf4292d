import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {availableParallelism} from 'node:os';
import {dirname, join, resolve} from 'node:path';
import {ensureInstalled} from '../setup/programs';
import {withLock} from './lock';
import {INSTALLED_LIBRARY, ROOT} from './paths';

const CACHE = join(ROOT, '.cache/engine');
const REACT_COMMON = join(ROOT, 'node_modules/react-native/ReactCommon');
const SOURCE_FILE = /\.(c|cpp|h|hpp|inc)$|CMakeLists\.txt$/;

/** Contents by path within the build's source folder. */
type Sources = Map<string, Buffer>;

function readSources(folders: Record<string, string>): Sources {
  const sources: Sources = new Map();
  for (const [place, folder] of Object.entries(folders)) {
    for (const name of fs.readdirSync(folder, {recursive: true, encoding: 'utf8'}).sort()) {
      if (SOURCE_FILE.test(name)) {
        sources.set(join(place, name), fs.readFileSync(join(folder, name)));
      }
    }
  }
  return sources;
}

/** Writes only what differs, so a rebuild is incremental whatever dates the originals carry. */
function mirror(sources: Sources, folder: string): void {
  fs.mkdirSync(folder, {recursive: true});
  const present = readSources({'.': folder});
  for (const name of present.keys()) {
    if (!sources.has(name)) {
      fs.rmSync(join(folder, name));
    }
  }
  for (const [name, content] of sources) {
    if (!present.get(name)?.equals(content)) {
      fs.mkdirSync(dirname(join(folder, name)), {recursive: true});
      fs.writeFileSync(join(folder, name), content);
    }
  }
}

function hashOf(parts: (string | Buffer)[]): string {
  const hash = createHash('sha1');
  parts.forEach(part => hash.update(part));
  return hash.digest('hex').slice(0, 16);
}

function nodeHeaders(): string {
  const besideNode = resolve(fs.realpathSync(process.execPath), '../../include/node/node_api.h');
  return dirname(ensureInstalled('libnode-dev', besideNode, '/usr/include/node/node_api.h'));
}

function compile(sourceFolder: string, buildFolder: string): string {
  ensureInstalled('g++', 'c++');
  ensureInstalled('make', 'make');
  const cmake = ensureInstalled('cmake', 'cmake');
  console.error('Building the phone audio engine (a minute or two the first time)');
  for (const args of [
    ['-S', sourceFolder, '-B', buildFolder, `-DNODE_HEADERS=${nodeHeaders()}`],
    ['--build', buildFolder, '--parallel', String(Math.min(availableParallelism(), 8))],
  ]) {
    execFileSync(cmake, args, {stdio: ['ignore', 'ignore', 2]});
  }
  return join(buildFolder, 'engine.node');
}

/** The path of the addon, built first if its sources have changed. */
export function buildAddon(): string {
  const library = resolve(process.env.AUDIO_API_DIR ?? INSTALLED_LIBRARY);
  const sources = readSources({
    '.': join(__dirname, 'addon'),
    // Laid out as in the project, since the library finds the stretcher by a relative path.
    'node_modules/react-native-audio-api/common/cpp/audioapi': join(library, 'common/cpp/audioapi'),
    stretcher: join(ROOT, 'stretcher'),
    'react/jsi': join(REACT_COMMON, 'jsi/jsi'),
    'react/ReactCommon': join(REACT_COMMON, 'callinvoker/ReactCommon'),
  });
  const addon = join(
    CACHE,
    `${hashOf([process.platform, process.arch, ...[...sources].flat()])}.node`,
  );
  if (!fs.existsSync(addon)) {
    const work = join(CACHE, `work-${hashOf([library])}`);
    withLock(`${work}.lock`, () => {
      if (!fs.existsSync(addon)) {
        mirror(sources, join(work, 'source'));
        fs.renameSync(compile(join(work, 'source'), join(work, 'build')), addon);
      }
    });
  }
  return addon;
}
