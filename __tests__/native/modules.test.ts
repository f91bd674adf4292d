import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, join} from 'node:path';
import {test} from 'node:test';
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

test('codegen accepts every spec, and our Kotlin implements and registers ours', () => {
  const out = scratchFolder();
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  runNode(script, '-p', ROOT, '-t', 'all', '-o', out);
  const generated = under(out);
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

test('both phone builds compile the audio engine from the patched sources', () => {
  assert.ok(read(AUDIO, 'RNAudioAPI.podspec').includes('"common/cpp/audioapi/**/*.{cpp,c,h,hpp}"'));
  assert.match(
    read(AUDIO, 'android/src/main/cpp/audioapi/CMakeLists.txt'),
    /GLOB_RECURSE .*COMMON_CPP_DIR}\/audioapi\/\*\.cpp/,
  );
  const version = packageJson.dependencies['react-native-audio-api'];
  const diffs = read(`patches/react-native-audio-api+${version}.patch`).split(/^\+\+\+ b\//m);
  assert.ok(diffs.length > 1);
  for (const diff of diffs.slice(1)) {
    const [path, ...lines] = diff.split('\n');
    const source = read(path);
    const missing = lines.filter(line => line[0] === '+' && !source.includes(line.slice(1)));
    assert.deepEqual(missing, [], path);
  }
});

test('the decoders for m4a, ogg and opus stay in', () => {
  assert.doesNotMatch(
    read('ios/Podfile') + read('android/gradle.properties'),
    /disable_?audioapi/i,
  );
});
