// Generates the iOS and Android projects in a temporary folder, which takes no native tools, and
// reads what they would tell each system about the app.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { AndroidConfig, type AndroidManifest, XML } from 'expo/config-plugins';

import { PALETTES } from '../../constants/colors';

const SOURCES = [
  'app.config.ts',
  'package.json',
  'expo.env',
  'assets',
  'plugins',
  'locales/native',
];
const project = fs.mkdtempSync(join(tmpdir(), 'figshelf-native-'));

const read = (path: string) => fs.readFileSync(join(project, path), 'utf8');
const readXml = (path: string) => read(path).replace(/>\s+</g, '><');
const run = (command: string, args: string, cwd?: string) =>
  execFileSync(command, args.split(' '), { cwd, encoding: 'utf8', stdio: 'pipe' });
const autolinking = (command: string) =>
  JSON.parse(run('node', `node_modules/expo/bin/autolinking ${command} -p android --json`));

beforeAll(() => {
  for (const path of SOURCES) fs.cpSync(path, join(project, path), { recursive: true });
  fs.symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  run('npm', 'run -s expo -- prebuild --no-install', project);
}, 300_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('Android', () => {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const appManifest = (build: string) =>
    join(project, `android/app/src/${build}/AndroidManifest.xml`);
  const application = async () =>
    getMainApplicationOrThrow(await readAndroidManifestAsync(appManifest('main')));
  let libraryManifests: string[];
  let builtFromSource: string[];

  beforeAll(() => {
    const { modules, configuration } = autolinking('resolve');
    const { dependencies } = autolinking('react-native-config');
    builtFromSource = configuration.buildFromSource;
    libraryManifests = [
      ...modules.map((module: { packageName: string }) => module.packageName),
      ...Object.keys(dependencies),
    ]
      .map((name) => resolve(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
      .filter((path) => fs.existsSync(path));
  }, 120_000);

  /** Applies the manifests in Gradle's order: each may add or remove what those before it have. */
  async function permissionsOf(build: string) {
    const held = new Set<string>();
    for (const path of [...libraryManifests, appManifest('main'), appManifest(build)]) {
      const { manifest } = (await XML.readXMLAsync({ path })) as AndroidManifest;
      for (const { $ } of manifest['uses-permission'] ?? []) {
        const name = $['android:name'].replace('android.permission.', '');
        if ($['tools:node'] === 'remove') held.delete(name);
        else held.add(name);
      }
    }
    return [...held];
  }

  test('a release asks only for the camera, its libraries included', async () => {
    expect(libraryManifests).toContainEqual(expect.stringContaining('/expo-image/'));
    expect(await permissionsOf('release')).toEqual(['CAMERA']);
  });

  test('a debug build can still load its JavaScript', async () => {
    expect(await permissionsOf('debug')).toContain('INTERNET');
  });

  test('cloud backup, updates and predictive back are off', async () => {
    const { $, 'meta-data': metadata } = await application();
    expect($).toMatchObject({
      'android:allowBackup': 'false',
      'android:enableOnBackInvokedCallback': 'false',
    });
    expect(metadata).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('ML Kit is neither built in nor downloaded', async () => {
    const switches = fs
      .readFileSync('node_modules/expo-camera/android/build.gradle', 'utf8')
      .match(/expo\.camera\.[\w-]+-enabled/g)!;
    expect(switches).toHaveLength(2);
    for (const name of switches)
      expect(read('android/gradle.properties')).toContain(`${name}=false`);
    expect(builtFromSource).toContain('expo-camera');
    expect((await application())['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  test('it has its own name, identifier and themed icon', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId\W+app\.figshelf\W/);
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Figshelf<');
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toMatch(
      /<foreground.*<monochrome/s,
    );
  });

  test.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])('the splash in %s has the colour of the first screen', (folder, { canvas }) => {
    expect(read(`android/app/src/main/res/${folder}/colors.xml`)).toContain(
      `"splashscreen_background">${canvas}<`,
    );
  });
});

describe('iOS', () => {
  const usageKeys = (text: string) => text.match(/NS\w+UsageDescription/g);

  test('it runs on iPhone and iPad, in either theme', () => {
    const settings = read('ios/Figshelf.xcodeproj/project.pbxproj');
    expect(settings).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.figshelf"?;/);
    expect(settings).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(readXml('ios/Figshelf/Info.plist')).toContain(
      'UIUserInterfaceStyle</key><string>Automatic<',
    );
  });

  test.each([
    ['en', /^[ -~]+$/],
    ['ko', /\p{Script=Hangul}/u],
    ['zh-Hans', /\p{Script=Han}/u],
  ])('only the camera and photos have permission texts, and both are in %s', (tag, script) => {
    const keys = usageKeys(read('ios/Figshelf/Info.plist'));
    expect(keys).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    const texts = read(`ios/Figshelf/Supporting/${tag}.lproj/InfoPlist.strings`);
    expect(usageKeys(texts)).toEqual(keys);
    for (const line of texts.trim().split('\n')) expect(line).toMatch(script);
  });

  test('Documents is left out of iCloud backups at launch', () => {
    expect(read('ios/Figshelf/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*return super\.application/s,
    );
  });

  test('it declares no tracking, no collected data and no updates', () => {
    const privacy = readXml('ios/Figshelf/PrivacyInfo.xcprivacy');
    expect(privacy).toContain('NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('NSPrivacyCollectedDataTypes</key><array/>');
    expect(privacy).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
    expect(readXml('ios/Figshelf/Supporting/Expo.plist')).toContain(
      'EXUpdatesEnabled</key><false/>',
    );
  });
});
