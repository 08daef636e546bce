import { beforeAll, describe } from 'vitest';

import { defineStorageContract } from './contract';
import { SEAWEEDFS_URL, startSeaweedFs } from './seaweedfs';

beforeAll(async () => (await startSeaweedFs()).stop);

describe('SeaweedFS', () => defineStorageContract(SEAWEEDFS_URL));
