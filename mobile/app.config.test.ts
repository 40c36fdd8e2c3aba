import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

const { resolve } = createRequire(import.meta.url);
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: import.meta.dirname,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
)._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks only for what the app uses, each time with its own reason', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(reasons.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'BluetoothAlways',
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  for (const [, reason] of reasons) expect(reason).toMatch(/^Shelfround /);
});

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('neither system lets a release use plain HTTP on the internet', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('Android copies no database, file or token to a backup or to a new phone', () => {
  const application = manifest.application[0].$;
  expect(application['android:allowBackup']).toBe('false');

  // From Android 12 a transfer ignores allowBackup, and copies whatever these rules include.
  const resources = join(
    dirname(resolve('expo-secure-store/package.json')),
    'android/src/main/res',
  );
  const rules = readFileSync(
    join(resources, `${application['android:dataExtractionRules'].slice(1)}.xml`),
    'utf8',
  );
  expect(rules.split('<device-transfer>')[1].match(/<(in|ex)clude .*?>/g)).toEqual([
    '<include domain="sharedpref" path="."/>',
    '<exclude domain="sharedpref" path="SecureStore"/>',
  ]);
});
