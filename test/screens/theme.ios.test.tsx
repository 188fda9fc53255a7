import NativePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './render-app';

test.each([
  [/^Date/, 'inline', 'Date, Tue, Apr 20'],
  [/^Time/, 'spinner', 'Time, 2:30 PM'],
])(
  'Acceptance check 12: Dark theme reaches the native picker for %s',
  async (buttonName, display, expectedName) => {
    await renderApp();
    await pressControl('tab', 'Settings');
    expect(screen.queryByText('Material You')).toBeNull();
    await pressControl('radio', 'Dark');
    await pressControl('tab', 'Reminders');
    await pressControl('button', 'New reminder');
    await pressControl('button', buttonName);

    const { props } = screen.UNSAFE_getByType(NativePicker);
    expect(props).toMatchObject({
      display,
      themeVariant: 'dark',
      accentColor: '#D0BCFF',
      timeZoneName: 'UTC',
      value: new Date('2027-01-07T11:00Z'),
    });
    act(() => props.onValueChange({}, new Date('2027-04-20T14:30Z')));
    await pressControl('button', 'OK');
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  },
);
