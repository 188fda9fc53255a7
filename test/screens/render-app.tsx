import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { appearance } from '@/adapters/appearance';
import { DateTimePicker } from '@/adapters/DateTimePicker';
import { createAppProvider } from '@/register-app';

import { createTestServices } from '../support/services';

export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

/** Mounts the real routes with the phone's picker and appearance adapters. */
export async function renderApp({ beforeMount, ...options } = {}) {
  const services = await createTestServices(options);
  const now = Date.now();
  const playHaptic = jest.fn();
  await beforeMount?.(services);
  AppState.currentState = 'active';
  renderRouter('./app', {
    wrapper: createAppProvider(services, { appearance, DateTimePicker, playHaptic }),
  });
  jest.setSystemTime(now);
  await screen.findByText('Punctual', { includeHiddenElements: true });
  await flushUpdates();
  return { services, playHaptic };
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}
