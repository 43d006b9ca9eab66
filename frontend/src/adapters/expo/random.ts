import { randomUUID } from 'expo-crypto';

import type { RandomAdapter } from '../random';

export const randomAdapter: RandomAdapter = { createUuid: randomUUID };
