export type BillingResult =
  | { status: 'purchased'; isPro: true; token: string }
  /** "notPurchased" is the store's definite answer. An error or a timeout is "unavailable". */
  | { status: 'notPurchased' | 'pending' | 'cancelled' | 'unavailable'; isPro: false; token: null };

/** Store failures are results. A method rejects only when the `onPurchase` handler rejects. */
export interface Billing {
  /** The localized price, or null when the store is unavailable. */
  getPrice(): Promise<string | null>;
  buy(): Promise<BillingResult>;
  /** May show the store's sign-in sheet. */
  restore(): Promise<BillingResult>;
  /** Looks for a purchase whose callback was lost, without showing any store UI. */
  refreshPurchases(): Promise<void>;
  /**
   * `handler` persists Pro. It is awaited for every verified purchase, from any method or arriving
   * late, before the purchase is acknowledged and before a "purchased" result is returned.
   */
  onPurchase(handler: (token: string) => Promise<void>): void;
}

export type ProFeature =
  'reminderLimit' | 'categoryLimit' | 'repeat' | 'tags' | 'style' | 'search' | 'backup';

export interface ProRequired {
  status: 'proRequired';
  feature: ProFeature;
}
