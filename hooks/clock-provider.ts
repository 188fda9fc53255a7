import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { readClock } from '@/services/context';
import type { Clock } from '@/types/settings';
import { floorToUnit } from '@/utils/wall-clock';

import { useServices } from './app-context';
import { useForegroundEffect } from './use-foreground';

/** The time and the regional settings, read again on the minute and on foreground. */
export const [ClockProvider, useClock] = createContextHook<Clock>(() => {
  const services = useServices();
  const [clock, refreshClock] = useReducer(() => readClock(services), services, readClock);

  useForegroundEffect(refreshClock);
  useEffect(() => {
    const nextMinute = floorToUnit(clock.now, MINUTE_MS) + MINUTE_MS;
    const timer = setTimeout(refreshClock, nextMinute - Date.now());
    return () => clearTimeout(timer);
  }, [clock]);

  return clock;
});
