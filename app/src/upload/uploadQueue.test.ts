import { viewer } from '../viewer/viewerClient';
import { createUploadQueue } from './uploadQueue';

jest.mock('../viewer/viewerClient', () => ({
  viewer: { describeDocument: jest.fn(), readPageText: jest.fn(), detectPage: jest.fn() },
}));

const createFile = (name, byteSize = 1000) => ({ name, uri: `file:///cache/${name}`, byteSize });
const listItems = (queue) => queue.store.getState().items;

beforeEach(() => {
  viewer.describeDocument.mockResolvedValue({ pageCount: 1 });
  viewer.readPageText.mockResolvedValue({ width: 595, height: 842, items: [] });
});

test.each([
  [0, { pageCount: 1 }, "Couldn't read this PDF"],
  [50 * 1024 * 1024 + 1, { pageCount: 1 }, 'A PDF can be 50 MB at most.'],
  [1000, { pageCount: 301 }, 'A PDF can have 300 pages at most.'],
  [1000, { refusal: 'password' }, 'it needs a password'],
])('a file of %i bytes described as %j is refused with "%s"', async (byteSize, description, expected) => {
  viewer.describeDocument.mockResolvedValue(description);
  const queue = createUploadQueue(jest.fn());

  await queue.addFiles([createFile('flute.pdf', byteSize)], null);

  expect(listItems(queue)).toMatchObject([
    { status: 'refused', error: { message: expect.stringContaining(expected) } },
  ]);
});

test('a failed upload does not stop the others', async () => {
  const queue = createUploadQueue(jest.fn().mockRejectedValueOnce(new Error('connection reset')));
  await queue.addFiles([createFile('flute.pdf'), createFile('oboe.pdf')], null);

  await queue.uploadItems();

  expect(listItems(queue).map((item) => item.status)).toEqual(['editing', 'uploaded']);
});

test('a retry sends only the failed file, with the same requestId', async () => {
  const uploadFile = jest.fn().mockRejectedValueOnce(new Error('connection reset'));
  const queue = createUploadQueue(uploadFile);
  await queue.addFiles([createFile('flute.pdf'), createFile('oboe.pdf')], null);

  await queue.uploadItems();
  await queue.uploadItems();

  const [fluteId, oboeId] = listItems(queue).map((item) => item.requestId);
  expect(uploadFile.mock.calls.map(([request]) => request.requestId)).toEqual([fluteId, oboeId, fluteId]);
});

test('a file cancelled while it is queued is not sent', async () => {
  const uploadFile = jest.fn();
  const queue = createUploadQueue(uploadFile);
  await queue.addFiles([createFile('flute.pdf')], null);

  const completion = queue.uploadItems();
  queue.cancelUpload(listItems(queue)[0]);
  await completion;

  expect(uploadFile).not.toHaveBeenCalled();
});

describe('a scan of three one-page parts', () => {
  const createTitlePage = () => ({
    rotation: 90,
    title: { width: 40, height: 4 },
    lines: [{ topFraction: 0.2, measures: 16, printedNumber: null, endsSection: true }],
  });
  const listRanges = (queue) =>
    listItems(queue)[0].outputs.map((output) => [output.firstPage, output.lastPage]);

  /** Adds the scan to a new queue and calls `interrupt` while its first page is being searched. */
  async function addScan(interrupt = () => {}, target = null) {
    const queue = createUploadQueue(jest.fn());
    viewer.describeDocument.mockResolvedValue({ pageCount: 3 });
    viewer.detectPage.mockReset().mockImplementation(async ({ pageIndex }) => {
      if (pageIndex === 0) await interrupt(queue, listItems(queue)[0]);
      return createTitlePage();
    });
    await queue.addFiles([createFile('scan.pdf')], target);
    return queue;
  }

  test('is split at its title pages', async () => {
    expect(listRanges(await addScan())).toEqual([
      [1, 1],
      [2, 2],
      [3, 3],
    ]);
  });

  test('is split at the remaining title pages when a page cannot be read', async () => {
    const queue = await addScan(() => Promise.reject(new Error('damaged image')));
    expect(listRanges(queue)).toEqual([
      [1, 2],
      [3, 3],
    ]);
  });

  test('has the rotation of each page for its previews', async () => {
    expect(listItems(await addScan())[0].pageRotations).toEqual([90, 90, 90]);
  });

  test('keeps an edit made during the search', async () => {
    const queue = await addScan(({ setOutputs }, item) =>
      setOutputs(item, [{ ...item.outputs[0], instrument: 'Oboe' }]),
    );
    expect(listItems(queue)).toMatchObject([
      { isSearching: false, outputs: [{ instrument: 'Oboe', lastPage: 3 }] },
    ]);
  });

  test.each(['uploadItems', 'removeItem'])('is searched no further after %s', async (action) => {
    await addScan((queue, item) => queue[action](item));
    expect(viewer.detectPage).toHaveBeenCalledTimes(1);
  });

  test('is not searched when it is uploaded as the score', async () => {
    await addScan(undefined, { kind: 'score', instrument: '', replacesSheetId: null });
    expect(viewer.detectPage).not.toHaveBeenCalled();
  });
});
