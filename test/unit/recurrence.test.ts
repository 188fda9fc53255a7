import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';

import { computeNextOccurrence, getAnchoredRule } from '@/domain/recurrence';
import { toWallClock } from '@/utils/timezone';

import cases from '../fixtures/recurrence.json';
import {
  PROPERTY_SEED,
  repeatArbitrary,
  startTimeArbitrary,
  timezoneArbitrary,
} from '../support/arbitraries';
import { createOccurrenceFinder } from '../support/occurrence-oracle';

const DAY_MS = 86_400_000;
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 300 };
const seriesArbitrary = fc.record({
  dueAt: startTimeArbitrary,
  timezone: timezoneArbitrary,
  repeatRule: repeatArbitrary,
});

function createFinder({ dueAt, timezone, repeatRule }) {
  return createOccurrenceFinder({ ...repeatRule, start: dueAt, timezone });
}

test.each(['UTC', 'Europe/London', 'America/New_York'])(
  'every recurrence case passes with the process in %s',
  (processTimezone) => {
    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/support/print-occurrences.ts'],
      { env: { ...process.env, TZ: processTimezone } },
    );

    expect(JSON.parse(output)).toEqual({
      processTimezone,
      results: Object.fromEntries(cases.map(({ name, expected }) => [name, Date.parse(expected)])),
    });
  },
);

test('the result is the first occurrence after max(now, dueAt)', () => {
  const offsetArbitrary = fc.integer({ min: -5 * DAY_MS, max: 60 * DAY_MS });
  fc.assert(
    fc.property(seriesArbitrary, offsetArbitrary, (series, offsetMs) => {
      const threshold = series.dueAt + Math.max(0, offsetMs);
      const occurrence = computeNextOccurrence(series, series.dueAt + offsetMs);
      expect(occurrence).toBeGreaterThan(threshold);
      expect(occurrence).toBe(createFinder(series)(threshold));
    }),
    OPTIONS,
  );
});

test('advancing one step at a time skips no occurrence', () => {
  fc.assert(
    fc.property(seriesArbitrary, (initialSeries) => {
      const findNext = createFinder(initialSeries);
      let series = initialSeries;
      for (let step = 0; step < 8; step++) {
        const dueAt = computeNextOccurrence(series, series.dueAt);
        expect(dueAt).toBe(findNext(series.dueAt));
        series = { ...series, dueAt, repeatRule: getAnchoredRule(series) };
      }
    }),
    OPTIONS,
  );
});

test('the wall-clock time is kept outside DST gaps, which are before 04:00', () => {
  fc.assert(
    fc.property(seriesArbitrary, fc.nat(3000), (series, dayCount) => {
      const getTimeOfDay = (instant) => toWallClock(instant, series.timezone) % DAY_MS;
      fc.pre(series.repeatRule.freq !== 'hourly' && getTimeOfDay(series.dueAt) >= 4 * 3_600_000);
      const occurrence = computeNextOccurrence(series, series.dueAt + dayCount * DAY_MS);
      expect(getTimeOfDay(occurrence)).toBe(getTimeOfDay(series.dueAt));
    }),
    OPTIONS,
  );
});

test('an hourly series that starts in the repeated hour of a DST overlap keeps its phase', () => {
  const dueAt = Date.parse('2027-11-07T01:30-05:00');
  const series = {
    dueAt,
    timezone: 'America/New_York',
    repeatRule: { freq: 'hourly', interval: 8 },
  };

  expect(computeNextOccurrence({ ...series, repeatRule: getAnchoredRule(series) }, dueAt)).toBe(
    Date.parse('2027-11-07T09:30-05:00'),
  );
});
