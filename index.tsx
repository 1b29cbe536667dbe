import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from './AppRoot';
import { NativeDatePicker } from './features/preferences';
import { createStoreBilling, isOnline } from './features/subscription';
import { storeBillingModule } from './modules/store-billing';

const billing = createStoreBilling({
  nativeModule: storeBillingModule,
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  isOnline,
});

registerRootComponent(() => <AppRoot billing={billing} DatePicker={NativeDatePicker} />);
