import { getAlertProblem } from '@/services/alerts/problems';
import { mergeBackup } from '@/services/backup/import';
import { saveReminder } from '@/services/reminders/save';

import { buildBackup, parseTime } from '../support/records';
import { readReminders } from '../support/services';
import { Phone } from './phone';

/** Gives each test of the calling file a new phone, with shorthands for scenarios. */
export function setUpScenario() {
  const scenario = {
    advanceTo: (time) => scenario.phone.advanceTo(parseTime(time)),
    importReminders: (...reminders) =>
      scenario.phone.runService(mergeBackup, buildBackup({ reminders })),
    createReminder: (title, time, fields) =>
      scenario.phone.runService(saveReminder, {
        fields: { title, dueAt: parseTime(time), ...fields },
      }),
    readReminders: () => readReminders(scenario.phone.getServices()),
    getProblem: () => getAlertProblem(scenario.phone.getServices().alertStatus.getValue()),

    async pressAction(actionId, delivery = scenario.phone.system.deliveries.at(-1)) {
      scenario.phone.pressNotification(delivery.notification, actionId);
      await scenario.phone.waitUntilIdle();
    },

    /** Compares to the second, since each native call takes a few milliseconds. */
    expectAlertTimes(...times) {
      const actualTimes = scenario.phone.system.deliveries.map(
        ({ time }) => new Date(time - (time % 1000)),
      );
      expect(actualTimes).toEqual(times.map((time) => new Date(parseTime(time))));
    },
  };

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    scenario.phone = await Phone.create(parseTime('07:00'));
  });
  afterEach(async () => {
    const { system, keychainViolations } = scenario.phone;
    await scenario.phone.dispose();
    expect([...system.limitViolations, ...keychainViolations]).toEqual([]);
  });
  return scenario;
}
