import { useSyncExternalStore, type ReactNode } from 'react';

import { useStoreValue } from '@/hooks/use-store-value';
import { readClock } from '@/services/context';
import type { FakeOutcome } from '@/test/fakes/billing';
import { formatDateTime, formatDuration } from '@/utils/date-format';

import type { DevControls } from './controls';
import { regionalSettings } from './stand-ins/browser';
import { clockOffset, simulateForeground } from './stand-ins/clock';

const LISTED_ALERT_COUNT = 8;
const PURCHASE_OUTCOMES: FakeOutcome[] = ['purchased', 'cancelled', 'pending', 'unavailable'];
const wideWindowQuery = matchMedia('(min-width: 1100px)');

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={isOn}
        onChange={({ target }) => {
          onChange(target.checked);
          simulateForeground();
        }}
      />
      {label}
    </label>
  );
}

function PanelContent({ controls }: { controls: DevControls }): ReactNode {
  const { services, scheduler, billing } = controls;
  const { pending, permissions, isRejecting } = useStoreValue(scheduler.state);
  const { outcome, isOwned } = useStoreValue(billing.state);
  const regional = useStoreValue(regionalSettings);
  const offsetMs = useStoreValue(clockOffset);
  const [nextAlert] = pending;

  return (
    <aside className="panel" aria-label="Developer panel">
      <h2>Pending alerts ({pending.length})</h2>
      <ol>
        {pending.slice(0, LISTED_ALERT_COUNT).map(({ notificationId, title, fireTime }) => (
          <li key={notificationId}>
            {formatDateTime(fireTime, readClock(services))} · {title}
          </li>
        ))}
      </ol>
      <button
        disabled={!nextAlert}
        onClick={() => nextAlert && controls.advanceClockTo(nextAlert.fireTime)}
      >
        Fire next alert
      </button>
      {offsetMs > 0 && (
        <button onClick={() => clockOffset.setValue(0)}>
          Reset clock ({formatDuration(offsetMs)} ahead)
        </button>
      )}

      <h2>Data</h2>
      <button onClick={controls.loadSamples}>Load sample data</button>
      <button onClick={() => controls.loadGenerated(10_000, -6)}>Generate 10,000</button>

      <h2>Phone</h2>
      <Toggle
        label="Deny notifications"
        isOn={permissions.notifications === 'denied'}
        onChange={(isOn) =>
          scheduler.setPermissions({ notifications: isOn ? 'denied' : 'granted' })
        }
      />
      <Toggle
        label="Not yet asked for notifications"
        isOn={permissions.notifications === 'undetermined'}
        onChange={(isOn) =>
          scheduler.setPermissions({ notifications: isOn ? 'undetermined' : 'granted' })
        }
      />
      <Toggle
        label="Deny exact alarms"
        isOn={permissions.exactAlarms === 'denied'}
        onChange={(isOn) => scheduler.setPermissions({ exactAlarms: isOn ? 'denied' : 'granted' })}
      />
      <Toggle
        label="Refuse scheduling"
        isOn={isRejecting}
        onChange={(isOn) => scheduler.updateState({ isRejecting: isOn })}
      />
      <Toggle
        label="24 h clock"
        isOn={regional.uses24HourClock}
        onChange={(isOn) => controls.setRegionalSettings({ uses24HourClock: isOn })}
      />

      <h2>Store</h2>
      <Toggle label="Owns Pro" isOn={isOwned} onChange={controls.setPro} />
      <label>
        Next purchase
        <select
          value={outcome}
          onChange={({ target }) =>
            billing.state.setValue({ isOwned, outcome: target.value as FakeOutcome })
          }
        >
          {PURCHASE_OUTCOMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </aside>
  );
}

/** Shown beside the app on a wide window only. */
export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const isWide = useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery.matches);
  return isWide && <PanelContent controls={controls} />;
}
