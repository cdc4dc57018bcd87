/** The body of `POST /purchase/verify`. */
export interface StoreReceipt {
  store: 'apple' | 'google' | 'dev';
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: StoreReceipt } | { status: 'cancelled' | 'pending' | 'failed' | 'unavailable' };

/** The store's side of Unlock All. Only the server's verification of a receipt unlocks an account. */
export interface Billing {
  /** The localized price, or null when the store is unreachable or does not offer the product. */
  getPrice(): Promise<string | null>;
  purchase(): Promise<PurchaseResult>;
  /** The receipt of an earlier purchase, or null when there is none. Rejects when the store is unreachable. */
  restore(): Promise<StoreReceipt | null>;
  /** Whether the device's store account owns the product. Never prompts. */
  isUnlocked(): Promise<boolean>;
  /** Call after the server has accepted the receipt: Google refunds a purchase left unacknowledged for three days. */
  finishPurchase(): Promise<void>;
}
