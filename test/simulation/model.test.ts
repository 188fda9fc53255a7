import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { PROPERTY_SEED, startTimeArbitrary } from '../support/arbitraries';
import { readReminders } from '../support/services';
import { commandsArbitrary } from './command-arbitraries';
import { Report, VIOLATIONS } from './report';
import { Session } from './session';
import { SYSTEM_COMMANDS } from './system-commands';
import { USER_COMMANDS } from './user-commands';
import { judgeSession } from './verdict';

const isFullRun = process.env.npm_lifecycle_event === 'simulate';
const seed = Number(process.env.SIMULATION_SEED ?? PROPERTY_SEED);
const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? (isFullRun ? 2000 : 100));

async function runCommand(session, { name, gap, ...parameters }) {
  // A transaction takes no simulated time, so the system cannot interrupt one.
  if (name in SYSTEM_COMMANDS) await session.clock.advanceTo(session.clock.now);
  await (SYSTEM_COMMANDS[name] ?? USER_COMMANDS[name])(session, parameters);
  if (gap === 'idle') await session.phone.waitUntilIdle();
  else if (gap !== 'none') await session.clock.advanceTo(session.clock.now + gap);
}

/** No committed change is lost, and each accepted Done on a repeat wrote one history record. */
async function expectDatabaseToMatchOracle({ phone, oracle }) {
  const stored = await readReminders(phone.getServices());
  const storedById = new Map(stored.map((reminder) => [reminder.id, reminder]));
  const summarize = ({ title, status, dueAt, snoozedUntil }) =>
    status === 'deleted' ? status : [title, status, dueAt, snoozedUntil].join();
  const countHistory = (id) =>
    stored.filter(({ sourceReminderId }) => sourceReminderId === id).length;

  expect(
    [...oracle.reminders.keys()].map((id) => [
      id,
      summarize(storedById.get(id) ?? { status: 'deleted' }),
      countHistory(id),
    ]),
  ).toEqual(
    [...oracle.reminders].map(([id, reminder]) => [id, summarize(reminder), reminder.historyCount]),
  );
}

async function runSequence(report, startTime, commands) {
  const session = await Session.create(startTime);
  const { phone, clock } = session;
  try {
    for (const command of commands) await runCommand(session, command);
    // Alerts that are still pending get a day to fire, and delayed ones an hour after the app opens.
    await phone.advanceTo(clock.now + 86_400_000);
    const endTime = clock.now;
    await session.ensureForeground();
    await phone.advanceTo(endTime + 3_600_000);

    const findings = judgeSession(session, endTime);
    report.addSequence(findings, endTime - startTime);
    expect(findings.filter(({ outcome }) => VIOLATIONS.includes(outcome)).slice(0, 5)).toEqual([]);
    expect([...phone.system.limitViolations, ...phone.keychainViolations]).toEqual([]);
    await expectDatabaseToMatchOracle(session);
  } finally {
    await phone.dispose();
  }
}

test(
  'no alert is lost, late or duplicated in generated use',
  async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const report = new Report();
    const property = fc.asyncProperty(
      startTimeArbitrary,
      commandsArbitrary,
      (startTime, commands) => runSequence(report, startTime, commands),
    );
    try {
      await fc.assert(property, { seed, numRuns: runCount, includeErrorInReport: true });
    } finally {
      process.stdout.write(report.formatText(`${Platform.OS}, seed ${seed}`));
    }
    expect(report.deliveredCount).toBeGreaterThan(0);
  },
  300_000 + runCount * 2000,
);
