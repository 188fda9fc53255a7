import { SECOND_MS } from '@/constants/time';
import type { StoreBillingModule, StorePurchase, StoreResponse } from '@/modules/store-billing';
import type { Billing, BillingResult } from '@/types/billing';
import { logFailure } from '@/utils/log';
import { applyTimeout } from '@/utils/timers';

export const PRODUCT_ID = 'punctual_pro';
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Play's BillingResponseCode and StoreKit's case names. Any other code is a failure. */
const RESPONSE_KINDS: Record<
  StoreResponse['code'],
  'ok' | 'cancelled' | 'pending' | 'alreadyOwned'
> = {
  0: 'ok',
  1: 'cancelled',
  7: 'alreadyOwned',
  success: 'ok',
  userCancelled: 'cancelled',
  pending: 'pending',
};

/** Play's PurchaseState and StoreKit's verification result. */
const PURCHASE_STATUSES: Record<StorePurchase['state'], BillingResult['status']> = {
  0: 'unavailable',
  1: 'purchased',
  2: 'pending',
  verified: 'purchased',
  unverified: 'unavailable',
  revoked: 'notPurchased',
};

function createResult(status: Exclude<BillingResult['status'], 'purchased'>): BillingResult {
  return { status, isPro: false, token: null };
}

function isOk({ code }: StoreResponse): boolean {
  return RESPONSE_KINDS[code] === 'ok';
}

function toFailureResponse(error: unknown): StoreResponse {
  logFailure('StoreBilling request', error);
  return { code: 'rejected' };
}

export function createBilling(store: StoreBillingModule): Billing {
  let persistPurchase: ((token: string) => Promise<void>) | undefined;
  let connection: Promise<StoreResponse> | undefined;

  /** Concurrent requests share one attempt, because Play rejects a second while it connects. */
  function connectOnce(): Promise<StoreResponse> | undefined {
    connection ??=
      store.connect &&
      applyTimeout(store.connect(), REQUEST_TIMEOUT_MS).finally(() => (connection = undefined));
    return connection;
  }

  /** For calls that show no store UI. Time in a payment or sign-in sheet has no timeout. */
  function sendRequest(call: () => Promise<StoreResponse>): Promise<StoreResponse> {
    const request = Promise.resolve(connectOnce()).then((response) =>
      response && !isOk(response) ? response : call(),
    );
    return applyTimeout(request, REQUEST_TIMEOUT_MS).catch(toFailureResponse);
  }

  async function processPurchases({ purchases = [] }: StoreResponse): Promise<BillingResult> {
    let result = createResult('notPurchased');
    for (const { productIds, state, token, isAcknowledged } of purchases) {
      const status = productIds.includes(PRODUCT_ID) ? PURCHASE_STATUSES[state] : 'notPurchased';
      if (status === 'purchased') {
        await persistPurchase?.(token);
        // Play refunds a purchase that is not acknowledged in three days. Each query retries.
        if (!isAcknowledged) await sendRequest(() => store.acknowledgePurchase(token));
        return { status, isPro: true, token };
      }
      if (status !== 'notPurchased') result = createResult(status);
    }
    return result;
  }

  async function queryPurchases(): Promise<BillingResult> {
    const response = await sendRequest(() => store.queryPurchases());
    return isOk(response) ? processPurchases(response) : createResult('unavailable');
  }

  async function getPrice(): Promise<string | null> {
    const response = await sendRequest(() => store.queryProduct(PRODUCT_ID));
    return (isOk(response) && response.price) || null;
  }

  return {
    getPrice,

    async buy() {
      if ((await getPrice()) === null) return createResult('unavailable');
      const response = await store.purchaseQueriedProduct().catch(toFailureResponse);
      const kind = RESPONSE_KINDS[response.code];
      if (kind !== 'ok' && kind !== 'alreadyOwned') return createResult(kind ?? 'unavailable');
      const result = await (kind === 'ok' ? processPurchases(response) : queryPurchases());
      return result.status === 'notPurchased' ? createResult('unavailable') : result;
    },

    async restore() {
      // Both stores list purchases from a local cache, where "none" proves nothing when offline.
      if ((await getPrice()) === null) return createResult('unavailable');
      const response = await store.syncPurchases?.().catch(toFailureResponse);
      if (!response || isOk(response)) return queryPurchases();
      // AppStore.sync reports userCancelled for a lost connection too, so it counts as a failure.
      const result = await queryPurchases();
      return result.isPro ? result : createResult('unavailable');
    },

    async refreshPurchases() {
      await queryPurchases();
    },

    onPurchase(handler) {
      persistPurchase = handler;
      store.addListener('onPurchasesUpdated', (response) => {
        if (isOk(response))
          processPurchases(response).catch((error) => logFailure('onPurchase', error));
      });
    },
  };
}
