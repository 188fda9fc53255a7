import type { BillingResult } from '@/types/billing';
import { logFailure } from '@/utils/log';

export type PurchaseOutcome = BillingResult['status'] | 'notSaved';

export const PURCHASE_MESSAGES: Record<Exclude<PurchaseOutcome, 'cancelled'>, string> = {
  purchased: 'Pro is unlocked. Thank you!',
  notPurchased: 'No purchase was found for this store account',
  pending: 'Your payment is pending. Pro unlocks as soon as the store confirms it.',
  unavailable: 'Store unavailable, try again',
  notSaved: 'Couldn’t save your purchase on this phone. Free some storage, then restore purchases.',
};

export function getPurchaseOutcome(request: Promise<BillingResult>): Promise<PurchaseOutcome> {
  return request.then(
    ({ status }) => status,
    (error) => {
      logFailure('grantPro', error);
      return 'notSaved';
    },
  );
}
