import { createSavedItemStore } from '@/shared/services/savedItemStore';

import { presetSchema, type Preset } from '../types';

export const presetStore = createSavedItemStore<Preset>({
  key: 'presets',
  displayName: 'presets',
  itemSchema: presetSchema,
});
