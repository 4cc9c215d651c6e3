import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, test } from 'vitest';

import { darkColors, lightColors } from '../../src/theme/colors';
import { fontFamily } from '../../src/theme/typography';
import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const INFO_PLIST = 'ios/Tenki/Info.plist';
const APP_ENTITLEMENTS = 'ios/Tenki/Tenki.entitlements';
const WIDGET_TARGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MAIN = 'android/app/src/main';

// Prebuild writes ios/ and android/ and may edit package.json, so it runs in a copy.
const projectCopy = createTemporaryDirectory();

function readOutput(relativePath: string): string {
  return readFileSync(path.join(projectCopy, relativePath), 'utf8');
}

/** Returns the file without whitespace between its tags. */
function readXml(relativePath: string): string {
  return readOutput(relativePath).replace(/>\s+</g, '><');
}

function readManifest() {
  const manifestPath = path.join(projectCopy, ANDROID_MAIN, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readApplication() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
}

async function listPermissions(mergeRule: 'merge' | 'remove') {
  const { manifest } = await readManifest();
  return manifest['uses-permission']
    ?.filter(({ $ }) => ($['tools:node'] ?? 'merge') === mergeRule)
    .map(({ $ }) => $['android:name']);
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectCopy, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectCopy, 'node_modules'),
    'junction',
  );
  await runExpo(['prebuild', '--no-install'], projectCopy);
});

describe('the iOS project', () => {
  test('adopts the scene life cycle, without which an iOS 27 SDK build crashes at launch', () => {
    expect(readXml(INFO_PLIST)).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
  });

  test('has background processing as its only background mode', () => {
    expect(readXml(INFO_PLIST)).toContain(
      '<key>UIBackgroundModes</key><array><string>processing</string></array>',
    );
  });

  test('permits the identifier of the background task', () => {
    expect(readXml(INFO_PLIST)).toContain(
      '<key>BGTaskSchedulerPermittedIdentifiers</key><array><string>com.expo.modules.backgroundtask.processing</string>',
    );
  });

  test('excludes stored data from cloud backup', () => {
    expect(readXml(INFO_PLIST)).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  test('excludes the widgets’ App Group from cloud backup at launch', () => {
    expect(readOutput('ios/Tenki/AppDelegate.swift')).toMatch(
      /GroupIdentifier: "group\.app\.tenki\.charts".*isExcludedFromBackup = true/s,
    );
  });

  test('has no push entitlement', () => {
    expect(readXml(APP_ENTITLEMENTS)).not.toContain('aps-environment');
  });

  test('does not support Live Activities', () => {
    expect(readXml(INFO_PLIST)).toContain('<key>NSSupportsLiveActivities</key><false/>');
  });

  test('declares only the local network permission of the development client', () => {
    expect(readXml(INFO_PLIST).match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('declares no tracking and no collected data', () => {
    const privacyManifest = readXml('ios/Tenki/PrivacyInfo.xcprivacy');

    expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
  });

  test('registers the URL scheme that the widgets open', () => {
    expect(readXml(INFO_PLIST)).toContain(
      '<key>CFBundleURLSchemes</key><array><string>tenki</string>',
    );
  });

  test('has a widget extension target', () => {
    const project = readOutput('ios/Tenki.xcodeproj/project.pbxproj');

    expect(project).toContain('productType = "com.apple.product-type.app-extension"');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "app.tenki.charts.widgets"');
  });

  test.each([
    ['HomeScreenWidget', '.systemSmall, .systemMedium'],
    ['LockScreenWidget', '.accessoryRectangular, .accessoryCircular, .accessoryInline'],
  ])('gives %s the families %s', (name, families) => {
    expect(readOutput(`${WIDGET_TARGET}/${name}.swift`)).toContain(
      `.supportedFamilies([${families}])`,
    );
  });

  test.each([APP_ENTITLEMENTS, `${WIDGET_TARGET}/ExpoWidgetsTarget.entitlements`])(
    'has the App Group in %s',
    (entitlementsPath) => {
      expect(readXml(entitlementsPath)).toContain(
        '<key>com.apple.security.application-groups</key><array><string>group.app.tenki.charts</string></array>',
      );
    },
  );
});

describe('the Android project', () => {
  test('raises the AsyncStorage limit to 64 MB', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test('disables cloud backup', async () => {
    const application = await readApplication();

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('keeps its English interface left to right on a right-to-left device', () => {
    expect(readXml(`${ANDROID_MAIN}/res/values/strings.xml`)).toContain(
      '<string name="ExpoLocalization_supportsRTL" translatable="false">false</string>',
    );
  });

  test('adds only the network and vibration permissions', async () => {
    expect(await listPermissions('merge')).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes the storage, overlay, push and tracking permissions of its libraries', async () => {
    expect(await listPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'com.google.android.gms.permission.AD_ID',
    ]);
  });

  test('registers the URL scheme that the widget opens', async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest())).toEqual(['tenki']);
  });

  test('has a private receiver for the widget', async () => {
    const application = await readApplication();

    expect(application.receiver).toMatchObject([
      { $: { 'android:name': '.widget.PortfolioWidget', 'android:exported': 'false' } },
    ]);
  });

  test('holds the fonts of the widget under their theme names', () => {
    expect(readdirSync(path.join(projectCopy, ANDROID_MAIN, 'assets/fonts'))).toEqual([
      `${fontFamily.mono}.ttf`,
      `${fontFamily.medium}.ttf`,
      `${fontFamily.semibold}.ttf`,
    ]);
  });

  test.each([
    ['values', lightColors.background],
    ['values-night', darkColors.background],
  ])('gives the splash screen in %s the background of the app', (resourceDirectory, color) => {
    expect(readXml(`${ANDROID_MAIN}/res/${resourceDirectory}/colors.xml`)).toContain(
      `<color name="splashscreen_background">${color}</color>`,
    );
  });
});
