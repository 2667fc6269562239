import { afterEach, test as baseTest, beforeEach, vi } from 'vitest';
import { createSharedServer } from './account';

// A scheduled sync then runs only when a test advances the timers.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

export const test = baseTest.extend('server', () => createSharedServer());
