import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Returns the Android project files as `expo prebuild` would generate them from app.json. */
function introspectAndroidProject() {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../../app'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(json)._internal.modResults.android;
}

const { manifest, gradleProperties } = introspectAndroidProject();

test('connecting a pedal does not recreate the Android activity', () => {
  const [mainActivity] = manifest.manifest.application[0].activity;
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
