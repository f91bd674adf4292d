import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {test} from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import {APP_ID, app, packageJson, read, ROOT, under, xml} from './project';

const FOLDER = `ios/${app.name}`;
const PBXPROJ = `${FOLDER}.xcodeproj/project.pbxproj`;
const info = plist.parse(read(FOLDER, 'Info.plist'));
const {objects} = xcode.project(join(ROOT, PBXPROJ)).parseSync().hash.project;

const all = (kind: string) => Object.values(objects[kind]).filter(each => each.isa);

function builtBy(phase: string) {
  return all(phase)[0].files.map(({value}) => {
    const {path} = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return resolve(ROOT, 'ios', path.replaceAll('"', ''));
  });
}

test('every id in the project and its scheme is defined, once', () => {
  const project = read(PBXPROJ);
  const scheme = read(`${FOLDER}.xcodeproj/xcshareddata/xcschemes/${app.name}.xcscheme`);
  const defined = project.match(/(?<=^\t\t)[0-9A-F]{24}/gm);
  const named = new Set(`${project}${scheme}`.match(/\b[0-9A-F]{24}\b/g));
  assert.deepEqual([...named].sort(), defined.sort());
});

test('every file is built, with the loops as a folder, and nothing that is missing', () => {
  const onDisk = under(FOLDER)
    .filter(name => !name.includes('/') && !/^Info\.plist$|\.h$/.test(name))
    .map(name => join(ROOT, FOLDER, name));
  const isSource = (path: string) => /\.(swift|mm?)$/.test(path);
  assert.deepEqual(builtBy('PBXSourcesBuildPhase').sort(), onDisk.filter(isSource).sort());
  assert.deepEqual(
    builtBy('PBXResourcesBuildPhase').sort(),
    [...onDisk.filter(path => !isSource(path)), join(ROOT, 'loops/audio')].sort(),
  );
  const loops = all('PBXFileReference').find(({path}) => path.includes('loops/audio'));
  assert.equal(loops.lastKnownFileType, 'folder');
});

test('the app has its name, id and version, for phones and tablets in any orientation', () => {
  const targets = all('XCBuildConfiguration').filter(each => each.buildSettings.PRODUCT_NAME);
  assert.equal(targets.length, 2);
  for (const {buildSettings} of targets) {
    assert.equal(buildSettings.PRODUCT_BUNDLE_IDENTIFIER, APP_ID);
    assert.equal(buildSettings.MARKETING_VERSION, packageJson.version);
    assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, '"1,2"');
  }
  assert.equal(info.CFBundleDisplayName, app.displayName);
  assert.equal(new Set(info.UISupportedInterfaceOrientations).size, 4);
  assert.ok(read('ios/Podfile').includes(`target '${app.name}' do`));
});

test('the scene delegate that the plist names starts the app', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  const source = read(FOLDER, `${name}.swift`);
  assert.match(source, new RegExp(`class ${name}: .*UIWindowSceneDelegate`));
  assert.ok(source.includes(`withModuleName: "${app.name}"`));
});

test('keys pass through our application class, and the keyboard framework is linked', () => {
  const name = info.NSPrincipalClass;
  assert.ok(read(FOLDER, `${name}.mm`).includes(`@interface ${name} : UIApplication`));
  const targets = all('XCBuildConfiguration').filter(each => each.buildSettings.PRODUCT_NAME);
  for (const {buildSettings} of targets) {
    // Objective-C++ is compiled without modules, so an import links nothing.
    assert.match(buildSettings.OTHER_LDFLAGS.join(' '), /"-framework" GameController/);
  }
});

test('it plays in the background, shows its documents in Files and asks for nothing', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio']);
  assert.equal(info.UIFileSharingEnabled && info.LSSupportsOpeningDocumentsInPlace, true);
  assert.deepEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    [],
  );
  const privacy = plist.parse(read(FOLDER, 'PrivacyInfo.xcprivacy'));
  assert.deepEqual([privacy.NSPrivacyTracking, privacy.NSPrivacyCollectedDataTypes], [false, []]);
});

test('the screens may set the status bar', () => {
  assert.equal(info.UIViewControllerBasedStatusBarAppearance, true);
});

test('the icon font is registered', () => {
  const fonts = under('node_modules/@react-native-vector-icons/material-design-icons/fonts');
  assert.deepEqual(info.UIAppFonts, fonts);
});

function imageOf(set: string) {
  const folder = join(ROOT, FOLDER, 'Images.xcassets', set);
  return join(folder, JSON.parse(read(folder, 'Contents.json')).images[0].filename);
}

test('the splash is the launch screen, and its logo exists', () => {
  const name = info.UILaunchStoryboardName;
  assert.ok(read(FOLDER, 'AppDelegate.swift').includes(`initWithStoryboard("${name}"`));
  const [logo] = xml(FOLDER, `${name}.storyboard`).document[0].resources[0].image;
  assert.ok(existsSync(imageOf(`${logo.name}.imageset`)));
});

test('the icon is 1024 pixels square with no alpha, as the App Store requires', () => {
  const png = readFileSync(imageOf('AppIcon.appiconset'));
  const RGB = 2;
  assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20), png[25]], [1024, 1024, RGB]);
});
