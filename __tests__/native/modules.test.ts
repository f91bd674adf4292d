import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, join} from 'node:path';
import {before, test} from 'node:test';
import {
  APP_ID,
  autolinking,
  packageJson,
  read,
  ROOT,
  runNode,
  scratchFolder,
  under,
} from './project';

const KOTLIN = 'android/app/src/main/java/com/bassscaletrainer';
const IOS = 'ios/BassScaleTrainer';
const AUDIO = 'node_modules/react-native-audio-api';

test('every dependency with native code is linked on both platforms', () => {
  const {project, dependencies} = autolinking();
  assert.equal(project.android.packageName, APP_ID);
  assert.equal(project.ios.sourceDir, join(ROOT, 'ios'));
  const native = Object.keys(packageJson.dependencies).filter(name =>
    ['build.gradle', 'build.gradle.kts'].some(file =>
      existsSync(join(ROOT, 'node_modules', name, 'android', file)),
    ),
  );
  assert.deepEqual(Object.keys(dependencies).sort(), native.sort());
  for (const {name, platforms} of Object.values(dependencies)) {
    assert.ok(existsSync(platforms.ios.podspecPath), name);
    assert.match(platforms.android.packageInstance, /^new \w+\(/, name);
  }
});

const out = scratchFolder();
let generated: string[];

before(() => {
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  runNode(script, '-p', ROOT, '-t', 'all', '-o', out);
  generated = under(out);
});

test('codegen accepts every spec, and our Kotlin implements and registers ours', () => {
  assert.ok(generated.some(path => path.endsWith(`${packageJson.codegenConfig.name}JSI.h`)));

  const kotlin = under(KOTLIN).map(file => read(KOTLIN, file));
  for (const file of under(packageJson.codegenConfig.jsSrcsDir)) {
    const spec = `${basename(file, '.ts')}Spec`;
    const java = read(
      out,
      generated.find(path => path.endsWith(`/${spec}.java`)),
    );
    const module = kotlin.find(source => source.includes(`${spec}(`));
    const {javaPackageName} = packageJson.codegenConfig.android;
    assert.ok(module?.includes(`import ${javaPackageName}.${spec}\n`), spec);
    assert.ok(read(KOTLIN, 'DevicePackage.kt').includes(`${spec}.NAME to`), spec);
    for (const [, name, parameters] of java.matchAll(/abstract \S+ (\w+)\((.*)\);/g)) {
      const ours = new RegExp(`override fun ${name}\\((.*?)\\)`, 's').exec(module)?.[1];
      assert.deepEqual(
        ours?.toLowerCase().match(/(?<=: )\w+/g),
        parameters.toLowerCase().match(/\w+(?= \w+(,|$))/g),
        `${spec}.${name}`,
      );
    }
    for (const emit of java.match(/emitOn\w+\(/g) ?? []) {
      assert.ok(module.includes(emit), `${spec}.${emit})`);
    }
  }
});

test('each spec that iOS shares is implemented by a class of its name', () => {
  const {name: library, jsSrcsDir} = packageJson.codegenConfig;
  const header = read(
    out,
    generated.find(path => path.endsWith(`ReactCodegen/${library}/${library}.h`)),
  );
  const shared = under(jsSrcsDir).filter(file => !file.endsWith('Android.ts'));
  assert.ok(shared.length > 0);
  for (const file of shared) {
    const spec = `${basename(file, '.ts')}Spec`;
    const [, name] = /<Spec>\('(\w+)'\)/.exec(read(jsSrcsDir, file));
    const ours = read(IOS, `${name}.h`) + read(IOS, `${name}.mm`);
    assert.ok(ours.includes(`#import <${library}/${library}.h>`), spec);
    assert.ok(ours.includes(`@interface ${name} : ${spec}Base <${spec}`), spec);
    assert.ok(ours.includes(`make_shared<facebook::react::${spec}JSI>`), spec);
    const [declared] = new RegExp(`@protocol ${spec} .*?class JSI_EXPORT`, 's').exec(header);
    for (const method of declared.split('@end')[0].match(/^- [^;]+/gm)) {
      assert.ok(ours.includes(`${method}\n{`), method);
    }
    for (const emit of declared.match(/emitOn\w+:?/g)) {
      assert.ok(ours.includes(`[self ${emit}`), emit);
    }
  }
});

test('both phone builds compile the audio engine from the patched sources', () => {
  assert.ok(read(AUDIO, 'RNAudioAPI.podspec').includes('"common/cpp/audioapi/**/*.{cpp,c,h,hpp}"'));
  assert.match(
    read(AUDIO, 'android/src/main/cpp/audioapi/CMakeLists.txt'),
    /GLOB_RECURSE .*COMMON_CPP_DIR}\/audioapi\/\*\.cpp/,
  );
  // The lines that each file gains and, since patches stack, does not lose again to a later one.
  const added = new Map<string, Set<string>>();
  for (const patch of under('patches').sort()) {
    const [, name, version] = patch.match(/^(.+?)\+(\d+\.\d+\.\d+)/);
    assert.equal(packageJson.dependencies[name.replace('+', '/')], version, patch);
    for (const diff of read('patches', patch)
      .split(/^\+\+\+ b\//m)
      .slice(1)) {
      const [path, ...lines] = diff.split('\n');
      const marked = (sign: string) =>
        lines.filter(line => line[0] === sign).map(line => line.slice(1));
      const kept = [...(added.get(path) ?? [])].filter(line => !marked('-').includes(line));
      added.set(path, new Set([...kept, ...marked('+')]));
    }
  }
  assert.ok(added.size > 0);
  for (const [path, lines] of added) {
    const source = read(path);
    assert.deepEqual(
      [...lines].filter(line => !source.includes(line)),
      [],
      path,
    );
  }
});

test('the decoders for m4a, ogg and opus stay in', () => {
  assert.doesNotMatch(
    read('ios/Podfile') + read('android/gradle.properties'),
    /disable_?audioapi/i,
  );
});
