import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { getViewerDirectory } from './nativeFiles';

export interface PickedFile {
  name: string;
  /** A URI that the viewer can read, until `releasePickedFile` is called. */
  uri: string;
  byteSize: number;
}

/**
 * Android's picker makes its cached copy on the main thread, which freezes the app for a large or remote
 * file. There, the picked URI is the user's original document.
 */
const USES_CACHED_COPY = Platform.OS !== 'android';

const getPickedDirectory = () => new Directory(getViewerDirectory(), 'files', 'picked');

/** Stores a picked file under the viewer's directory, outside which an iOS WebView cannot read. */
async function storePickedFile(asset: DocumentPickerAsset): Promise<PickedFile> {
  getPickedDirectory().create({ intermediates: true, idempotent: true });
  const destination = new File(getPickedDirectory(), `${randomUUID()}.pdf`);
  const source = new File(asset.uri);
  if (USES_CACHED_COPY) await source.move(destination);
  else await source.copy(destination);
  return { name: asset.name, uri: destination.uri, byteSize: destination.size };
}

/** Opens the system's file picker. Resolves to an empty list when it is cancelled. */
export async function pickPdfFiles(allowsMultiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    multiple: allowsMultiple,
    copyToCacheDirectory: USES_CACHED_COPY,
    base64: false,
  });
  if (!assets) return [];
  if (Platform.OS === 'web') return assets.map(({ name, uri, size = 0 }) => ({ name, uri, byteSize: size }));
  return Promise.all(assets.map(storePickedFile));
}

export function releasePickedFile({ uri }: PickedFile): void {
  if (Platform.OS === 'web') return URL.revokeObjectURL(uri);
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the copies that remain when the system terminates the app before they are released. */
export function removeAbandonedPickedFiles(): void {
  if (Platform.OS !== 'web' && getPickedDirectory().exists) getPickedDirectory().delete();
}
