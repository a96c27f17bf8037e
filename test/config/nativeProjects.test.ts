import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'assets', 'locales/native', 'modules', 'plugins'];
const MAIN_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';
const SHARE_EXTENSION_NAME = 'expo-sharing-extension';
const APP_GROUP_ENTRY =
  '<key>com.apple.security.application-groups</key><array><string>group.app.hikae.receipts</string></array>';

let copyDirectory: string;
let appleModules: { modules: { class: string }[] }[];
let androidProjects: { sourceDir: string; modules: { classifier: string }[] }[];

function runExpoScript(scriptName: 'cli' | 'autolinking', ...args: string[]): string {
  return execFileSync(process.execPath, [`node_modules/expo/bin/${scriptName}`, ...args], {
    cwd: copyDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runAutolinking(command: 'resolve' | 'react-native-config', platform: 'apple' | 'android') {
  return JSON.parse(runExpoScript('autolinking', command, '--platform', platform, '--json'));
}

function readOutput(filePath: string): string {
  return readFileSync(path.resolve(copyDirectory, filePath), 'utf8');
}

/** Removes the whitespace between tags. */
function readPlist(fileName: string, targetName = 'Hikae'): string {
  return readOutput(`ios/${targetName}/${fileName}`).replace(/>\s+</g, '><');
}

function listLibraryManifestPaths(): string[] {
  const { dependencies } = runAutolinking('react-native-config', 'android');
  const packages = Object.values<{ platforms: { android: { sourceDir: string } } }>(dependencies);
  return [...androidProjects, ...packages.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

/** Returns the permissions that a manifest in `manifestPaths` declares and none removes, sorted. */
function mergePermissions(manifestPaths: string[]): string[] {
  const xml = manifestPaths.map(readOutput).join('');
  const matches = [...xml.matchAll(/<uses-permission[^>]*android:name="[\w.]+\.(\w+)"[^>]*>/g)];
  const removedNames = matches.filter(([tag]) => tag.includes('tools:node="remove"')).map(([, name]) => name);
  return [...new Set(matches.map(([, name]) => name!))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'hikae-prebuild-'));
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(copyDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'), 'junction');
  runExpoScript('cli', 'prebuild', '--no-install');
  appleModules = runAutolinking('resolve', 'apple').modules;
  androidProjects = runAutolinking('resolve', 'android').modules.flatMap(({ projects = [] }) => projects);
});

afterAll(() => {
  rmSync(copyDirectory, { recursive: true });
});

describe('Android', () => {
  test('a release build has no network, microphone, location or media permission', () => {
    expect(mergePermissions([MAIN_MANIFEST_PATH, RELEASE_MANIFEST_PATH, ...listLibraryManifestPaths()])).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a debug build keeps INTERNET, to reach Metro', () => {
    expect(mergePermissions([MAIN_MANIFEST_PATH, 'android/app/src/debug/AndroidManifest.xml'])).toContain('INTERNET');
  });

  test('the storage permission ends with Android 9', () => {
    expect(readOutput(MAIN_MANIFEST_PATH)).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  });

  test.each(['SEND', 'SEND_MULTIPLE'])('the %s intent filter accepts only images and PDFs', (actionName) => {
    const intentFilter = readOutput(MAIN_MANIFEST_PATH)
      .match(/<intent-filter.*?<\/intent-filter>/gs)
      .find((element) => element.includes(`"android.intent.action.${actionName}"`));

    expect(intentFilter.match(/(?<=mimeType=")[^"]+/g)).toEqual(['image/*', 'application/pdf']);
  });

  test('a recreated activity drops the action of its launch intent before expo-sharing reads it', () => {
    expect(readOutput('android/app/src/main/java/app/hikae/receipts/MainActivity.kt')).toMatch(
      /fun onCreate.*savedInstanceState != null.*ACTION_MAIN.*super\.onCreate/s,
    );
  });

  test('cloud backup is off', () => {
    expect(readOutput(MAIN_MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test("AsyncStorage's database may grow to 1,024 MB", () => {
    expect(readOutput('android/gradle.properties').split('\n')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  test.each([
    'app.hikae.inapppurchase.InAppPurchaseModule',
    'app.hikae.pdfrenderer.PdfRendererModule',
    'app.hikae.textrecognizer.TextRecognizerModule',
  ])('%s is autolinked', (className) => {
    expect(androidProjects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier))).toContain(className);
  });
});

describe('iOS', () => {
  test('the only entitlement is the App Group, so there is none for push', () => {
    expect(readPlist('Hikae.entitlements')).toContain(`<dict>${APP_GROUP_ENTRY}</dict>`);
  });

  test('only the camera, Face ID and the photo library have a usage description', () => {
    expect(readPlist('Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    ['en', 'receipt'],
    ['ja', 'レシート'],
    ['zh-Hans', '票据'],
  ])('the usage descriptions are translated to %s', (language, expectedWord) => {
    expect(readOutput(`ios/Hikae/Supporting/${language}.lproj/InfoPlist.strings`).split('\n')).toEqual([
      expect.stringMatching(`^NSCameraUsageDescription = ".*${expectedWord}`),
      expect.stringMatching(`^NSFaceIDUsageDescription = ".*${expectedWord}`),
      expect.stringMatching(`^NSPhotoLibraryUsageDescription = ".*${expectedWord}`),
    ]);
  });

  test('the app adopts the scene life cycle, which Xcode 27 requires', () => {
    expect(readPlist('Info.plist')).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    expect(readOutput('ios/Hikae/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('the share extension is offered for a share that holds an image or a PDF', () => {
    expect(readPlist('Info.plist', SHARE_EXTENSION_NAME).match(/(?<=UTI-CONFORMS-TO ")[^"]+/g)).toEqual([
      'public.image',
      'com.adobe.pdf',
    ]);
  });

  test('the share extension is named Hikae', () => {
    expect(readPlist('Info.plist', SHARE_EXTENSION_NAME)).toContain(
      '<key>CFBundleDisplayName</key><string>Hikae</string>',
    );
  });

  test("the share extension is in the app's App Group", () => {
    expect(readPlist(`${SHARE_EXTENSION_NAME}.entitlements`, SHARE_EXTENSION_NAME)).toContain(APP_GROUP_ENTRY);
  });

  test('the device backup includes the records', () => {
    expect(readPlist('Info.plist')).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  });

  test.each([
    '<key>NSPrivacyTracking</key><false/>',
    '<key>NSPrivacyTrackingDomains</key><array/>',
    '<key>NSPrivacyCollectedDataTypes</key><array/>',
  ])('the privacy manifest declares %s', (expectedEntry) => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toContain(expectedEntry);
  });

  test.each(['InAppPurchaseModule', 'PdfRendererModule', 'TextRecognizerModule'])('%s is autolinked', (className) => {
    expect(appleModules.flatMap(({ modules }) => modules.map((module) => module.class))).toContain(className);
  });
});
