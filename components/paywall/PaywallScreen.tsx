import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { FREE_ACTIVE_REMINDER_LIMIT, FREE_CATEGORY_LIMIT } from '@/constants/limits';
import { useServices } from '@/hooks/app-context';
import { useStoredSettings } from '@/hooks/settings-queries';
import { restorePurchases } from '@/services/pro';
import type { BillingResult, ProFeature } from '@/types/billing';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { RouteView } from '../ui/RouteView';
import { presentToast } from '../ui/toast';
import { ProFeatureList } from './ProFeatureList';
import { getPurchaseOutcome, PURCHASE_MESSAGES, type PurchaseOutcome } from './purchase-messages';

const REASONS: Record<ProFeature, string> = {
  reminderLimit: `The free version holds ${FREE_ACTIVE_REMINDER_LIMIT} active reminders. Complete one, or get Pro for as many as you like.`,
  categoryLimit: `The free version holds ${FREE_CATEGORY_LIMIT} categories. Pro has no limit.`,
  repeat: 'Repeating reminders are part of Pro.',
  tags: 'Tags are part of Pro.',
  style: 'Icons and colors are part of Pro.',
  search: 'Search is part of Pro.',
  backup: 'Export and import are part of Pro.',
};

export function PaywallScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const { feature } = useLocalSearchParams<{ feature?: ProFeature }>();
  const { isPro } = useStoredSettings();
  const { data: price } = useQuery({
    queryKey: ['price'],
    queryFn: () => services.billing.getPrice(),
  });
  const [outcome, setOutcome] = useState<PurchaseOutcome | 'waiting'>();

  // Also closes the Paywall when a pending purchase completes while it is open.
  useEffect(() => {
    if (!isPro) return;
    navigation.goBack();
    presentToast({ message: PURCHASE_MESSAGES.purchased });
  }, [isPro, navigation]);
  useEffect(() => {
    if (outcome === 'cancelled') navigation.goBack();
  }, [outcome, navigation]);

  async function requestPurchase(request: Promise<BillingResult>): Promise<void> {
    setOutcome('waiting');
    setOutcome(await getPurchaseOutcome(request));
  }

  const problem = outcome ?? (price === null ? 'unavailable' : undefined);
  const isBusy = problem === 'waiting' || problem === 'cancelled' || problem === 'purchased';
  const close = (): void => navigation.goBack();
  return (
    <RouteView>
      <Dialog
        title="Punctual Pro"
        titleAccessory={<IconButton icon="x" label="Close" onPress={close} />}
        onDismiss={close}
      >
        <AppText color="onSurfaceVariant">
          {(feature && REASONS[feature]) ?? 'Everything Punctual can do, for good.'}
        </AppText>
        <ProFeatureList />
        {problem && !isBusy && (
          <Notice
            tone={problem === 'pending' ? 'warning' : 'error'}
            message={PURCHASE_MESSAGES[problem]}
          />
        )}
        <Button
          label={price ? `Buy for ${price}` : 'Buy'}
          hint={
            isBusy || price === undefined ? 'Contacting the store…' : 'One payment, no subscription'
          }
          variant="filled"
          disabled={isBusy}
          onPress={() => requestPurchase(services.billing.buy())}
        />
        <Button
          label="Restore purchases"
          disabled={isBusy}
          onPress={() => requestPurchase(restorePurchases(services))}
        />
      </Dialog>
    </RouteView>
  );
}
