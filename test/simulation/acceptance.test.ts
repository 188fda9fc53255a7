import { buildReminder, parseTime } from '../support/records';
import { IS_ANDROID } from './phone';
import { setUpScenario } from './scenario-support';

const scenario = setUpScenario();
const { advanceTo, createReminder, expectAlertTimes, pressAction, readReminders } = scenario;

beforeEach(() => advanceTo('10:15'));

async function deliverToClosedApp() {
  await createReminder('Pay rent', '10:17');
  scenario.phone.killProcess();
  await advanceTo('10:18');
  scenario.phone.killProcess();
}

test('Acceptance check 1: Create a one-time reminder', async () => {
  await deliverToClosedApp();

  expectAlertTimes('10:17');
  expect(scenario.phone.system.deliveries).toMatchObject([
    { title: 'Pay rent', isAudible: true, lockScreenActions: ['Done', 'Snooze'] },
  ]);
  expect(await readReminders()).toMatchObject([{ title: 'Pay rent', status: 'active' }]);
});

test('Acceptance check 2: Done from the lock screen', async () => {
  await deliverToClosedApp();
  await pressAction('done');

  expect(await readReminders()).toMatchObject([
    { status: 'completed', completedAt: parseTime('10:18') },
  ]);
  expect(scenario.phone.system.displayed.size).toBe(0);
});

test('Acceptance check 3: Snooze', async () => {
  await deliverToClosedApp();
  await pressAction('snooze');
  expect(scenario.phone.system.displayed.size).toBe(0);
  scenario.phone.killProcess();
  await advanceTo('12:00');

  expectAlertTimes('10:17', '10:28');
  expect(await readReminders()).toMatchObject([
    { dueAt: parseTime('10:17'), snoozedUntil: parseTime('10:28') },
  ]);
});

describe('Acceptance check 4: Reboot recovery', () => {
  test('the alert fires after a restart, with no JavaScript run', async () => {
    const { phone } = scenario;
    await createReminder('Pay rent', '10:20');
    const [{ trigger }] = phone.system.triggers.values();
    // Type 3 is SET_EXACT_AND_ALLOW_WHILE_IDLE. The library re-arms only AlarmManager triggers.
    if (IS_ANDROID) expect(trigger.alarmManager).toEqual({ type: 3 });

    phone.dropsDeliveredEvents = true;
    await advanceTo('10:16');
    await phone.reboot();
    await advanceTo('12:00');

    expect(phone.process).toBeNull();
    expectAlertTimes('10:20');
  });

  test('start-up adds a missing alert and cancels an orphan', async () => {
    const { phone } = scenario;
    await scenario.importReminders(
      buildReminder('Missing', '10:20'),
      buildReminder('Orphan', '10:30'),
    );
    phone.killProcess();
    phone.system.removeTrigger([...phone.system.triggers.keys()][0]);
    await phone.connection.executeScript("DELETE FROM reminders WHERE id = 'Orphan'");

    await phone.openApp();
    await advanceTo('12:00');

    expectAlertTimes('10:20');
  });
});
