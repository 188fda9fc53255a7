import { SECOND_MS } from '@/constants/time';
import { FakeScheduler } from '@/test/fakes/scheduler';

import { clockOffset, simulateForeground } from './clock';
import { persistStore } from './persistence';

/** The in-memory scheduler, persisted, with a timer that fires due alerts on each full second. */
export function createTimerScheduler(): FakeScheduler {
  const scheduler = new FakeScheduler();
  persistStore('scheduler', scheduler.state);

  function pollAlerts(): void {
    void scheduler.fireDueAlerts();
    setTimeout(pollAlerts, SECOND_MS - (Date.now() % SECOND_MS));
  }
  setTimeout(pollAlerts);

  clockOffset.subscribe(() => {
    void scheduler.fireDueAlerts();
    simulateForeground();
  });
  return scheduler;
}
