import { listRosterSections, PRESENCE_TIMEOUT_MS } from './roster';

const SERVER_MS = 1_000_000;

const createStudent = (userId, instrument = 'Flute') => ({ userId, displayName: userId, instrument });
const createDevice = (userId, readiness = 'ready') => ({ userId, readiness, heartbeatAt: SERVER_MS });
const createLostDevice = (userId) => ({
  ...createDevice(userId),
  heartbeatAt: SERVER_MS - PRESENCE_TIMEOUT_MS - 1,
});
const createRoster = (students, devices = []) => ({ students, devices, serverMs: SERVER_MS });

test.each([
  ['no device', [], 'notJoined'],
  ['a downloading device', [createDevice('a', 'downloading')], 'downloading'],
  ['a device without a recent heartbeat', [createLostDevice('a')], 'lost'],
  ['a lost and a syncing device', [createLostDevice('a'), createDevice('a', 'syncing')], 'syncing'],
])('the status of a student with %s', (_, devices, expectedStatus) => {
  const [section] = listRosterSections(createRoster([createStudent('a')], devices));
  expect(section.entries[0].status).toBe(expectedStatus);
});

test('sections are sorted by instrument, with no instrument last', () => {
  const students = [createStudent('a', null), createStudent('b', 'Horn 10'), createStudent('c', 'Horn 2')];
  const sections = listRosterSections(createRoster(students));
  expect(sections.map(({ instrument }) => instrument)).toEqual(['Horn 2', 'Horn 10', null]);
});

test('spellings of one instrument share a section', () => {
  const students = [createStudent('a', 'Clarinet 2'), createStudent('b', 'Clarinet II')];
  expect(listRosterSections(createRoster(students))).toHaveLength(1);
});
