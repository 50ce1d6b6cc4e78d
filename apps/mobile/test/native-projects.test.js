import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, beforeAll, expect, test } from 'vitest';
import { version } from '../../../package.json';

const APP = join(import.meta.dirname, '..');
const IOS = 'ios/DirectSalesManager';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** Generates the projects from a copy of the app's settings, so that a developer's own ios/ and android/ stay. */
function prebuild(platform, serverUrl, files) {
  mkdirSync(join(APP, '.cache'), { recursive: true });
  const folder = mkdtempSync(join(APP, '.cache/prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'local-build-plugin.js', 'assets']) {
      cpSync(join(APP, name), join(folder, name), { recursive: true });
    }
    execFileSync(process.execPath, [join(APP, 'expo.js'), 'prebuild', '--no-install', '--platform', platform], {
      cwd: folder,
      env: { ...process.env, CI: '1', EXPO_PUBLIC_SERVER_URL: serverUrl },
    });
    return files.map((file) => readFileSync(join(folder, file), 'utf8').replace(/>\s+</g, '><'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

// Expo generates no iOS project on Windows.
describe.skipIf(process.platform === 'win32')('the iOS project', () => {
  let plist, delegate, entitlements;
  beforeAll(() => {
    const files = ['Info.plist', 'AppDelegate.swift', 'DirectSalesManager.entitlements'].map(
      (name) => `${IOS}/${name}`,
    );
    [plist, delegate, entitlements] = prebuild('ios', 'https://sales.example.org', files);
  }, 180_000);

  test('has the version of the server', () => {
    expect(plist).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  });

  test('starts from a scene, as iOS 27 demands', () => {
    expect(plist).toContain('<key>UIApplicationSceneManifest</key>');
    expect(plist).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('UIWindow(frame:');
  });

  test('gives a reason for each permission that it asks for, and asks for no other', () => {
    const asked = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>[^<]/g)].map(([, name]) => name);
    expect(asked.sort()).toEqual(['Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary']);
    expect(entitlements).not.toContain('aps-environment');
  });

  test('allows plain http on the local network only', () => {
    expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><true/>');
  });
});

describe('the Android project', () => {
  let manifest, properties;
  beforeAll(() => {
    [manifest, properties] = prebuild('android', 'https://sales.example.org', [MANIFEST, 'android/gradle.properties']);
  }, 180_000);

  test('keeps her data out of backups, and has room for all of it', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(properties).toContain('AsyncStorage_db_size_in_MB=200');
  });

  test('asks only for the permissions that it uses', () => {
    const asked = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"\/>/g)];
    expect(asked.map(([, name]) => name).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('allows plain http only when it is built for such a server', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
    expect(prebuild('android', 'http://192.168.1.20:3000', [MANIFEST])[0]).toContain(
      'android:usesCleartextTraffic="true"',
    );
  }, 180_000);
});
