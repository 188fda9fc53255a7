import '@expo/metro-runtime';
import './styles.css';

import { randomUUID } from 'expo-crypto';
import { createRoot } from 'react-dom/client';

import { openSqliteConnection } from '@/adapters/sqlite';
import { registerApp } from '@/register-app';
import { FakeBilling } from '@/test/fakes/billing';

import { createDevControls } from './controls';
import { DevPanel } from './DevPanel';
import { NotificationTray } from './NotificationTray';
import {
  appearance,
  backupFiles,
  getRegionalSettings,
  playHaptic,
  tokenStore,
} from './stand-ins/browser';
import { DateTimePicker } from './stand-ins/DateTimePicker';
import { persistStore } from './stand-ins/persistence';
import { createTimerScheduler } from './stand-ins/scheduler';

/** On a reload, the previous page can hold the lock for a moment. */
const LOCK_NOTICE_DELAY_MS = 500;

const toolsRoot = createRoot(document.body.appendChild(document.createElement('div')));

function startApp(): void {
  const scheduler = createTimerScheduler();
  const billing = new FakeBilling();
  persistStore('billing', billing.state);

  const services = registerApp({
    openConnection: openSqliteConnection,
    scheduler,
    billing,
    tokenStore,
    backupFiles,
    generateId: randomUUID,
    getRegionalSettings,
    appearance,
    DateTimePicker,
    playHaptic,
  });

  window.devControls = createDevControls(services, scheduler, billing);
  toolsRoot.render(
    <>
      <NotificationTray scheduler={scheduler} />
      <DevPanel controls={window.devControls} />
    </>,
  );
}

// The browser build of SQLite can be open in one tab only.
const noticeTimer = setTimeout(
  () =>
    toolsRoot.render(
      <p role="alert" className="tab-notice">
        Punctual is already open in another tab. Close that tab and it will start here.
      </p>,
    ),
  LOCK_NOTICE_DELAY_MS,
);
void navigator.locks.request('punctual-database', () => {
  clearTimeout(noticeTimer);
  startApp();
  // The lock is held until the page unloads.
  return new Promise(() => undefined);
});
