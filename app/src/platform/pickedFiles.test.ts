import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { getViewerDirectory } from './nativeFiles';
import { pickPdfFiles, releasePickedFile, removeAbandonedPickedFiles } from './pickedFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickCachedFile() {
  const cachedFile = new File(Paths.cache, 'picker-copy.pdf');
  cachedFile.create({ intermediates: true, overwrite: true });
  cachedFile.write('%PDF-1.7');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Flute #1.pdf', uri: cachedFile.uri }],
  });
  const [pickedFile] = await pickPdfFiles(true);
  return { cachedFile, pickedFile };
}

test('a picked file is moved to the directory that the WebView can read', async () => {
  const { cachedFile, pickedFile } = await pickCachedFile();

  expect(pickedFile).toEqual({
    name: 'Flute #1.pdf',
    uri: expect.stringContaining(getViewerDirectory().uri),
    byteSize: 8,
  });
  expect(await new File(pickedFile.uri).text()).toBe('%PDF-1.7');
  expect(cachedFile.exists).toBe(false);
});

test.each([releasePickedFile, removeAbandonedPickedFiles])('%p deletes the copy', async (deleteCopy) => {
  const { pickedFile } = await pickCachedFile();

  deleteCopy(pickedFile);

  expect(new File(pickedFile.uri).exists).toBe(false);
});

test('cancelling the picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPdfFiles(true)).toEqual([]);
});
