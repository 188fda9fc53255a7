import { Temporal } from '@js-temporal/polyfill';

/** Enumerates a series from its start by brute force. It shares no code with the app. */
function* enumerateOccurrences({ start, timezone, freq, interval, weekdays, anchorDay }) {
  const first = Temporal.Instant.fromEpochMilliseconds(start)
    .toZonedDateTimeISO(timezone)
    .toPlainDateTime();
  const unit = {
    daily: 'days',
    weekly: 'weeks',
    monthly: 'months',
    yearly: 'years',
    weekdays: 'days',
  }[freq];
  for (let index = 0; ; index++) {
    if (freq === 'hourly') {
      yield start + index * interval * 3_600_000;
      continue;
    }
    let dateTime = first.add({ [unit]: index * (freq === 'weekdays' ? 1 : interval) });
    if (freq === 'monthly' || freq === 'yearly')
      dateTime = dateTime.with({ day: anchorDay ?? first.day });
    if (freq === 'weekdays' && !weekdays.includes(dateTime.dayOfWeek % 7)) continue;
    yield dateTime.toZonedDateTime(timezone, { disambiguation: 'compatible' }).epochMilliseconds;
  }
}

/** Returns a function from a time to the first occurrence after it. */
export function createOccurrenceFinder(series) {
  const iterator = enumerateOccurrences(series);
  const occurrences = [];
  return (time) => {
    while (!(occurrences.at(-1) > time)) occurrences.push(iterator.next().value);
    return occurrences.find((occurrence) => occurrence > time);
  };
}

export function toPlainDate(instant, timezone) {
  return Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timezone).toPlainDate();
}
