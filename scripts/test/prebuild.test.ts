/** The native projects as Expo generates them, which needs no SDK of Apple's or Google's. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { APP, EXPO, EXPO_ENV } from '../run-program';

// As deep as the app's own folder, so that its paths into node_modules hold.
mkdirSync('.cache', { recursive: true });
const copy = mkdtempSync('.cache/prebuild-');
const generated = (path) => readFileSync(join(copy, path), 'utf8');

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'android-manifest-plugin.js', 'assets']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  const env = { ...EXPO_ENV, EXPO_NO_GIT_STATUS: '1' };
  execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install'], {
    cwd: copy,
    env,
    stdio: 'pipe',
  });
}, 240_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('Android opens our links, can see the apps that we hand over to, and asks for little', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const schemesIn = (tag) =>
    [
      ...manifest.match(new RegExp(`<${tag}[^]*</${tag}>`))[0].matchAll(/android:scheme="(\w+)"/g),
    ].map(([, scheme]) => scheme);
  const permissions = (removed) =>
    [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)/g)]
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
      .map(([, name]) => name);

  expect(schemesIn('activity')).toEqual(['tto']);
  expect(schemesIn('queries')).toEqual(expect.arrayContaining(['tel', 'sms', 'mailto', 'geo']));
  expect(permissions(false).toSorted()).toEqual(['INTERNET', 'VIBRATE']);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']),
  );
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS opens our links, can ask about calls, takes pushes, and asks only for the local network', () => {
  const info = plist.parse(generated('ios/TouringTeam/Info.plist'));
  expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('tto');
  expect(info.LSApplicationQueriesSchemes).toEqual(['tel', 'sms', 'mailto']);
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(generated('ios/TouringTeam/TouringTeam.entitlements')).toContain('aps-environment');
});
