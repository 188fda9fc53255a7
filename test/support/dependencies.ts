import { randomUUID } from 'node:crypto';

import { FakeBilling } from '../fakes/billing';
import { FakeScheduler } from '../fakes/scheduler';
import { openTestConnection } from './sqlite';

export const BERLIN_SETTINGS = {
  locale: 'en-US',
  timezone: 'Europe/Berlin',
  uses24HourClock: false,
  firstWeekday: 1,
};

export function createTestDependencies(overrides = {}) {
  return {
    openConnection: async () => openTestConnection(),
    scheduler: new FakeScheduler(),
    billing: new FakeBilling(),
    tokenStore: { saveToken: jest.fn(async () => {}), deleteToken: jest.fn(async () => {}) },
    backupFiles: { shareFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    generateId: () => randomUUID(),
    getRegionalSettings: () => BERLIN_SETTINGS,
    ...overrides,
  };
}
