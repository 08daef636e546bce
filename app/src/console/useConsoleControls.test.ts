import { applySessionCommand, createTransport, CUE_LEAD_MS } from '@tactus/core';
import { act, renderHook } from '@testing-library/react-native';

import { useSessionPlayhead } from '../live/useSessionPlayhead';
import { useConsoleControls } from './useConsoleControls';

const SLOW_ENDING = {
  tempos: [
    { measure: 1, bpm: 120 },
    { measure: 3, bpm: 50 },
  ],
};
const SLOW_INTRODUCTION = {
  tempos: [
    { measure: 1, bpm: 60 },
    { measure: 2, bpm: 120 },
  ],
};
const MEASURE_7 = { measure: 7, pass: 1 };

/** Renders the controls against a session whose commands stay pending until `applyCommands`. */
function renderConsole(roadmap = {}) {
  let piece = { roadmap, lastMeasure: 8 };
  let session = { ...createTransport(piece, 4), sequence: 0, updatedAt: Date.now() };
  const pendingCommands = [];
  const { result, rerender } = renderHook(() =>
    useConsoleControls(session, piece, useSessionPlayhead(session, piece, 0), {
      play: (settings, start) => pendingCommands.push({ type: 'play', ...settings, start }),
      seek: (settings, start) => pendingCommands.push({ type: 'seek', ...settings, start }),
      stepTempo: (tempoBpm) => pendingCommands.push({ type: 'stepTempo', tempoBpm }),
      stop: () => pendingCommands.push({ type: 'stop' }),
      isPending: pendingCommands.length > 0,
    }),
  );

  function advanceTime(elapsedMs) {
    jest.setSystemTime(Date.now() + elapsedMs);
    act(() => jest.advanceTimersByTime(500));
  }
  function applyCommands(commands = pendingCommands.splice(0)) {
    for (const command of commands) {
      const request = { ...session, ...command, piece, sequence: session.sequence + 1 };
      session = applySessionCommand(session, request, Date.now());
    }
    rerender();
    advanceTime(0);
  }
  function startAction(name, ...parameters) {
    act(() => result.current[name](...parameters));
    rerender();
  }
  function completeAction(name, ...parameters) {
    startAction(name, ...parameters);
    applyCommands();
  }
  function editRoadmap(newRoadmap) {
    piece = { ...piece, roadmap: newRoadmap };
    rerender();
  }
  return {
    editRoadmap,
    result,
    getSession: () => session,
    advanceTime,
    applyCommands,
    startAction,
    completeAction,
  };
}

beforeAll(async () => {
  // Reanimated initializes in a real timeout that its import has scheduled.
  await new Promise((resolve) => setTimeout(resolve));
  jest.useFakeTimers();
});

describe('while a command is pending', () => {
  test('a tempo change does not cancel Play', () => {
    const { startAction, completeAction, getSession } = renderConsole();
    startAction('togglePlay');
    completeAction('changeSettings', { tempoBpm: 80 });
    expect(getSession()).toMatchObject({ state: 'playing', tempoBpm: 80 });
  });

  test('a jump does not undo Stop', () => {
    const { startAction, completeAction, getSession } = renderConsole();
    completeAction('togglePlay');
    startAction('togglePlay');
    completeAction('jumpTo', MEASURE_7);
    expect(getSession()).toMatchObject({ state: 'stopped', startMeasure: 7 });
  });

  test('a settings change does not undo a seek', () => {
    const { startAction, completeAction, getSession } = renderConsole();
    startAction('changeStart', MEASURE_7);
    completeAction('changeSettings', { countInBars: 1 });
    expect(getSession()).toMatchObject({ startMeasure: 7, countInBars: 1 });
  });

  test('Again keeps the tempo that Faster set', () => {
    const { startAction, completeAction, advanceTime, getSession } = renderConsole();
    completeAction('togglePlay');
    completeAction('stepTempo', 1);
    advanceTime(5000);
    startAction('togglePlay');
    completeAction('playFrom', getSession().lastStart);
    expect(getSession().tempoBpm).toBe(104);
  });

  test('Faster is unavailable, because it would step from the replaced tempo', () => {
    const { startAction, completeAction, result } = renderConsole();
    completeAction('togglePlay');
    startAction('changeSettings', { tempoBpm: 60 });
    expect(result.current.canStepTempo(1)).toBe(false);
  });
});

describe('Faster sets the tempo of the next cue when pressed', () => {
  const FERMATA = { holds: [{ measure: 1, beat: 4 }] };

  test.each([
    ['just before a fermata', FERMATA, CUE_LEAD_MS],
    ['at a fermata', FERMATA, 10_000],
    ['in the last measure', {}, 18_000],
    ['after the end', {}, 30_000],
  ])('%s', (_name, roadmap, elapsedMs) => {
    const { completeAction, advanceTime, getSession, result } = renderConsole(roadmap);
    completeAction('togglePlay');
    advanceTime(elapsedMs);
    expect(result.current.canStepTempo(1)).toBe(true);
    completeAction('stepTempo', 1);
    advanceTime(10_000);
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ state: 'playing', tempoBpm: 104 });
  });

  test('while stopped', () => {
    const { completeAction, getSession } = renderConsole();
    completeAction('stepTempo', 1);
    expect(getSession()).toMatchObject({ state: 'idle', tempoBpm: 104 });
  });
});

describe('with written tempos', () => {
  test('Play on takes the tempo of the section that follows the fermata', () => {
    const roadmap = { ...SLOW_INTRODUCTION, holds: [{ measure: 1, beat: 4 }] };
    const { completeAction, advanceTime, getSession } = renderConsole(roadmap);
    completeAction('togglePlay');
    advanceTime(10_000);
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ startMeasure: 2, tempoBpm: 120 });
  });

  test.each([100, 60])('a tempo of %i survives a Stop in a slower section', (tempoBpm) => {
    const { completeAction, advanceTime, getSession } = renderConsole(SLOW_ENDING);
    completeAction('changeSettings', { tempoBpm });
    completeAction('togglePlay');
    advanceTime(15_000);
    completeAction('togglePlay');
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ state: 'playing', startMeasure: 1, tempoBpm });
  });

  test('a tempo typed after a Stop in a slower section is shown as typed', () => {
    const { completeAction, advanceTime, result } = renderConsole(SLOW_ENDING);
    completeAction('togglePlay');
    advanceTime(15_000);
    completeAction('togglePlay');
    completeAction('changeSettings', { tempoBpm: 100 });
    expect(result.current.settings.tempoBpm).toBe(100);
  });

  test('a tempo typed after the end applies at the start measure', () => {
    const { completeAction, advanceTime, getSession } = renderConsole(SLOW_ENDING);
    completeAction('togglePlay');
    advanceTime(60_000);
    completeAction('changeSettings', { tempoBpm: 90 });
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ startMeasure: 1, tempoBpm: 90 });
  });

  test('Faster adds 4 BPM to the tempo of the current section', () => {
    const { completeAction, advanceTime, result } = renderConsole(SLOW_INTRODUCTION);
    completeAction('togglePlay');
    advanceTime(CUE_LEAD_MS + 4000);
    completeAction('stepTempo', 1);
    expect(result.current.settings.tempoBpm).toBe(124);
  });

  test('Faster is unavailable when the current section is at the tempo limit', () => {
    const { completeAction, advanceTime, result } = renderConsole(SLOW_INTRODUCTION);
    completeAction('changeSettings', { tempoBpm: 120 });
    completeAction('togglePlay');
    advanceTime(CUE_LEAD_MS + 2000);
    expect([-1, 1].map(result.current.canStepTempo)).toEqual([true, false]);
  });
});

describe('after a roadmap edit', () => {
  test('Play from the top includes a pickup that was added', () => {
    const { completeAction, editRoadmap, getSession } = renderConsole();
    editRoadmap({ pickupBeats: 1 });
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ state: 'playing', startMeasure: 0 });
  });

  test('Play starts at the top if its start measure was removed', () => {
    const { completeAction, editRoadmap, getSession } = renderConsole({ pickupBeats: 1 });
    editRoadmap({});
    completeAction('togglePlay');
    expect(getSession()).toMatchObject({ state: 'playing', startMeasure: 1 });
  });

  test('the tempo can be changed although the cued measure was removed', () => {
    const { completeAction, editRoadmap, getSession } = renderConsole({ pickupBeats: 1 });
    editRoadmap({});
    completeAction('changeSettings', { tempoBpm: 80 });
    expect(getSession().tempoBpm).toBe(80);
  });

  test('a written tempo added where the music stopped leaves the tempo at the start unchanged', () => {
    const { completeAction, advanceTime, editRoadmap, result } = renderConsole();
    completeAction('togglePlay');
    advanceTime(15_000);
    completeAction('togglePlay');
    editRoadmap(SLOW_ENDING);
    expect(result.current.settings.tempoBpm).toBe(100);
  });
});

describe('the start measure', () => {
  test.each(['seek', 'play'])("follows another console's %s", (type) => {
    const { applyCommands, result } = renderConsole();
    applyCommands([{ type, start: MEASURE_7 }]);
    expect(result.current.start).toEqual(MEASURE_7);
  });

  test('is kept through a Stop when it was typed during play', () => {
    const { completeAction, advanceTime, result } = renderConsole();
    completeAction('togglePlay');
    advanceTime(5000);
    completeAction('changeStart', MEASURE_7);
    completeAction('togglePlay');
    expect(result.current.start).toEqual(MEASURE_7);
  });
});
