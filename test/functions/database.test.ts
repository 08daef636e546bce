import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';

import { runTransaction } from '../../functions/src/common/database';

function createUpdateFailingOnce(message: string) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return vi.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

test('a closed transaction is retried', async () => {
  expect(await runTransaction(createUpdateFailingOnce('Transaction is invalid or closed.'))).toBe(
    'committed',
  );
});

test('another invalid argument is not retried', async () => {
  await expect(runTransaction(createUpdateFailingOnce('Invalid field path.'))).rejects.toThrow(
    'Invalid field path.',
  );
});
