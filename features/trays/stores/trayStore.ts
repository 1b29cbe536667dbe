import { z } from 'zod/v3';

import { createSavedItemStore } from '@/shared/services/savedItemStore';

export const trayStore = createSavedItemStore({
  key: 'myTrays',
  displayName: 'trays',
  itemSchema: z.object({ id: z.string(), name: z.string() }),
});
