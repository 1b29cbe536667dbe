import type { NativePurchase } from '@/modules/store-billing/types';
import { MS_PER_DAY, NOW_MS } from '@/tests/support/studyFixtures';

import { PRODUCT_IDS } from './productIds';
import { deriveEntitlement, derivePurchaseStatus, selectPurchasesToFinish } from './purchases';

const addDays = (dayCount: number) => NOW_MS + dayCount * MS_PER_DAY;

function createPurchase(overrides: Partial<NativePurchase> = {}): NativePurchase {
  return {
    purchaseId: '1',
    productId: PRODUCT_IDS.monthly,
    state: 'purchased',
    isFinished: false,
    ...overrides,
  };
}

describe('deriveEntitlement', () => {
  it('sets the Android deadline 30 days after the verification', () => {
    expect(deriveEntitlement([createPurchase()], 'android', NOW_MS).expiresAt).toBe(addDays(30));
  });

  it.each([
    ['the expiration date', { expirationDate: addDays(20) }, 23],
    [
      'the grace period',
      { expirationDate: addDays(-2), gracePeriodExpirationDate: addDays(9) },
      12,
    ],
    ['the verification', { expirationDate: addDays(-10) }, 3],
  ])('sets the iOS deadline 3 days after %s when that is latest', (_name, dates, dayCount) => {
    const { expiresAt } = deriveEntitlement([createPurchase(dates)], 'ios', NOW_MS);
    expect(expiresAt).toBe(addDays(dayCount));
  });

  it('selects the purchase with the latest deadline', () => {
    const purchases = [
      createPurchase({ expirationDate: addDays(20) }),
      createPurchase({ productId: PRODUCT_IDS.yearly, expirationDate: addDays(300) }),
    ];
    expect(deriveEntitlement(purchases, 'ios', NOW_MS).productId).toBe(PRODUCT_IDS.yearly);
  });

  it.each<Partial<NativePurchase>>([
    { state: 'pending' },
    { state: 'suspended' },
    { state: 'inactive' },
    { productId: 'unknown' },
  ])('grants nothing for %j', (overrides) => {
    expect(deriveEntitlement([createPurchase(overrides)], 'android', NOW_MS).active).toBe(false);
  });
});

describe('derivePurchaseStatus', () => {
  it('ignores a suspended purchase beside an active one', () => {
    const purchases = [createPurchase({ state: 'suspended' }), createPurchase()];
    expect(derivePurchaseStatus(purchases)).toBe('none');
  });
});

describe('selectPurchasesToFinish', () => {
  it.each<Partial<NativePurchase>>([
    { state: 'pending' },
    { state: 'inactive' },
    { isFinished: true },
    { productId: 'unknown' },
  ])('does not acknowledge %j on Android', (overrides) => {
    expect(selectPurchasesToFinish([createPurchase(overrides)], 'android')).toEqual([]);
  });

  it('finishes an expired iOS transaction', () => {
    const purchases = [createPurchase({ state: 'inactive' })];
    expect(selectPurchasesToFinish(purchases, 'ios')).toEqual(purchases);
  });
});
