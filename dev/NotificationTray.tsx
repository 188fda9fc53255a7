import type { ReactNode } from 'react';

import { useStoreValue } from '@/hooks/use-store-value';
import type { FakeScheduler } from '@/test/fakes/scheduler';
import { formatTime } from '@/utils/date-format';

import { getRegionalSettings } from './stand-ins/browser';

/** Stands in for the phone's notification shade. */
export function NotificationTray({ scheduler }: { scheduler: FakeScheduler }): ReactNode {
  const { displayed } = useStoreValue(scheduler.state);
  return (
    <div className="tray">
      {displayed.map((alert) => (
        <div
          key={alert.notificationId}
          role="alert"
          data-testid="notification"
          className="notification"
        >
          <button className="notification-body" onClick={() => scheduler.emitEvent('open', alert)}>
            <small>Punctual · {formatTime(alert.fireTime, getRegionalSettings())}</small>
            <strong>{alert.title}</strong>
            <span>{alert.body}</span>
          </button>
          {alert.reminderId !== null && (
            <>
              <button onClick={() => scheduler.emitEvent('done', alert)}>Done</button>
              <button onClick={() => scheduler.emitEvent('snooze', alert)}>Snooze</button>
            </>
          )}
          <button
            className="notification-dismiss"
            onClick={() => scheduler.dismiss(alert.notificationId)}
          >
            Dismiss
          </button>
        </div>
      ))}
    </div>
  );
}
