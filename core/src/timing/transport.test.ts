import { describe, expect, test } from 'vitest';

import { createPlayingCue } from '../../test/fixtures';
import { rebaseTransport } from '..';

describe('rebaseTransport', () => {
  const EDITED_PIECE = { roadmap: { repeats: [{ from: 1, to: 4 }] }, lastMeasure: 16 };
  const createStoppedCue = (options) => ({ ...createPlayingCue(options), state: 'stopped' });

  test('gives a stopped transport the edited roadmap at the same measure', () => {
    expect(rebaseTransport(createStoppedCue({ measure: 9 }), EDITED_PIECE)).toMatchObject({
      ...EDITED_PIECE,
      startMeasure: 9,
      startIndex: 12,
    });
  });

  test('leaves a playing transport on its own version', () => {
    const transport = createPlayingCue();
    expect(rebaseTransport(transport, EDITED_PIECE)).toBe(transport);
  });

  test('moves to the top, without the loop, when their measures were removed', () => {
    const transport = createStoppedCue({ measure: 20, loop: { from: 20, to: 24 } });
    expect(rebaseTransport(transport, EDITED_PIECE)).toMatchObject({ startMeasure: 1, loop: null });
  });

  test('ignores a piece that cannot be played', () => {
    const transport = createStoppedCue();
    expect(rebaseTransport(transport, { ...EDITED_PIECE, lastMeasure: 2 })).toBe(transport);
  });
});
