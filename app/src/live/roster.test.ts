import { buildRoster, PRESENCE_TIMEOUT_MS } from './roster';

const SERVER_MS = 1_000_000;
const EXPIRED_MS = SERVER_MS - PRESENCE_TIMEOUT_MS - 1;

const createStudent = (userId, instrument = 'Flute') => ({
  userId,
  displayName: userId,
  role: 'student',
  instrument,
});
const createDevice = (userId, readiness = 'ready', heartbeatAt = SERVER_MS) => ({
  userId,
  readiness,
  heartbeatAt,
});

test.each([
  ['no device', [], 'notJoined'],
  ['a downloading device', [createDevice('a', 'downloading')], 'downloading'],
  ['a device without a recent heartbeat', [createDevice('a', 'ready', EXPIRED_MS)], 'lost'],
  [
    'a lost and a syncing device',
    [createDevice('a', 'ready', EXPIRED_MS), createDevice('a', 'syncing')],
    'syncing',
  ],
])('the status of a student with %s', (_, devices, expectedStatus) => {
  const { sections } = buildRoster([createStudent('a')], devices, SERVER_MS);
  expect(sections[0].entries[0].status).toBe(expectedStatus);
});

test("the joined count is of students' devices that are not lost", () => {
  const members = [createStudent('a'), createStudent('b'), { userId: 'owner', role: 'instructor' }];
  const devices = [
    createDevice('a'),
    createDevice('a', 'noPart'),
    createDevice('b', 'ready', EXPIRED_MS),
    createDevice('owner'),
  ];
  expect(buildRoster(members, devices, SERVER_MS).joinedDeviceCount).toBe(2);
});

test('sections are sorted by instrument, with no instrument last', () => {
  const members = [createStudent('a', null), createStudent('b', 'Horn 10'), createStudent('c', 'Horn 2')];
  const { sections } = buildRoster(members, [], SERVER_MS);
  expect(sections.map(({ instrument }) => instrument)).toEqual(['Horn 2', 'Horn 10', null]);
});

test('spellings of one instrument share a section', () => {
  const members = [createStudent('a', 'Clarinet 2'), createStudent('b', 'Clarinet II')];
  expect(buildRoster(members, [], SERVER_MS).sections).toHaveLength(1);
});
