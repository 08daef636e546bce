import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { PIECE } from '../../../test/app/support/records';
import { useRoadmapDraft } from './useRoadmapDraft';

const mockSaveRoadmap = jest.fn();
jest.mock('../data/callables', () => ({ useCallable: () => mockSaveRoadmap }));

const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const REPEAT_START = { type: 'repeatStart', measureIndex: 4 };
const UPDATED_PIECE = { ...PIECE, roadmap: { marks: [{ measure: 9, label: 'A' }] } };

function renderDraft() {
  return renderHook(useRoadmapDraft, {
    initialProps: PIECE,
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
}

async function saveSigns(result, signs) {
  act(() => result.current.addSigns(signs));
  act(() => result.current.saveChanges());
  await waitFor(() => expect(result.current).toMatchObject({ hasChanges: false, save: { isSuccess: true } }));
}

afterEach(() => mockSaveRoadmap.mockClear());

it('follows a server update while it has no edits', () => {
  const { result, rerender } = renderDraft();

  rerender(UPDATED_PIECE);

  expect(result.current).toMatchObject({ signs: [{ type: 'mark', label: 'A' }], hasChanges: false });
});

it('keeps its edits through a server update', () => {
  const { result, rerender } = renderDraft();
  act(() => result.current.addSigns([REPEAT_START]));

  rerender(UPDATED_PIECE);

  expect(result.current).toMatchObject({ signs: [REPEAT_START], hasChanges: true });
});

it('does not suggest a detected sign that was removed', () => {
  const { result } = renderDraft();
  const otherSign = { ...REPEAT_START, measureIndex: 12 };
  act(() => result.current.addSigns([REPEAT_START]));

  act(() => result.current.removeSigns([REPEAT_START]));

  expect(result.current.listSuggestions([REPEAT_START, otherSign])).toEqual([otherSign]);
});

it('gains no opening sign when two closing signs are saved and loaded', async () => {
  const { result, rerender } = renderDraft();
  const signs = [3, 7].map((measureIndex) => ({ type: 'repeatEnd', times: 2, measureIndex }));
  await saveSigns(result, signs);
  const [{ roadmap, removedRepeatSigns }] = mockSaveRoadmap.mock.lastCall;

  rerender({ ...PIECE, roadmap, removedRepeatSigns });

  expect(result.current.signs).toEqual(signs);
});

it('shows the server update once its edits are discarded', () => {
  const { result, rerender } = renderDraft();
  act(() => result.current.addSigns([REPEAT_START]));
  rerender(UPDATED_PIECE);

  act(() => result.current.discardChanges());

  expect(result.current).toMatchObject({ signs: [{ type: 'mark', label: 'A' }], hasChanges: false });
});

it('bases a second save on the first, before the listener has reported it', async () => {
  const { result } = renderDraft();
  await saveSigns(result, [{ type: 'mark', label: 'A', measureIndex: 0 }]);

  await saveSigns(result, [{ type: 'mark', label: 'B', measureIndex: 8 }]);

  const [[firstRequest], [secondRequest]] = mockSaveRoadmap.mock.calls;
  expect(secondRequest.baseRoadmap).toEqual(firstRequest.roadmap);
});
