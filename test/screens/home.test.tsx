import { act, fireEvent, screen } from '@testing-library/react-native';

import { describeSchedule } from '@/domain/reminder-labels';
import { saveReminder } from '@/services/reminders/save';

import { buildReminders } from '../support/records';
import { readReminders } from '../support/services';
import { flushUpdates, pressControl, renderApp } from './render-app';

jest.mock('@/domain/reminder-labels', () => {
  const labels = jest.requireActual('@/domain/reminder-labels');
  return { ...labels, describeSchedule: jest.fn(labels.describeSchedule) };
});

test('a change re-renders only the row that it affects', async () => {
  const { services } = await renderApp({ reminders: buildReminders(5) });
  await screen.findByText('Item 5');
  describeSchedule.mockClear();

  await act(() => saveReminder(services, { id: 'Item-3', fields: { title: 'Renamed' } }));
  await screen.findByText('Renamed');

  expect(describeSchedule.mock.calls.map(([{ title }]) => title)).toEqual(['Renamed']);
});

test.each([
  ['toggle', [{ status: 'completed' }]],
  ['delete', []],
])(
  'the accessibility action "%s" equals the swipe, with one haptic',
  async (actionName, expected) => {
    const { services, playHaptic } = await renderApp({ reminders: buildReminders(1) });
    fireEvent(await screen.findByText('Item 1'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await flushUpdates();

    expect(await readReminders(services)).toMatchObject(expected);
    expect(playHaptic).toHaveBeenCalledTimes(1);
  },
);

test.each(['never', 'before the UI mounts', 'after the UI mounts'])(
  'a cold-start tap opens Edit once when its event arrives %s',
  async (timing) => {
    const { services } = await renderApp({
      reminders: buildReminders(3),
      async beforeMount({ scheduler }) {
        scheduler.launchAlert = (await scheduler.listScheduled()).pending[1];
        if (timing.startsWith('before')) await scheduler.emitEvent('open', scheduler.launchAlert);
      },
    });
    const { scheduler } = services;
    if (timing.startsWith('after'))
      await act(() => scheduler.emitEvent('open', { ...scheduler.launchAlert }));

    expect(await screen.findByDisplayValue('Item 2')).toBeOnTheScreen();
    await pressControl('button', 'Cancel');
    expect(screen.queryByText('Edit reminder')).toBeNull();
  },
);
