import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import config from '@/app.json';

const { scheme, ios } = config.expo;
const GROUPS = { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] };

// Prebuild rewrites package.json and replaces ios/ and android/, so it works on a copy.
const copy = mkdtempSync(join(tmpdir(), 'income-prebuild-'));
const read = (file) => readFileSync(join(copy, file), 'utf8');
const run = (script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', script), ...args], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });

beforeAll(() => {
  for (const item of ['package.json', 'app.json', 'assets', 'modules', 'plugins', 'targets'])
    cpSync(item, join(copy, item), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  run('cli', 'prebuild', '--no-install');
});
afterAll(() => rmSync(copy, { recursive: true }));

describe('iOS', () => {
  test('has the widget target', () => {
    const project = read('ios/IncomeGoal.xcodeproj/project.pbxproj');
    expect(project).toMatch(/productName = MissionWidget;[^}]*com\.apple\.product-type\.app-extension/);
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${ios.bundleIdentifier}.widget;`);
    expect(project).toContain('IPHONEOS_DEPLOYMENT_TARGET = 17.0;');
    expect(read('targets/widget/Info.plist')).toContain('com.apple.widgetkit-extension');
  });

  test('entitles the app and the widget to the same App Group, and to no push or iCloud', () => {
    expect(plist.parse(read('ios/IncomeGoal/IncomeGoal.entitlements'))).toEqual(GROUPS);
    expect(plist.parse(read('ios/.targets/MissionWidget/generated.entitlements'))).toEqual(GROUPS);
  });

  test('has the URL scheme, and no background work', () => {
    const info = plist.parse(read('ios/IncomeGoal/Info.plist'));
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test('adopts the scene life cycle, without which iOS 27 stops it at launch', () => {
    const { UISceneConfigurations } = plist.parse(
      read('ios/IncomeGoal/Info.plist'),
    ).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName).toMatch(
      /SceneDelegate$/,
    );
    expect(read('ios/IncomeGoal/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test.each(['ios/IncomeGoal', 'targets/widget'])(
    '%s declares its use of the App Group’s preferences',
    (folder) => {
      expect(plist.parse(read(`${folder}/PrivacyInfo.xcprivacy`))).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
          },
        ],
      });
    },
  );

  test('builds both privacy manifests in', () => {
    const project = read('ios/IncomeGoal.xcodeproj/project.pbxproj');
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources');
    // The widget takes every file in its folder but these.
    expect(/membershipExceptions = \(([^)]*)\)/.exec(project)[1]).not.toContain('PrivacyInfo');
  });

  test('links the module that opts out of iCloud backup, and the one that writes for the widget', () => {
    const { modules } = JSON.parse(run('autolinking', 'resolve', '--platform', 'apple', '--json'));
    expect(modules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers)).toContain(
      'NoCloudBackupSubscriber',
    );
    expect(modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))).toContain('ExtensionStorage');
  });
});

describe('Android', () => {
  const manifest = (buildType) => read(`android/app/src/${buildType}/AndroidManifest.xml`);
  const permissions = (buildType, { removed }) =>
    [...manifest(buildType).matchAll(/<uses-permission [^>]*?\.(\w+)"[^>]*>/g)]
      .filter(([element]) => element.includes('tools:node="remove"') === removed)
      .map(([, name]) => name);

  test('release builds have no internet, overlay or storage permission', () => {
    expect(permissions('main', { removed: false })).toEqual(['VIBRATE']);
    expect(permissions('main', { removed: true })).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test.each(['debug', 'debugOptimized'])('%s builds can reach Metro', (buildType) => {
    expect(permissions(buildType, { removed: false })).toContain('INTERNET');
  });

  test('blocks what push messaging, the install referrer and launcher badges would merge in', () => {
    const removed = permissions('main', { removed: true });
    expect(removed).toEqual(
      expect.arrayContaining([
        'RECEIVE',
        'WAKE_LOCK',
        'ACCESS_NETWORK_STATE',
        'BIND_GET_INSTALL_REFERRER_SERVICE',
        'READ_APP_BADGE',
        'CHANGE_BADGE',
        'WRITE_SETTINGS',
      ]),
    );
    expect(removed.filter((name) => /POST_NOTIFICATIONS|BOOT_COMPLETED/.test(name))).toEqual([]);
  });

  test('keeps everything out of the cloud, and nothing out of a phone-to-phone transfer', () => {
    expect(manifest('main')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const [cloud, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(
      '</cloud-backup>',
    );
    for (const domain of ['root', 'file', 'database', 'sharedpref'])
      expect(cloud).toContain(`<exclude domain="${domain}" path="." />`);
    expect(transfer).toContain('<device-transfer />');
  });

  test('has cloud backup off, and the URL scheme', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
    expect(manifest('main')).toContain(`android:scheme="${scheme}"`);
  });
});
