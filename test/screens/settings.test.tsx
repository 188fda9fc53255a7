import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';

test('Settings shows the permissions while the first reconciliation is running', async () => {
  await renderApp({
    beforeMount({ alertStatus, scheduler }) {
      alertStatus.setValue(null);
      scheduler.setPermissions({ exactAlarms: 'denied' });
      scheduler.listScheduled = () => new Promise(() => {});
    },
  });
  await pressControl('tab', 'Settings');

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  expect(screen.getByText('Off. Alerts may be late.')).toBeOnTheScreen();
});
