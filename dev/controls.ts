import type { Backup } from '@/domain/backup-schema';
import { readBackup } from '@/services/backup/export';
import { mergeBackup } from '@/services/backup/import';
import { readClock, type ServiceContext } from '@/services/context';
import { restorePurchases } from '@/services/pro';
import type { FakeBilling } from '@/test/fakes/billing';
import type { FakeScheduler } from '@/test/fakes/scheduler';
import type { RegionalSettings } from '@/types/settings';

import { generateBackup } from './sample-data/generator';
import { createSampleBackup } from './sample-data/samples';
import { regionalSettings } from './stand-ins/browser';
import { advanceClockTo, simulateForeground } from './stand-ins/clock';

/** What the panel can do. The browser tests and the benchmark reach it as `window.devControls`. */
export interface DevControls {
  services: ServiceContext;
  scheduler: FakeScheduler;
  billing: FakeBilling;
  readRecords(): Promise<Backup>;
  loadRecords(backup: Backup): Promise<void>;
  loadSamples(): Promise<void>;
  loadGenerated(count: number, firstDayOffset: number): Promise<void>;
  advanceClockTo(instant: number): void;
  setPro(isPro: boolean): Promise<void>;
  setRegionalSettings(fields: Partial<RegionalSettings>): void;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls(
  services: ServiceContext,
  scheduler: FakeScheduler,
  billing: FakeBilling,
): DevControls {
  async function loadRecords(backup: Backup): Promise<void> {
    const { reconciliation } = await mergeBackup(services, backup);
    await reconciliation;
  }

  return {
    services,
    scheduler,
    billing,
    readRecords: () => services.database.read(readBackup),
    loadRecords,
    loadSamples: () => loadRecords(createSampleBackup(readClock(services))),
    loadGenerated: (count, firstDayOffset) =>
      loadRecords(generateBackup(count, readClock(services), firstDayOffset)),
    advanceClockTo,
    setRegionalSettings(fields) {
      regionalSettings.setValue({ ...regionalSettings.getValue(), ...fields });
      simulateForeground();
    },
    async setPro(isOwned) {
      billing.state.setValue({ outcome: 'purchased', isOwned });
      await restorePurchases(services);
    },
  };
}
