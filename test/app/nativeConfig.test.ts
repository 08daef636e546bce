import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the native project files as `expo prebuild` would generate them from app.json. */
function introspectNativeProjects() {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../../app'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_WEB_APP_URL: 'https://Tactus.school.example/',
      },
      encoding: 'utf8',
    },
  );
  return JSON.parse(json)._internal.modResults;
}

const { android, ios } = introspectNativeProjects();
const { manifest, gradleProperties } = android;
const [mainActivity] = manifest.manifest.application[0].activity;

test('connecting a pedal does not recreate the Android activity', () => {
  expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});

test('AsyncStorage can hold 200 MB on Android', () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test("the app's Android manifest requests only network access", () => {
  const requestedPermissions = manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  expect(requestedPermissions).toEqual(['android.permission.INTERNET']);
});

test("the Android app registers the web app's invitation links", () => {
  const verifiedFilter = mainActivity['intent-filter'].find((filter) => filter.$?.['android:autoVerify']);
  expect(verifiedFilter.data).toEqual([
    {
      $: {
        'android:scheme': 'https',
        'android:host': 'tactus.school.example',
        'android:pathPrefix': '/join/',
      },
    },
  ]);
});

test("the iOS app is associated with the web app's domain", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:tactus.school.example',
  ]);
});
