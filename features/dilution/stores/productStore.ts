import type { DilutionProduct } from '@/content/dilution';
import { createSavedItemStore } from '@/shared/services/savedItemStore';

import { productSchema } from '../utils/productSchema';

export const productStore = createSavedItemStore<DilutionProduct>({
  key: 'dilutionProducts',
  displayName: 'products',
  itemSchema: productSchema,
});
