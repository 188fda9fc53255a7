import * as fc from 'fast-check';

export const PROPERTY_SEED = 20270107;

/** Includes DST at midnight, a 30-minute DST shift and a 45-minute offset. */
export const timezoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'UTC',
);

/** Two days before a DST transition in one of those timezones, or before a month's end. */
export const startTimeArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-01-29',
      '2027-03-12',
      '2027-03-26',
      '2027-04-02',
      '2027-09-03',
      '2027-10-01',
      '2027-10-29',
      '2027-11-05',
      '2028-02-27',
    ),
    fc.nat(3 * 24 * 4),
  )
  .map(([date, quarterHourCount]) => Date.parse(date) + quarterHourCount * 900_000);

export const repeatArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      freq: fc.constantFrom('daily', 'hourly', 'weekly', 'monthly', 'yearly'),
      interval: fc.constantFrom(1, 1, 2, 3, 8, 99),
    }),
  },
  {
    weight: 1,
    arbitrary: fc
      .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
      .map((weekdays) => ({ freq: 'weekdays', interval: 1, weekdays })),
  },
);
