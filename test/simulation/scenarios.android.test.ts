import { resolveAlertProblem } from '@/services/alerts/problems';
import { deleteReminders } from '@/services/reminders/commands';
import { saveReminder } from '@/services/reminders/save';
import { undoChanges } from '@/services/reminders/undo';

import { buildReminder, buildReminders } from '../support/records';
import { setUpScenario } from './scenario-support';

const scenario = setUpScenario();
const { advanceTo, createReminder, expectAlertTimes, getProblem, importReminders } = scenario;

test('granting exact alarms removes the note and makes the alert exact', async () => {
  const { phone } = scenario;
  phone.setExactAlarmPermission(false);
  await createReminder('A', '10:30');
  expect(getProblem()).toBe('inexact');

  await advanceTo('10:20');
  await phone.runService(resolveAlertProblem, 'inexact');
  expect(phone.system.openedSettings).toEqual(['alarms']);
  phone.setExactAlarmPermission(true);
  await phone.openApp();
  await advanceTo('12:00');

  expect(getProblem()).toBeNull();
  expectAlertTimes('10:30');
});

test.each([
  [{ blocked: true }, 'denied'],
  [{ soundURI: undefined }, 'silent'],
  [{ importance: 2 }, 'silent'],
])('a channel with %j is reported as %s on foreground', async (fields, problem) => {
  const { phone } = scenario;
  await createReminder('A', '10:30');
  Object.assign([...phone.system.channels.values()][0], fields);
  await phone.openApp();
  expect(getProblem()).toBe(problem);

  await phone.runService(resolveAlertProblem, problem);
  expect(phone.system.openedSettings).toEqual(['channel']);
});

test('an alert that was due while notifications were denied arrives when they are allowed', async () => {
  const { phone } = scenario;
  phone.system.authorizationStatus = 0;
  await createReminder('A', '10:00');
  await advanceTo('10:15');
  await phone.runService(resolveAlertProblem, getProblem());
  expect(phone.system.openedSettings).toEqual(['app']);

  phone.system.authorizationStatus = 1;
  await phone.openApp();
  expectAlertTimes('10:15');
});

test.each([
  ['10:26', '10:26'],
  ['10:24:58', '10:25:08'],
])(
  'an alert for 10:25 that a force-stop removed fires once when the app opens at %s',
  async (openTime, expectedTime) => {
    await createReminder('A', '10:25');
    await advanceTo('10:20');
    scenario.phone.forceStop();
    await advanceTo(openTime);
    await scenario.phone.openApp();
    await advanceTo('12:00');

    expectAlertTimes(expectedTime);
  },
);

test('correcting the title of a pending inexact alert gives one alert with the new title', async () => {
  const { phone } = scenario;
  phone.setExactAlarmPermission(false);
  await importReminders(buildReminder('A', '10:00'));
  await advanceTo('10:15');
  await phone.runService(saveReminder, { id: 'A', fields: { title: 'Corrected' } });
  await advanceTo('12:00');

  expect(phone.system.deliveries).toMatchObject([{ title: 'Corrected' }]);
});

test('an alert missed while the phone was off fires once at boot', async () => {
  await createReminder('A', '11:00');
  await advanceTo('10:50');
  await scenario.phone.reboot(40 * 60_000);
  scenario.phone.system.displayed.clear();
  await scenario.phone.openApp();
  await advanceTo('13:00');

  expectAlertTimes('11:30');
});

test('a lock-screen action restores the alarms that a revocation removed', async () => {
  await importReminders(buildReminder('A', '10:00'), buildReminder('B', '11:00'));
  await advanceTo('10:15');
  scenario.phone.setExactAlarmPermission(false);
  await scenario.pressAction('done');
  await advanceTo('12:00');

  expectAlertTimes('10:00', '11:20');
});

test('ignored notifications are trimmed to 20, so that new ones still appear', async () => {
  await importReminders(...buildReminders(30));
  await advanceTo('01-09 12:00');

  expect(scenario.phone.system.deliveries).toHaveLength(30);
  expect(scenario.phone.system.displayed.size).toBe(20);
});

test('the headless task settles only after the snooze is scheduled', async () => {
  const { phone } = scenario;
  await createReminder('A', '10:00');
  await advanceTo('10:15');
  phone.killProcess();
  const task = phone.pressNotification(phone.system.deliveries[0].notification, 'snooze');
  task.then(() => phone.killProcess());
  await advanceTo('12:00');

  expectAlertTimes('10:00', '10:25');
});

test.each([5, 7, 9, 11, 3000])(
  'Undo %i ms after deleting a reminder with a late alarm gives one alert',
  async (undoDelayMs) => {
    const { phone } = scenario;
    phone.setExactAlarmPermission(false);
    await importReminders(buildReminder('A', '10:00'));
    await advanceTo('10:15');
    const { groups } = await deleteReminders(phone.getServices(), ['A']);
    await phone.clock.advanceTo(phone.clock.now + undoDelayMs);
    await phone.runService(undoChanges, groups);
    await advanceTo('12:00');

    expect(phone.system.deliveries).toHaveLength(1);
  },
);
