import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

const STORAGE_KEY = 'dev.billing.purchase';

const purchaseSchema = z.object({
  purchaseId: z.string(),
  productId: z.string(),
  state: z.enum(['purchased', 'pending', 'suspended']),
  isFinished: z.boolean(),
});

export type FakePurchase = z.infer<typeof purchaseSchema>;
export type FakeAccount = ReturnType<typeof createFakeAccount>;

async function readStoredPurchase(): Promise<FakePurchase | null> {
  try {
    return purchaseSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null'));
  } catch {
    return null;
  }
}

/** A store is remote, so a failure of the device's storage must not fail its requests. */
async function writeStoredPurchase(purchase: FakePurchase | null): Promise<void> {
  const write = purchase
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase))
    : AsyncStorage.removeItem(STORAGE_KEY);
  await write.catch(() => undefined);
}

/** A store account with at most one subscription. Reads and updates apply in call order. */
export function createFakeAccount() {
  let currentPurchase = readStoredPurchase();

  return {
    getPurchase: () => currentPurchase,

    /** Replaces the purchase in memory only, so that a scenario does not outlive a reload. */
    seedPurchase(purchase: FakePurchase | null): void {
      currentPurchase = Promise.resolve(purchase);
    },

    async updatePurchase(
      update: (purchase: FakePurchase | null) => FakePurchase | null,
    ): Promise<void> {
      currentPurchase = currentPurchase.then(async (purchase) => {
        const updatedPurchase = update(purchase);
        await writeStoredPurchase(updatedPurchase);
        return updatedPurchase;
      });
      await currentPurchase;
    },
  };
}
