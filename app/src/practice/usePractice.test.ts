import { act, renderHook } from '@testing-library/react-native';

import { practiceStates } from '../offline/tables';
import { useReadout } from '../transport/useReadout';
import { usePractice } from './usePractice';

jest.mock('../offline/tables', () => ({ practiceStates: { getEntries: () => ({}), set: jest.fn() } }));

// At the default 100 BPM a measure lasts 2,400 ms.
const MEASURE_MS = 2400;

function advanceTime(elapsedMs) {
  act(() => jest.advanceTimersByTime(elapsedMs));
}

function renderPractice(roadmap = {}) {
  return renderHook(() => {
    const state = usePractice({ id: 'flute', beatsPerMeasure: 4 }, { roadmap, lastMeasure: 4 });
    return { ...state, readout: useReadout(state.playhead, false) };
  }).result;
}

beforeAll(async () => {
  // Reanimated initializes in a real timeout that its import has scheduled.
  await new Promise((resolve) => setTimeout(resolve));
  jest.useFakeTimers();
});

test('the readout names the loop in printed numbers', () => {
  const result = renderPractice({ numbering: [{ measure: 1, printed: 11 }] });
  act(() => result.current.controls.changeLoop({ from: 2, to: 3 }));
  expect(result.current.readout.loopLabel).toBe('Loop 12–13');
});

test.each([
  [1, undefined],
  [2, '2nd time'],
])('the readout labels pass %i of a repeated measure as %s', (pass, expectedLabel) => {
  const result = renderPractice({ repeats: [{ from: 1, to: 2 }] });
  act(() => result.current.controls.jumpTo({ measure: 2, pass }));
  expect(result.current.readout.passLabel).toBe(expectedLabel);
});

describe('on the second pass of the speed trainer', () => {
  function playToSecondPass(measureCount) {
    const result = renderPractice();
    act(() => result.current.controls.changeLoop({ from: 1, to: measureCount }));
    act(() => result.current.practice.setSpeedTrainer({ incrementBpm: 5, goalBpm: 140 }));
    act(() => result.current.controls.togglePlay());
    advanceTime((measureCount + 0.5) * MEASURE_MS);
    return result;
  }

  test('the tempo field shows the tempo of that pass', () => {
    expect(playToSecondPass(2).current.controls.settings.tempoBpm).toBe(105);
  });

  test('a jump inside the loop keeps the tempo of that pass', () => {
    const result = playToSecondPass(2);
    act(() => result.current.controls.jumpTo({ measure: 2, pass: 1 }));
    expect(result.current.practice.transport.tempoBpm).toBe(105);
  });

  test('the readout follows the tempo in a loop of one measure', () => {
    expect(playToSecondPass(1).current.readout.tempoBpm).toBe(105);
  });
});

describe('with an open fermata in the loop, the speed trainer', () => {
  function playToFermata(hold) {
    const result = renderPractice({ holds: [hold] });
    act(() => result.current.controls.changeLoop({ from: 1, to: 2 }));
    act(() => result.current.practice.setSpeedTrainer({ incrementBpm: 5, goalBpm: 108 }));
    act(() => result.current.controls.togglePlay());
    advanceTime(1.8 * MEASURE_MS);
    return result;
  }

  test('raises the tempo up to the goal when the fermata ends the loop', () => {
    const result = playToFermata({ measure: 2, beat: 4 });
    for (const expectedBpm of [105, 108, 108]) {
      act(() => result.current.controls.togglePlay());
      advanceTime(1.7 * MEASURE_MS);
      expect(result.current.readout.tempoBpm).toBe(expectedBpm);
    }
  });

  test('does not count the time at the fermata as passes', () => {
    const result = playToFermata({ measure: 1, beat: 3 });
    advanceTime(3 * MEASURE_MS);
    act(() => result.current.controls.togglePlay());
    expect(result.current.practice.transport.tempoBpm).toBe(100);
  });
});

describe('after a fermata and the end', () => {
  function playThroughFermata() {
    const result = renderPractice({ holds: [{ measure: 3, beat: 4 }] });
    act(() => result.current.controls.togglePlay());
    advanceTime(3 * MEASURE_MS);
    act(() => result.current.controls.togglePlay());
    advanceTime(2 * MEASURE_MS);
    return result;
  }

  test('Play starts where the run started', () => {
    const result = playThroughFermata();
    act(() => result.current.controls.togglePlay());
    expect(result.current.practice.transport).toMatchObject({ state: 'playing', startMeasure: 1 });
  });

  test('the stored measure is where the run started', () => {
    playThroughFermata();
    expect(practiceStates.set).toHaveBeenLastCalledWith('flute', {
      partId: 'flute',
      tempoBpm: 100,
      lastMeasure: 1,
    });
  });
});
