import { createSavedItemStore } from '@/shared/services/savedItemStore';

import { myTraySchema } from '../types';

export const trayStore = createSavedItemStore({
  key: 'myTrays',
  displayName: 'trays',
  itemSchema: myTraySchema,
});
