import { describe } from 'vitest';

import { getServiceUrl, TEST_STACK } from '../../dev/stack/config';
import { defineStorageContract } from './contract';

describe('the development file host', () => defineStorageContract(getServiceUrl(TEST_STACK, 'files')));
