/** The device is offline, or the store failed or timed out. */
export class StoreUnavailable extends Error {
  override readonly name = 'StoreUnavailable';
}

/** The user dismissed the payment sheet or the store's sign-in prompt. */
export class UserCancelled extends Error {
  override readonly name = 'UserCancelled';
}

/** The purchase awaits approval or a deferred payment, and grants no access yet. */
export class PurchasePending extends Error {
  override readonly name = 'PurchasePending';
}
