import { Linking } from 'react-native';

import { resolveAlertProblem } from '@/services/alerts/problems';

import { setUpScenario } from './scenario-support';

const scenario = setUpScenario();

test('a reminder saved before the permission prompt alerts once it is accepted', async () => {
  scenario.phone.system.authorizationStatus = -1;
  await scenario.createReminder('A', '10:30');
  expect(scenario.getProblem()).toBe('undetermined');

  await scenario.phone.runService(resolveAlertProblem, 'undetermined');
  await scenario.advanceTo('12:00');

  expect(scenario.getProblem()).toBeNull();
  scenario.expectAlertTimes('10:30');
});

test.each([
  [{ authorizationStatus: 0 }, 'denied'],
  [{ isSoundEnabled: false }, 'silent'],
])('%j is reported as %s, and its button opens the app’s settings', async (fields, problem) => {
  Linking.openSettings.mockClear();
  Object.assign(scenario.phone.system, fields);
  await scenario.phone.openApp();
  expect(scenario.getProblem()).toBe(problem);

  await scenario.phone.runService(resolveAlertProblem, problem);
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
