import { connectFakeBilling } from '@/dev/billing/connectFakeBilling';

import { PRODUCT_IDS } from '../utils/productIds';
import { PurchasePending, StoreUnavailable, UserCancelled } from './billingErrors';

const { monthly, yearly } = PRODUCT_IDS;
const PLAY_ERROR_CODES = [-3, -2, -1, 2, 3, 4, 5, 6, 7, 8, 12, 99];

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11) });
});
afterEach(() => jest.useRealTimers());

describe('result codes of launchPurchase', () => {
  it.each([
    ['ios', 'userCancelled', UserCancelled],
    ['ios', 'pending', PurchasePending],
    ['ios', 'unverified', StoreUnavailable],
    ['ios', 'error', StoreUnavailable],
    ['android', 1, UserCancelled],
    ['android', 0, StoreUnavailable],
    ...PLAY_ERROR_CODES.map((code) => ['android', code, StoreUnavailable] as const),
  ] as const)('rejects %s code %s without a purchase', async (platform, code, errorClass) => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'launchPurchase').mockResolvedValue({ code, debugMessage: '' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(errorClass);
  });

  it.each([
    ['ios', 'error'],
    ['android', 0],
    ['android', 6],
    ['android', 7],
  ] as const)('unlocks on %s code %s when the store lists a purchase', async (platform, code) => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'launchPurchase').mockImplementation(async () => {
      store.setScenario('subscribed');
      return { code, debugMessage: '' };
    });
    await expect(billing.purchase(yearly)).resolves.toMatchObject({ active: true });
  });
});

describe('App Store', () => {
  const platform = 'ios';

  it('deactivates on the refund event without a verify call', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform });
    await billing.purchase(monthly);
    await store.refund();
    await jest.runAllTimersAsync();
    expect(recorded.entitlements.at(-1)).toMatchObject({ active: false });
  });

  it('restores after 40 s in the sign-in prompt', async () => {
    const { billing, store } = connectFakeBilling({ platform, scenario: 'subscribed' });
    store.setPaymentSheetDelay(40_000);
    const restore = billing.restore();
    await jest.advanceTimersByTimeAsync(40_000);
    await expect(restore).resolves.toHaveLength(1);
  });

  it('saves nothing when the sign-in prompt is dismissed', async () => {
    const { billing, recorded } = connectFakeBilling({ platform, scenario: 'cancelled' });
    await expect(billing.restore()).rejects.toBeInstanceOf(UserCancelled);
    expect(recorded.entitlements).toEqual([]);
  });

  it('grants nothing for an expired transaction in the sheet result', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    const purchase = { purchaseId: '1', productId: monthly, isFinished: false };
    jest.spyOn(store.nativeModule, 'launchPurchase').mockResolvedValue({
      code: 'ok',
      debugMessage: '',
      purchases: [{ ...purchase, state: 'purchased', expirationDate: Date.now() - 1 }],
    });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(StoreUnavailable);
  });
});

describe('Google Play', () => {
  const platform = 'android';

  it('resolves inactive 8 s after the activity resumes without a callback', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'launchPurchase').mockReturnValue(new Promise(() => {}));
    const onResolved = jest.fn();
    void billing.purchase(monthly).then(onResolved);
    await jest.advanceTimersByTimeAsync(60_000);
    store.resumeActivity();
    await jest.advanceTimersByTimeAsync(7999);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalledWith(expect.objectContaining({ active: false }));
  });

  it('unlocks when the callback of a paid purchase is lost', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'launchPurchase').mockReturnValue(new Promise(() => {}));
    const purchase = billing.purchase(yearly);
    await jest.advanceTimersByTimeAsync(1000);
    store.setScenario('subscribed');
    store.resumeActivity();
    await jest.advanceTimersByTimeAsync(8000);
    await expect(purchase).resolves.toMatchObject({ active: true });
  });

  it('unlocks when the callback arrives after it was considered lost', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform });
    store.setPaymentSheetDelay(40_000);
    void billing.purchase(monthly);
    await jest.advanceTimersByTimeAsync(1000);
    store.resumeActivity();
    await jest.runAllTimersAsync();
    expect(recorded.entitlements).toMatchObject([{ active: false }, { active: true }]);
    expect(store.acknowledgementCount).toBe(1);
  });

  it('does not sell a second plan beside a suspended one', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, scenario: 'subscribed' });
    await store.suspend();
    await expect(billing.purchase(monthly)).resolves.toMatchObject({ active: false });
    expect(recorded.status).toBe('suspended');
    expect(store.openedSheetCount).toBe(0);
  });

  it('does not sell a second plan beside a pending one', async () => {
    const { billing, store } = connectFakeBilling({ platform, scenario: 'pending' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(PurchasePending);
    await expect(billing.purchase(yearly)).rejects.toBeInstanceOf(PurchasePending);
    expect(store.openedSheetCount).toBe(1);
  });
});
