import type { Billing, BillingResult } from '@/types/billing';
import { createStore } from '@/utils/store';

export type FakeOutcome = 'purchased' | 'cancelled' | 'pending' | 'unavailable';

const FAKE_PRICE = '$4.99';
export const FAKE_TOKEN = 'fake-purchase-token';

export class FakeBilling implements Billing {
  /** `outcome` is the result of the next purchase. `isOwned` is the store account's state. */
  readonly state = createStore<{ outcome: FakeOutcome; isOwned: boolean }>({
    outcome: 'purchased',
    isOwned: false,
  });
  private handler?: (token: string) => Promise<void>;

  async getPrice(): Promise<string | null> {
    return this.state.getValue().outcome === 'unavailable' ? null : FAKE_PRICE;
  }

  async buy(): Promise<BillingResult> {
    const { outcome } = this.state.getValue();
    return outcome === 'purchased'
      ? this.completePurchase()
      : { status: outcome, isPro: false, token: null };
  }

  async restore(): Promise<BillingResult> {
    const { outcome, isOwned } = this.state.getValue();
    if (outcome === 'unavailable') return { status: outcome, isPro: false, token: null };
    return isOwned
      ? this.completePurchase()
      : { status: 'notPurchased', isPro: false, token: null };
  }

  async refreshPurchases(): Promise<void> {
    await this.restore();
  }

  onPurchase(handler: (token: string) => Promise<void>): void {
    this.handler = handler;
  }

  /** Also models a pending payment that completes later. */
  async completePurchase(): Promise<BillingResult> {
    this.state.setValue({ ...this.state.getValue(), isOwned: true });
    await this.handler?.(FAKE_TOKEN);
    return { status: 'purchased', isPro: true, token: FAKE_TOKEN };
  }
}
