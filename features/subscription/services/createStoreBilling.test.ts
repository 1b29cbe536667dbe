import { connectFakeBilling } from '@/dev/billing/connectFakeBilling';

import { PRODUCT_IDS } from '../utils/productIds';
import { StoreUnavailable } from './billingErrors';

const { monthly, quarterly, yearly } = PRODUCT_IDS;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 11) });
});
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  describe.each(['getPlans', 'verify', 'restore'] as const)('%s', (method) => {
    it('rejects offline and saves nothing', async () => {
      const { billing, network, recorded } = connectFakeBilling({ platform });
      network.isOnline = false;
      await expect(billing[method]()).rejects.toBeInstanceOf(StoreUnavailable);
      expect(recorded.entitlements).toEqual([]);
    });

    it.each(['unavailable', 'slow'] as const)(
      'rejects within 8 s and saves nothing when the store is %s',
      async (scenario) => {
        const { billing, recorded } = connectFakeBilling({ platform, scenario });
        const onRejected = jest.fn();
        billing[method]().catch(onRejected);
        await jest.advanceTimersByTimeAsync(8000);
        expect(onRejected).toHaveBeenCalledWith(expect.any(StoreUnavailable));
        await jest.runAllTimersAsync();
        expect(recorded.entitlements).toEqual([]);
      },
    );
  });

  it('lists the available plans from shortest to longest with store prices', async () => {
    const { billing, store } = connectFakeBilling({ platform });
    jest.spyOn(store.nativeModule, 'queryProducts').mockResolvedValue({
      code: platform === 'ios' ? 'ok' : 0,
      debugMessage: '',
      products: [
        { productId: yearly, displayPrice: '39,99 €' },
        { productId: quarterly, displayPrice: '19,99 €' },
      ],
    });
    await expect(billing.getPlans()).resolves.toEqual([
      { productId: quarterly, period: 'quarterly', displayPrice: '19,99 €' },
      { productId: yearly, period: 'yearly', displayPrice: '39,99 €' },
    ]);
  });

  it('updates lastVerified on each verify', async () => {
    const { billing, recorded } = connectFakeBilling({ platform, scenario: 'subscribed' });
    const { lastVerified } = await billing.verify();
    await jest.advanceTimersByTimeAsync(5000);
    await billing.verify();
    expect(recorded.entitlements.at(-1)?.lastVerified).toBe(lastVerified + 5000);
  });

  it('discards an empty verify that returns after a purchase', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform, responseDelayMs: 5000 });
    const staleVerify = billing.verify();
    await jest.advanceTimersByTimeAsync(1);
    store.setResponseDelay(0);
    await billing.purchase(monthly);
    await jest.runAllTimersAsync();
    await expect(staleVerify).resolves.toMatchObject({ active: true });
    expect(recorded.entitlements).toMatchObject([{ active: true }]);
  });

  it('discards an empty verify that was requested while the sheet was open', async () => {
    const { billing, store, recorded } = connectFakeBilling({ platform });
    store.setPaymentSheetDelay(2000);
    void billing.purchase(monthly);
    await jest.advanceTimersByTimeAsync(1000);
    store.setResponseDelay(5000);
    void billing.verify();
    await jest.runAllTimersAsync();
    expect(recorded.entitlements).toMatchObject([{ active: true }]);
  });

  it.each(['refund', 'expire', 'suspend'] as const)('deactivates after %s', async (action) => {
    const { billing, store, recorded } = connectFakeBilling({ platform });
    await billing.purchase(monthly);
    await store[action]();
    await billing.verify();
    expect(recorded.entitlements.at(-1)).toEqual({
      productId: '',
      active: false,
      expiresAt: null,
      lastVerified: Date.now(),
    });
  });

  it('does not deactivate when the connection drops during the query', async () => {
    const { billing, network, recorded } = connectFakeBilling({ platform, responseDelayMs: 100 });
    const onRejected = jest.fn();
    billing.verify().catch(onRejected);
    await jest.advanceTimersByTimeAsync(50);
    network.isOnline = false;
    await jest.runAllTimersAsync();
    expect(onRejected).toHaveBeenCalledWith(expect.any(StoreUnavailable));
    expect(recorded.entitlements).toEqual([]);
  });

  it('restores an owned subscription', async () => {
    const { billing, recorded } = connectFakeBilling({ platform, scenario: 'subscribed' });
    await expect(billing.restore()).resolves.toMatchObject([{ productId: yearly, active: true }]);
    expect(recorded.entitlements).toMatchObject([{ active: true }]);
  });

  it.each(['free', 'expired'] as const)('restores nothing for a %s account', async (scenario) => {
    const { billing } = connectFakeBilling({ platform, scenario });
    await expect(billing.restore()).resolves.toEqual([]);
  });

  it('ignores store events after disconnecting', async () => {
    const { store, disconnect } = connectFakeBilling({ platform });
    const queryPurchases = jest.spyOn(store.nativeModule, 'queryPurchases');
    disconnect();
    await store.approvePendingPurchase();
    await jest.runAllTimersAsync();
    expect(queryPurchases).not.toHaveBeenCalled();
  });
});
