import { createStore } from '@/utils/store';

import { persistStore } from './persistence';

/** How far the page's clock runs ahead of real time. */
export const clockOffset = createStore(0);
persistStore('clock-offset', clockOffset);

const getRealTime = Date.now;
Date.now = () => getRealTime() + clockOffset.getValue();

/** Makes the app read the clock and the permissions again, as it does on returning to the foreground. */
export function simulateForeground(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function advanceClockTo(instant: number): void {
  clockOffset.setValue(Math.max(clockOffset.getValue(), instant - getRealTime()));
}
