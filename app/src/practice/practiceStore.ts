import {
  applySpeedTrainer,
  compilePlayback,
  createTransport,
  getNextPassTempo,
  getPosition,
  getTempoAt,
  playedOrder,
  recueTransport,
  seekTransport,
  startTransport,
  stopTransport,
  type PieceStructure,
  type SpeedTrainer,
  type Transport,
} from '@tactus/core';
import { createStore } from 'zustand';

import type { PracticeState } from '../offline/tables';
import type { TransportCommands } from '../transport/useCueControls';

export interface Practice extends TransportCommands {
  transport: Transport;
  speedTrainer: SpeedTrainer | null;
  setSpeedTrainer(speedTrainer: SpeedTrainer | null): void;
}

function restoreTransport(
  piece: PieceStructure,
  beatsPerMeasure: number,
  state: PracticeState | undefined,
): Transport {
  const transport = createTransport(piece, beatsPerMeasure);
  if (!state) return transport;
  const isPlayed = playedOrder(transport.roadmap, transport.lastMeasure).includes(state.lastMeasure);
  const start = { measure: isPlayed ? state.lastMeasure : transport.startMeasure, pass: 1 };
  return seekTransport(transport, piece, { ...transport, tempoBpm: state.tempoBpm }, start);
}

/** Stops at the tempo of the current pass, without the speed trainer's later steps. */
function pauseTransport(transport: Transport): Transport {
  const nowMs = Date.now();
  return stopTransport(transport, nowMs, getTempoAt(transport, nowMs));
}

/** True if `recued` continues `previous` from an open fermata on the last beat of the loop. */
function startsNextPass(previous: Transport, recued: Transport): boolean {
  const { phase } = getPosition(compilePlayback(previous), recued.startAtServerMs);
  return phase === 'openHold' && recued.startMeasure === recued.loop?.from && recued.startBeat === 0;
}

/** A transport that exists only on this device and runs on its own clock. */
export function createPracticeStore(
  piece: PieceStructure,
  beatsPerMeasure: number,
  state: PracticeState | undefined,
) {
  return createStore<Practice>((set) => ({
    transport: restoreTransport(piece, beatsPerMeasure, state),
    speedTrainer: null,
    isPending: false,
    play: (settings, start) =>
      set(({ transport, speedTrainer }) => {
        const cued = start
          ? startTransport(transport, piece, settings, start, Date.now())
          : recueTransport(transport, piece, settings, Date.now(), 0);
        if (!speedTrainer) return { transport: cued };
        const isNextPass = !start && startsNextPass(transport, cued);
        const tempoBpm = isNextPass ? getNextPassTempo(cued.tempoBpm, speedTrainer) : cued.tempoBpm;
        return { transport: applySpeedTrainer({ ...cued, tempoBpm }, speedTrainer) };
      }),
    seek: (settings, start) =>
      set(({ transport }) => ({ transport: seekTransport(transport, piece, settings, start) })),
    stop: () => set(({ transport }) => ({ transport: pauseTransport(transport) })),
    setSpeedTrainer: (speedTrainer) =>
      set(({ transport }) => ({ speedTrainer, transport: pauseTransport(transport) })),
  }));
}
