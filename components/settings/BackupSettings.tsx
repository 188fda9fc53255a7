import { useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/app-context';
import { useStoredSettings } from '@/hooks/settings-queries';
import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { openPaywall } from '@/hooks/use-pro-gate';
import { exportBackup } from '@/services/backup/export';
import { importBackup } from '@/services/backup/import';
import type { ServiceContext } from '@/services/context';

import { Chip } from '../ui/Chip';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { presentToast, reportFailure } from '../ui/toast';

/** The share sheet does not report whether the file was saved, so success shows no message. */
async function runExport(services: ServiceContext): Promise<void> {
  const result = await exportBackup(services).catch(reportFailure('Couldn’t export'));
  if (result?.status === 'proRequired') openPaywall(result.feature);
  if (result?.status === 'tooLarge')
    presentToast({ message: 'Couldn’t export', description: result.cause });
}

async function runImport(services: ServiceContext): Promise<void> {
  const result = await importBackup(services).catch(reportFailure('Couldn’t import'));
  if (result?.status === 'proRequired') openPaywall(result.feature);
  if (result?.status === 'invalid')
    presentToast({ message: 'Not a valid backup', description: result.cause });
  if (result?.status === 'imported') {
    const { addedCount, updatedCount, unchangedCount } = result;
    presentToast({
      message: 'Backup imported',
      description: `${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged`,
    });
  }
}

const OPERATIONS = [
  {
    icon: 'upload',
    label: 'Export',
    detail: 'Save your reminders to a file',
    progress: 'Exporting…',
    run: runExport,
  },
  {
    icon: 'download',
    label: 'Import',
    detail: 'Add reminders from a backup',
    progress: 'Importing…',
    run: runImport,
  },
] as const;

export function BackupSettings(): ReactNode {
  const services = useServices();
  const { isPro } = useStoredSettings();
  const runExclusively = useExclusiveTask();
  const [runningLabel, setRunningLabel] = useState<string>();
  return (
    <RowGroup title="Backup">
      {OPERATIONS.map(({ icon, label, detail, progress, run }) => (
        <GroupRow
          key={label}
          icon={icon}
          label={label}
          detail={label === runningLabel ? progress : detail}
          accessory={isPro ? undefined : <Chip label="Pro" icon="lock" tone="primary" />}
          onPress={() =>
            runExclusively(async () => {
              setRunningLabel(label);
              await run(services);
              setRunningLabel(undefined);
            })
          }
        />
      ))}
    </RowGroup>
  );
}
