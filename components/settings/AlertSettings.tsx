import type { ReactNode } from 'react';

import { useServices } from '@/hooks/app-context';
import { useOverlays } from '@/hooks/overlay-provider';
import { useStoredSettings } from '@/hooks/settings-queries';
import { useAlertPermissions } from '@/hooks/use-alert-status';
import { savePreferences } from '@/services/settings';
import type { AlertPermissions } from '@/types/scheduler';
import { formatCount, parseWholeNumber } from '@/utils/text';

import { fixAlertProblem, reportSettingsFailure } from '../alerts/alert-problems';
import { GroupRow } from '../ui/GroupRow';
import { Icon } from '../ui/Icon';
import { InputDialog } from '../ui/InputDialog';
import { RowGroup } from '../ui/RowGroup';

const NOTIFICATION_LABELS: Record<AlertPermissions['notifications'], string> = {
  granted: 'Allowed',
  silent: 'Allowed, without sound',
  denied: 'Off. You won’t get alerts.',
  undetermined: 'Not allowed yet',
};

export function AlertSettings(): ReactNode {
  const services = useServices();
  const { openOverlay } = useOverlays();
  const { snoozeMinutes } = useStoredSettings();
  const permissions = useAlertPermissions();

  async function saveSnoozeMinutes(text: string): Promise<string | undefined> {
    const result = await savePreferences(services, { snoozeMinutes: parseWholeNumber(text) });
    return result.status === 'invalid' ? result.errors.snoozeMinutes : undefined;
  }

  const editSnoozeMinutes = (): Promise<unknown> =>
    openOverlay((close) => (
      <InputDialog
        title="Snooze length"
        label="Snooze minutes"
        inputMode="numeric"
        initialText={String(snoozeMinutes)}
        onSave={saveSnoozeMinutes}
        onClose={() => close(null)}
      />
    ));

  const openSettings = (permission: keyof AlertPermissions): Promise<unknown> =>
    permissions?.[permission] === 'undetermined'
      ? fixAlertProblem(services, 'undetermined')
      : services.scheduler.openSystemSettings(permission).catch(reportSettingsFailure);

  return (
    <RowGroup title="Alerts">
      <GroupRow
        icon="clock"
        label="Snooze length"
        detail={formatCount(snoozeMinutes, 'minute')}
        onPress={editSnoozeMinutes}
      />
      <GroupRow
        icon="bell"
        label="Notifications"
        detail={permissions ? NOTIFICATION_LABELS[permissions.notifications] : 'Unknown'}
        accessory={<Icon name="external-link" />}
        onPress={() => openSettings('notifications')}
      />
      {permissions && permissions.exactAlarms !== 'notRequired' && (
        <GroupRow
          icon="target"
          label="Exact alarms"
          detail={permissions.exactAlarms === 'granted' ? 'Allowed' : 'Off. Alerts may be late.'}
          accessory={<Icon name="external-link" />}
          onPress={() => openSettings('exactAlarms')}
        />
      )}
    </RowGroup>
  );
}
