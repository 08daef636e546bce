import { getInstrumentKey, type Membership, type Presence } from '@tactus/core';

import { compareNames } from '../data/sorting';
import { ECHO_TIMEOUT_MS, HEARTBEAT_INTERVAL_MS } from './connectionMonitor';

/** Allows for one late heartbeat and the reconnection that follows it. */
export const PRESENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 2 * ECHO_TIMEOUT_MS;

/** A student with several devices has the first of these statuses that any of the devices has. */
const DEVICE_STATUSES = ['ready', 'syncing', 'downloading', 'noPart', 'lost'] as const;

export type RosterStatus = (typeof DEVICE_STATUSES)[number] | 'notJoined';

export interface RosterEntry {
  userId: string;
  displayName: string;
  status: RosterStatus;
}

export interface RosterSection {
  instrument: string | null;
  entries: RosterEntry[];
}

export interface Roster {
  students: Membership[];
  devices: Presence[];
  serverMs: number;
}

function getDeviceStatus({ heartbeatAt, readiness }: Presence, serverMs: number) {
  return serverMs - heartbeatAt > PRESENCE_TIMEOUT_MS ? 'lost' : readiness;
}

function compareSections(left: RosterSection, right: RosterSection): number {
  if (left.instrument === null) return 1;
  if (right.instrument === null) return -1;
  return compareNames(left.instrument, right.instrument);
}

/** Groups the students by instrument, with those who have none last. */
export function listRosterSections({ students, devices, serverMs }: Roster): RosterSection[] {
  const sections = new Map<string | null, RosterSection>();
  for (const { userId, displayName, instrument } of students) {
    const statuses = devices
      .filter((device) => device.userId === userId)
      .map((device) => getDeviceStatus(device, serverMs));
    const status = DEVICE_STATUSES.find((candidate) => statuses.includes(candidate)) ?? 'notJoined';

    const sectionKey = instrument && getInstrumentKey(instrument);
    const section = sections.get(sectionKey) ?? { instrument, entries: [] };
    section.entries.push({ userId, displayName, status });
    sections.set(sectionKey, section);
  }
  return [...sections.values()].sort(compareSections);
}
