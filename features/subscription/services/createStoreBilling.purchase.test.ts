import { connectFakeBilling } from '@/dev/billing/connectFakeBilling';

import { PRODUCT_IDS } from '../utils/productIds';
import { PurchasePending, StoreUnavailable, UserCancelled } from './billingErrors';

const { monthly, yearly } = PRODUCT_IDS;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11) });
});
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'] as const)('purchase on %s', (platform) => {
  it('saves the entitlement and acknowledges once', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform });
    const entitlement = await billing.purchase(monthly);
    await billing.verify();
    await jest.runAllTimersAsync();
    expect(entitlement).toMatchObject({ productId: monthly, active: true });
    expect(recorded.entitlements[0]).toEqual(entitlement);
    expect(store.acknowledgementCount).toBe(1);
  });

  it('succeeds after 40 s in the payment sheet', async () => {
    const { billing, recorded } = connectFakeBilling({ platform, paymentSheetDelayMs: 40_000 });
    const purchase = billing.purchase(monthly);
    await jest.advanceTimersByTimeAsync(39_999);
    expect(recorded.entitlements).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    await expect(purchase).resolves.toMatchObject({ active: true });
  });

  it('times out at 8 s and does not open the sheet for a product reply at 9 s', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, responseDelayMs: 9000 });
    const onRejected = jest.fn();
    billing.purchase(monthly).catch(onRejected);
    await jest.advanceTimersByTimeAsync(7999);
    expect(onRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onRejected).toHaveBeenCalledWith(expect.any(StoreUnavailable));
    await jest.runAllTimersAsync();
    expect(store.openedSheetCount).toBe(0);
    expect(recorded.entitlements).toEqual([]);
  });

  it('unlocks after a reply at 7.9 s without waiting for another store response', async () => {
    const { billing, recorded } = connectFakeBilling({ platform, responseDelayMs: 7900 });
    const purchase = billing.purchase(monthly);
    await jest.advanceTimersByTimeAsync(7900);
    await expect(purchase).resolves.toMatchObject({ active: true });
    expect(recorded.entitlements).toHaveLength(1);
  });

  it.each([
    ['unavailable', StoreUnavailable],
    ['cancelled', UserCancelled],
  ] as const)('saves nothing in the %s scenario', async (scenario, errorClass) => {
    const { billing, recorded } = connectFakeBilling({ platform, scenario });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(errorClass);
    expect(recorded.entitlements).toEqual([]);
  });

  it('does not open the sheet offline', async () => {
    const { billing, store, network } = connectFakeBilling({ platform });
    network.isOnline = false;
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(StoreUnavailable);
    expect(store.openedSheetCount).toBe(0);
  });

  it('rejects a product id that the store does not know', async () => {
    const { billing } = connectFakeBilling({ platform });
    await expect(billing.purchase('unknown')).rejects.toBeInstanceOf(StoreUnavailable);
  });

  it('does not open the sheet without an observer', async () => {
    const { billing, store, disconnect } = connectFakeBilling({ platform });
    disconnect();
    await expect(billing.purchase(monthly)).rejects.toThrow('call connect first');
    expect(store.openedSheetCount).toBe(0);
  });

  it('opens one sheet for two concurrent calls', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    const purchase = billing.purchase(monthly);
    await expect(billing.purchase(yearly)).rejects.toBeInstanceOf(StoreUnavailable);
    await purchase;
    expect(store.openedSheetCount).toBe(1);
  });

  it('allows another attempt after a cancellation', async () => {
    const { billing, store } = connectFakeBilling({ platform, scenario: 'cancelled' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(UserCancelled);
    store.setScenario('free');
    await expect(billing.purchase(monthly)).resolves.toMatchObject({ active: true });
  });

  it('returns an owned subscription instead of selling a second one', async () => {
    const { billing, store } = connectFakeBilling({ platform, scenario: 'subscribed' });
    await expect(billing.purchase(monthly)).resolves.toMatchObject({ productId: yearly });
    expect(store.openedSheetCount).toBe(0);
  });

  it('grants and acknowledges nothing while pending', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, scenario: 'pending' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(PurchasePending);
    await expect(billing.verify()).resolves.toMatchObject({ active: false });
    await jest.runAllTimersAsync();
    expect(recorded.status).toBe('pending');
    expect(store.acknowledgementCount).toBe(0);
  });

  it('unlocks and acknowledges when a pending purchase is approved', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, scenario: 'pending' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(PurchasePending);
    await store.approvePendingPurchase();
    await jest.runAllTimersAsync();
    expect(recorded.entitlements.at(-1)).toMatchObject({ productId: monthly, active: true });
    expect(recorded.status).toBe('none');
    expect(store.acknowledgementCount).toBe(1);
  });

  it('clears the pending status on restore after the payment is declined', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, scenario: 'pending' });
    await expect(billing.purchase(monthly)).rejects.toBeInstanceOf(PurchasePending);
    await store.expire();
    await billing.restore();
    expect(recorded.status).toBe('none');
  });

  it('unlocks and acknowledges at launch after termination before acknowledgement', async () => {
    const terminated = connectFakeBilling({ platform });
    jest.spyOn(terminated.observer, 'saveEntitlement').mockReturnValue(new Promise(() => {}));
    void terminated.billing.purchase(monthly);
    await jest.runAllTimersAsync();
    expect(terminated.store.acknowledgementCount).toBe(0);

    const { billing, store, recorded } = connectFakeBilling({ platform });
    await billing.verify();
    await jest.runAllTimersAsync();
    expect(recorded.entitlements).toMatchObject([{ productId: monthly, active: true }]);
    expect(store.acknowledgementCount).toBe(1);
  });

  it('acknowledges only once a failed save has been retried', async () => {
    const { billing, store, observer } = connectFakeBilling({ platform });
    jest.spyOn(observer, 'saveEntitlement').mockRejectedValueOnce(new Error('Write failed'));
    await expect(billing.purchase(monthly)).rejects.toThrow('Write failed');
    await jest.runAllTimersAsync();
    expect(store.acknowledgementCount).toBe(0);
    await billing.verify();
    await jest.runAllTimersAsync();
    expect(store.acknowledgementCount).toBe(1);
  });

  it.each([
    ['rejects', () => Promise.reject(new Error('Disconnected'))],
    ['never responds', () => new Promise<never>(() => {})],
  ])('keeps access and retries when the acknowledgement %s', async (_name, finishPurchase) => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'finishPurchase').mockImplementationOnce(finishPurchase);
    await expect(billing.purchase(monthly)).resolves.toMatchObject({ active: true });
    await jest.runAllTimersAsync();
    await billing.verify();
    await jest.runAllTimersAsync();
    expect(store.acknowledgementCount).toBe(1);
  });

  it('unlocks when the sheet fails after charging', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'launchPurchase').mockImplementation(async () => {
      store.setScenario('subscribed');
      throw new Error('Disconnected');
    });
    await expect(billing.purchase(yearly)).resolves.toMatchObject({ active: true });
  });
});
