import { z } from 'zod/v3';

import { createSavedItemStore } from '@/shared/services/savedItemStore';

export const presetStore = createSavedItemStore({
  key: 'presets',
  displayName: 'presets',
  itemSchema: z.object({ id: z.string(), name: z.string() }),
});
