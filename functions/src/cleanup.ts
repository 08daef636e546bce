import { onSchedule } from 'firebase-functions/scheduler';

import { purgeDeletedAccounts } from './accountDeletion';
import { purgeDeletedClasses } from './classDeletion';
import { runForEach } from './common/tasks';
import { purgeDetachedFiles } from './files/detachedFiles';
import { FILE_JOB_OPTIONS } from './files/fileServer';
import { endIdleSessions } from './sessions';
import { deleteExpiredUploads } from './uploads';

const CLEANUP_TASKS = [
  purgeDeletedAccounts,
  purgeDeletedClasses,
  purgeDetachedFiles,
  deleteExpiredUploads,
  endIdleSessions,
];

/** Finishes interrupted deletions, and clears abandoned uploads and sessions. */
export const cleanUpExpiredData = onSchedule({ ...FILE_JOB_OPTIONS, schedule: 'every 60 minutes' }, () =>
  runForEach(CLEANUP_TASKS, (runTask) => runTask()),
);
