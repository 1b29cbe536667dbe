/** Times are epoch milliseconds. */
export interface Entitlement {
  /** Empty when `active` is false. */
  productId: string;
  active: boolean;
  /** The offline access deadline. It is not the renewal date and is never displayed. */
  expiresAt: number | null;
  lastVerified: number;
}

export interface Plan {
  productId: string;
  period: 'monthly' | 'quarterly' | 'yearly';
  /** Formatted by the store in the account's currency. */
  displayPrice: string;
}

/** `pending` awaits payment approval; `suspended` is paused or on hold. Neither grants access. */
export type PurchaseStatus = 'none' | 'pending' | 'suspended';

export interface BillingObserver {
  /** Must resolve only once `entitlement` is stored, because the purchase is then finished. */
  saveEntitlement(entitlement: Entitlement): Promise<void>;
  setPurchaseStatus(status: PurchaseStatus): void;
}

/**
 * The entitlement changes only through `BillingObserver.saveEntitlement`; returned entitlements
 * select a message. Every method rejects with `StoreUnavailable` when the device is offline or the
 * store fails or times out.
 */
export interface Billing {
  readonly manageSubscriptionsUrl: string;
  /** Registers `observer` and listens for store updates. Returns the function that disconnects. */
  connect(observer: BillingObserver): () => void;
  getPlans(): Promise<Plan[]>;
  /**
   * Also rejects with `UserCancelled` or `PurchasePending`. Resolves with an inactive entitlement
   * when the store never reports an outcome, or when an owned subscription is suspended.
   */
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves with an empty array when the account has no active subscription. */
  restore(): Promise<Entitlement[]>;
  verify(): Promise<Entitlement>;
}
