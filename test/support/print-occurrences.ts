import { computeNextOccurrence } from '../../domain/recurrence';
import cases from '../fixtures/recurrence.json';

// Runs in a child process, because Jest cannot change the timezone of its own.
const results = cases.map(({ name, dueAt, now, ...series }) => [
  name,
  computeNextOccurrence({ ...series, dueAt: Date.parse(dueAt) }, Date.parse(now)),
]);
const processTimezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
console.log(JSON.stringify({ processTimezone, results: Object.fromEntries(results) }));
