import type { Page } from '@playwright/test';
import {
  compilePlayback,
  getPosition,
  liveSessionSchema,
  type CueSettings,
  type LiveSession,
} from '@tactus/core';
import { doc, getDoc } from 'firebase/firestore/lite';

import type { Ensemble } from './classes';

/** One measure a second, in a loop whose length does not divide an hour, so a wrong clock shows. */
const CUE_SETTINGS = { tempoBpm: 240, beatsPerMeasure: 4, loop: { from: 1, to: 23 } };

/** Starts a session that the test controls from Node, outside any proxy. */
export async function startControlledSession({ instructor, classId, pieceId }: Ensemble) {
  let { session } = await instructor.call('sessionStart', { classId, pieceId });
  const getEnvelope = () => ({ sessionId: session.id, sequence: session.sequence + 1 });
  const getCue = (measure: number) => ({ ...getEnvelope(), ...CUE_SETTINGS, start: { measure, pass: 1 } });

  return {
    id: session.id,
    async play(measure = 1, settings: Partial<CueSettings> = {}): Promise<LiveSession> {
      ({ session } = await instructor.call('sessionPlay', { ...getCue(measure), ...settings }));
      return session;
    },
    async seek(measure: number): Promise<void> {
      ({ session } = await instructor.call('sessionSeek', getCue(measure)));
    },
    async stop(): Promise<void> {
      ({ session } = await instructor.call('sessionStop', getEnvelope()));
    },
    async end(): Promise<void> {
      await instructor.call('sessionEnd', { sessionId: session.id });
    },
    async fetchRecord(): Promise<LiveSession> {
      const snapshot = await getDoc(doc(instructor.firestore, 'liveSessions', session.id));
      session = liveSessionSchema.parse({ ...snapshot.data(), id: snapshot.id });
      return session;
    },
    /** The emulators share this process's clock. */
    getCurrentMeasure(): number {
      if (session.state !== 'playing') return session.startMeasure;
      return getPosition(compilePlayback(session), Date.now()).measure;
    },
  };
}

export type ControlledSession = Awaited<ReturnType<typeof startControlledSession>>;

export async function readMeasure(page: Page): Promise<number> {
  return Number(await page.getByTestId('measure-readout').textContent());
}
