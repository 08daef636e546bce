import {
  applySpeedTrainer,
  createTransport,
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
        return { transport: speedTrainer ? applySpeedTrainer(cued, speedTrainer) : cued };
      }),
    seek: (settings, start) =>
      set(({ transport }) => ({ transport: seekTransport(transport, piece, settings, start) })),
    stop: () => set(({ transport }) => ({ transport: stopTransport(transport, Date.now()) })),
    setSpeedTrainer: (speedTrainer) =>
      set(({ transport }) => ({ speedTrainer, transport: stopTransport(transport, Date.now()) })),
  }));
}
