import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { PIECE } from '../../../test/app/support/records';
import { useRoadmapDraft } from './useRoadmapDraft';

jest.mock('../data/callables', () => ({ useCallable: () => jest.fn() }));

const client = new QueryClient();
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

  act(() => result.current.removeSign(REPEAT_START));

  expect(result.current.listSuggestions([REPEAT_START, otherSign])).toEqual([otherSign]);
});
