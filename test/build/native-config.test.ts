import { existsSync } from 'node:fs';

import { runExpo } from './expo-cli';

let config, android, ios;

beforeAll(() => {
  config = JSON.parse(runExpo('config', '--type', 'introspect', '--json'));
  ({ android, ios } = config._internal.modResults);
});

test('the Android manifest declares only the permissions that the app needs', () => {
  const listPermissions = (node) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(listPermissions(undefined)).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(listPermissions('remove')).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('Android cloud backup follows the rules that leave the databases out', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/secure_store_backup_rules',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    'android:enableOnBackInvokedCallback': 'false',
  });
});

test('the Android theme gives the Material pickers a primary color by day and by night', () => {
  const findByName = (items, name) => items.find(({ $ }) => $.name === name);

  expect(findByName(android.styles.resources.style, 'AppTheme').$.parent).toBe(
    'Theme.Material3.DayNight.NoActionBar',
  );
  expect(findByName(android.colors.resources.color, 'colorPrimary')._).toBe('#6750A4');
  expect(findByName(android.colorsNight.resources.color, 'colorPrimary')._).toBe('#D0BCFF');
});

test('Info.plist has the identity, follows the theme and asks for no protected resource', () => {
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Punctual',
    CFBundleShortVersionString: '1.0.0',
    ITSAppUsesNonExemptEncryption: false,
    UIUserInterfaceStyle: 'Automatic',
    UIApplicationSceneManifest: expect.anything(),
  });
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ).toEqual([]);
});

test('iOS has the time-sensitive entitlement only, and declares no tracking or collection', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('both stores get one application id, and every configured image exists', () => {
  const imagePaths = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));

  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'app.punctual.reminders',
    'app.punctual.reminders',
  ]);
  expect([...imagePaths].map(existsSync)).toEqual(Array(5).fill(true));
});
