import type { BillingResult } from '@/types/billing';
import { logFailure } from '@/utils/log';

import type { ServiceContext } from './context';
import { writeSettings } from './settings';

/** Handles every purchase that the store reports. Nothing else grants Pro. */
export async function grantPro(context: ServiceContext, token: string): Promise<void> {
  await writeSettings(context, { isPro: true });
  // The token is only a receipt, so a locked keychain must not fail the purchase.
  await context.tokenStore.saveToken(token).catch((error) => logFailure('saveToken', error));
}

/** Pro is removed only here, when the store answers that there is no purchase. */
export async function restorePurchases(context: ServiceContext): Promise<BillingResult> {
  const result = await context.billing.restore();
  if (result.status === 'notPurchased') {
    await writeSettings(context, { isPro: false });
    await context.tokenStore.deleteToken().catch((error) => logFailure('deleteToken', error));
  }
  return result;
}
