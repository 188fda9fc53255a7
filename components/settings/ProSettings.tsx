import { useState, type ReactNode } from 'react';

import { FREE_ACTIVE_REMINDER_LIMIT, FREE_CATEGORY_LIMIT } from '@/constants/limits';
import { useServices } from '@/hooks/app-context';
import { useStoredSettings } from '@/hooks/settings-queries';
import { openPaywall } from '@/hooks/use-pro-gate';
import { restorePurchases } from '@/services/pro';

import { getPurchaseOutcome, PURCHASE_MESSAGES } from '../paywall/purchase-messages';
import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { presentToast } from '../ui/toast';

export function ProSettings(): ReactNode {
  const services = useServices();
  const { isPro } = useStoredSettings();
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestore(): Promise<void> {
    if (isRestoring) return;
    setIsRestoring(true);
    const outcome = await getPurchaseOutcome(restorePurchases(services));
    setIsRestoring(false);
    if (outcome !== 'cancelled') presentToast({ message: PURCHASE_MESSAGES[outcome] });
  }

  return (
    <RowGroup title="Pro">
      {isPro ? (
        <GroupRow icon="star" label="Pro is unlocked" detail="Every feature, with no limits" />
      ) : (
        <GroupRow
          icon="star"
          label="Get Pro"
          detail={`Free version: ${FREE_ACTIVE_REMINDER_LIMIT} active reminders and ${FREE_CATEGORY_LIMIT} categories`}
          onPress={openPaywall}
        />
      )}
      <GroupRow
        icon="refresh-cw"
        label="Restore purchases"
        detail={isRestoring ? 'Contacting the store…' : undefined}
        onPress={handleRestore}
      />
    </RowGroup>
  );
}
