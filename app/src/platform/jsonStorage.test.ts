import AsyncStorage from '@react-native-async-storage/async-storage';

import { listJsonKeys, readJson, removeJson, writeJson } from './jsonStorage';

const LONG_JSON = JSON.stringify('♩'.repeat(1_200_000));

async function listStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

beforeEach(() => AsyncStorage.clear());

test.each([2, 500_000, 1_200_000])('reads back JSON of length %i', async (length) => {
  const json = JSON.stringify('x'.repeat(length - 2));
  await writeJson('key', json);
  expect(await readJson('key')).toBe(json);
});

test('stores values under 2 MB on Android, and one value elsewhere', async () => {
  await writeJson('key', LONG_JSON);
  const byteLengths = (await listStoredValues()).map((value) => Buffer.byteLength(value));
  expect(byteLengths).toEqual(
    process.env.EXPO_OS === 'android' ? [1_499_998, 1_500_000, 600_004] : [3_600_002],
  );
});

test('does not split an emoji between chunks', async () => {
  const text = '🎺'.repeat(300_000);
  await writeJson('key', JSON.stringify(text));
  expect((await listStoredValues()).every((value) => value.isWellFormed())).toBe(true);
  expect(JSON.parse(await readJson('key'))).toBe(text);
});

test('a short value replaces a long one', async () => {
  await writeJson('key', LONG_JSON);
  await writeJson('key', '[]');
  expect(await readJson('key')).toBe('[]');
});

test('lists the key of a long value once', async () => {
  await writeJson('table/key', LONG_JSON);
  expect(await listJsonKeys('table/')).toEqual(['table/key']);
});

test('removes every chunk', async () => {
  await writeJson('key', LONG_JSON);
  await removeJson('key');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
