import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import withoutIosBackup from '../../plugins/withoutIosBackup';

let infoPlist;
let manifest;

// Runs the config plugins as a native build would, without writing a native project.
beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

test('Android backups are off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android requests no microphone, storage or overlay permission', () => {
  const requested = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(requested.sort()).toEqual(['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
});

test('iOS has a usage text for the camera, photos and local network, and no other', () => {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const appText = expect.stringMatching(/^Ladewell /);
  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCameraUsageDescription: appText,
    NSLocalNetworkUsageDescription: appText,
    NSPhotoLibraryUsageDescription: appText,
  });
});

test('the app rotates on both platforms', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('every image that app.json names exists', () => {
  const paths = readFileSync('app.json', 'utf8').match(/\.\/assets\/[^"]+/g);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('iOS excludes the document directory from backups at launch', async () => {
  const contents = execFileSync(
    'tar',
    ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );
  const { mods } = withoutIosBackup({});

  const { modResults } = await mods.ios.appDelegate({
    modRequest: {},
    modResults: { contents },
    mods,
  });
  expect(modResults.contents).toMatch(
    /isExcludedFromBackup = true[^}]+}\s+return super\.application\(application, didFinish/,
  );
});
