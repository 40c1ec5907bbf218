import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import lock from '../../package-lock.json' with { type: 'json' };

const APP = join(import.meta.dirname, '..');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

/** The native projects' settings, after every plugin has run. */
const { android, ios } = JSON.parse(
  execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
    cwd: APP,
    encoding: 'utf8',
  }),
)._internal.modResults;

/** Android's build adds what each library's own manifest asks for. */
const askedByLibraries = () =>
  Object.keys(lock.packages)
    .map((path) => join(APP, '..', path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g),
    ])
    .map(([, name]) => name);

test('Android asks only for what the app uses', () => {
  const permissions = new Set(askedByLibraries());
  for (const { $: entry } of android.manifest.manifest['uses-permission']) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions].toSorted()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    // Reminders are set again after a restart.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks only for what the app uses, and says why', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const inOurWords = expect.stringMatching(/^Faaji /);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: inOurWords,
    NSContactsUsageDescription: inOurWords,
    NSPhotoLibraryUsageDescription: inOurWords,
  });
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});
