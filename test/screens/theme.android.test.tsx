import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { BERLIN_SETTINGS } from '../support/dependencies';
import { flushUpdates, pressControl, renderApp } from './render-app';

test('Acceptance check 12: Dark theme reaches the activity that hosts the Material pickers', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp();
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');

  await pressControl('tab', 'Settings');
  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Material You replaces the primary color', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#6750A4' });

  await pressControl('switch', /Material You/);

  expect(screen.getByText('Appearance')).toHaveStyle({ color: '#006A60FF' });
});

test('the Material clock receives and returns wall-clock fields as UTC', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await renderApp({
    dependencies: { getRegionalSettings: () => ({ ...BERLIN_SETTINGS, uses24HourClock: true }) },
  });
  await pressControl('button', 'New reminder');
  await pressControl('button', 'Time, 11:00');

  expect(open.mock.calls).toMatchObject([
    [
      {
        mode: 'time',
        design: 'material',
        value: new Date('2027-01-07T11:00Z'),
        timeZoneName: 'UTC',
        is24Hour: true,
        firstDayOfWeek: 1,
      },
    ],
  ]);
  await act(async () => open.mock.calls[0][0].onValueChange({}, new Date('2027-01-07T14:30Z')));
  await flushUpdates();
  expect(screen.getByRole('button', { name: 'Time, 14:30' })).toBeOnTheScreen();
});
