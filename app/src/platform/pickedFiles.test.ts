import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getViewerDirectory } from './nativeFiles';
import { pickPdfFiles, releasePickedFile, removeAbandonedPickedFiles } from './pickedFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const originalFile = new File(Paths.document, 'original.pdf');
const cachedFile = new File(Paths.cache, 'picker-copy.pdf');

async function pickOriginalFile() {
  originalFile.write('%PDF-1.7');
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    if (copyToCacheDirectory) await originalFile.copy(cachedFile);
    const { uri } = copyToCacheDirectory ? cachedFile : originalFile;
    return { canceled: false, assets: [{ name: 'Flute #1.pdf', uri }] };
  });
  const [pickedFile] = await pickPdfFiles(true);
  return pickedFile;
}

test('a picked file is stored in the directory that the WebView can read', async () => {
  const pickedFile = await pickOriginalFile();

  expect(pickedFile).toEqual({
    name: 'Flute #1.pdf',
    uri: expect.stringContaining(getViewerDirectory().uri),
    byteSize: 8,
  });
  expect(await new File(pickedFile.uri).text()).toBe('%PDF-1.7');
});

test("picking keeps the user's original file", async () => {
  await pickOriginalFile();

  expect(originalFile.exists).toBe(true);
});

test('picking leaves no copy in the cache', async () => {
  await pickOriginalFile();

  expect(cachedFile.exists).toBe(false);
});

test('only the iOS picker makes a cached copy', async () => {
  await pickOriginalFile();

  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(Platform.OS === 'ios');
});

test.each([releasePickedFile, removeAbandonedPickedFiles])('%p deletes the copy', async (deleteCopy) => {
  const pickedFile = await pickOriginalFile();

  deleteCopy(pickedFile);

  expect(new File(pickedFile.uri).exists).toBe(false);
});

test('cancelling the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPdfFiles(true)).toEqual([]);
});
