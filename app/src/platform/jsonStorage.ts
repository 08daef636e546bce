// AsyncStorage for JSON of any length. Android cannot read back a value above 2 MB, so a long one is stored in
// chunks. Every chunk but the last is `CHUNK_LENGTH` long.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** At most 1.5 MB in UTF-8. Only on Android is `multiSet` atomic, and other platforms need no chunks. */
const CHUNK_LENGTH = Platform.OS === 'android' ? 500_000 : Number.MAX_SAFE_INTEGER;
const CHUNK_SEPARATOR = '#';

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

/** Prevents a chunk from ending in half of a surrogate pair, which UTF-8 cannot encode. */
function escapeSurrogates(json: string): string {
  return json.replace(/[\ud800-\udfff]/g, (surrogate) => `\\u${surrogate.charCodeAt(0).toString(16)}`);
}

export async function listJsonKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR));
}

export async function readJson(key: string, chunkIndex = 0): Promise<string | null> {
  const chunk = await AsyncStorage.getItem(getChunkKey(key, chunkIndex));
  return chunk?.length === CHUNK_LENGTH ? chunk + ((await readJson(key, chunkIndex + 1)) ?? '') : chunk;
}

export function writeJson(key: string, json: string): Promise<void> {
  const text = escapeSurrogates(json);
  const chunkCount = Math.floor(text.length / CHUNK_LENGTH) + 1;
  return AsyncStorage.multiSet(
    Array.from({ length: chunkCount }, (_, chunkIndex) => [
      getChunkKey(key, chunkIndex),
      text.slice(chunkIndex * CHUNK_LENGTH, (chunkIndex + 1) * CHUNK_LENGTH),
    ]),
  );
}

export async function removeJson(key: string, chunkIndex = 0): Promise<void> {
  await AsyncStorage.removeItem(getChunkKey(key, chunkIndex));
  const nextChunk = await AsyncStorage.getItem(getChunkKey(key, chunkIndex + 1));
  if (nextChunk !== null) await removeJson(key, chunkIndex + 1);
}
