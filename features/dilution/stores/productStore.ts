import { z } from 'zod/v3';

import { createSavedItemStore } from '@/shared/services/savedItemStore';

export const productStore = createSavedItemStore({
  key: 'dilutionProducts',
  displayName: 'products',
  itemSchema: z.object({ id: z.string(), name: z.string() }),
});
