import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { runTransaction } from '../../functions/src/common/database';
import { reserveJoinCode } from '../../functions/src/joinCodes';

function reserveFirstUnused(candidates: string[]) {
  return runTransaction((transaction) =>
    reserveJoinCode(transaction, 'class', () => String(candidates.shift())),
  );
}

test('a fifth code is tried after four collisions', async () => {
  const usedCode = await reserveFirstUnused([randomUUID()]);
  const unusedCode = randomUUID();
  expect(await reserveFirstUnused([...Array(4).fill(usedCode), unusedCode])).toBe(unusedCode);
});

test('five collisions are refused', async () => {
  const usedCode = await reserveFirstUnused([randomUUID()]);
  await expect(reserveFirstUnused([...Array(5).fill(usedCode), randomUUID()])).rejects.toMatchObject({
    code: 'aborted',
  });
});
