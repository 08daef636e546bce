import { defineConfig } from 'vitest/config';

// Separate from vitest.config.ts, because `npm test` does not need SeaweedFS.
export default defineConfig({
  test: { include: ['test/storage/seaweedfs.contract.ts'], testTimeout: 60_000, hookTimeout: 200_000 },
});
