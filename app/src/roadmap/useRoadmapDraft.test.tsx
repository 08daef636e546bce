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

it('does not list a removed opening sign that the previous repeat implies', () => {
  const { result, rerender } = renderDraft();
  const repeats = [
    { from: 1, to: 4 },
    { from: 5, to: 8 },
  ];

  rerender({ ...PIECE, roadmap: { repeats }, removedRepeatSigns: [REPEAT_START] });

  expect(result.current.signs.map(({ type }) => type)).toEqual(['repeatEnd', 'repeatEnd']);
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
  for (const label of ['A', 'B']) {
    act(() => result.current.addSigns([{ type: 'mark', label, measureIndex: 0 }]));
    act(() => result.current.saveChanges());
    await waitFor(() => expect(result.current.save.isSuccess).toBe(true));
  }

  const [[firstRequest], [secondRequest]] = mockSaveRoadmap.mock.calls;
  expect(secondRequest.baseRoadmap).toEqual(firstRequest.roadmap);
});
