import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {test} from 'node:test';
import {APP_ID, app, autolinking, packageJson, read, ROOT, under, xml} from './project';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/${APP_ID.replace('.', '/')}`;
const [manifest] = xml(MAIN, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const gradle = read('android/app/build.gradle');

test('the app has its name, id and version', () => {
  const strings = xml(MAIN, 'res/values/strings.xml').resources[0].string;
  assert.equal(strings.find(({name}) => name === 'app_name')['#text'], app.displayName);
  assert.ok(gradle.includes(`applicationId "${APP_ID}"`));
  assert.ok(gradle.includes(`versionName "${packageJson.version}"`));
  assert.ok(read(SOURCES, 'MainActivity.kt').includes(`String = "${app.name}"`));
});

test("a release build, with every library's manifest merged in, has only these permissions", () => {
  const libraries = Object.values(autolinking().dependencies).flatMap(({platforms}) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(name => join(platforms.android.sourceDir, 'src/main', name))
      .filter(path => existsSync(path)),
  );
  const entries = [`${MAIN}/AndroidManifest.xml`, `${MAIN}/../release/AndroidManifest.xml`]
    .concat(libraries)
    .flatMap(path => xml(path).manifest[0]['uses-permission'] ?? []);
  const merged = new Set(entries.map(({name}) => name));
  entries.filter(({node}) => node === 'remove').forEach(({name}) => merged.delete(name));
  assert.deepEqual([...merged].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  ]);
});

test("the audio library's foreground service is declared for playback", () => {
  const [service] = application.service;
  const source = `node_modules/react-native-audio-api/android/src/main/java/${service.name.replaceAll('.', '/')}.kt`;
  assert.match(read(source), /class \w+ : Service\(\)/);
  assert.equal(service.foregroundServiceType, 'mediaPlayback');
});

test("our receiver listens for what the audio library's notification buttons send", () => {
  const [, action] = /NOTIFICATION_BUTTON = (".*")/.exec(read(SOURCES, 'PlaybackEventsModule.kt'));
  const notification = read(
    'node_modules/react-native-audio-api/android/src/main/java',
    'com/swmansion/audioapi/system/notification/PlaybackNotification.kt',
  );
  assert.ok(notification.includes(`MEDIA_BUTTON = ${action}`));
});

test('a pedal or a turn of the phone does not restart the activity', () => {
  const handled = activity.configChanges.split('|');
  for (const change of ['keyboard', 'keyboardHidden', 'navigation', 'orientation', 'screenSize']) {
    assert.ok(handled.includes(change), change);
  }
  assert.equal(activity.screenOrientation, undefined);
});

test('every resource parses, and every one that is named exists', () => {
  const files = under(`${MAIN}/res`).filter(path => path.endsWith('.xml'));
  const defined = files.flatMap(path => {
    const {resources} = xml(MAIN, 'res', path);
    return resources
      ? Object.entries(resources[0]).flatMap(([type, all]) =>
          all.map(({name}) => `${type}/${name}`),
        )
      : path.replace(/(-.*)?\//, '/').replace('.xml', '');
  });
  const named = ['AndroidManifest.xml', ...files.map(path => `res/${path}`)]
    .flatMap(path => read(MAIN, path).match(/(?<=@)\w+\/\w+/g) ?? [])
    .filter(name => !name.includes('/abc_')); // AppCompat's
  assert.ok(named.includes('mipmap/ic_launcher') && named.includes('drawable/bootsplash_logo'));
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('the Kotlin files are in the package, and what they import from libraries exists', () => {
  const roots = [
    'react-native/ReactAndroid',
    'react-native-screens/android',
    'react-native-bootsplash/android',
  ];
  const known = roots.flatMap(root => under(`node_modules/${root}/src/main/java`));
  // Gradle writes these two.
  const generated = /\.(PackageList|ReactNativeApplicationEntryPoint)\b/;
  for (const {name} of [application, activity]) {
    assert.ok(under(SOURCES).includes(`${name.slice(1)}.kt`), name);
  }
  for (const file of under(SOURCES)) {
    const source = read(SOURCES, file);
    assert.ok(source.startsWith(`package ${APP_ID}\n`), file);
    const imports =
      source.match(/(?<=^import )com\.(facebook|swmansion|zoontek)[a-z.]+\w+/gm) ?? [];
    for (const name of imports.filter(each => !generated.test(each))) {
      const stem = name.replaceAll('.', '/');
      assert.ok(known.includes(`${stem}.kt`) || known.includes(`${stem}.java`), name);
    }
  }
});

test('the loops folder is an asset folder', () => {
  const [, folder] = /assets\.srcDir "(.*)"/.exec(gradle);
  assert.equal(resolve(ROOT, 'android/app', folder), join(ROOT, 'loops/audio'));
  assert.ok(under('loops/audio').some(name => name.endsWith('.mp3')));
});
