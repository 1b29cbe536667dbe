import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { NativeDatePicker } from '@/features/preferences';

import { createFakeBilling } from './billing.fake';
import { BrowserDatePicker } from './BrowserDatePicker';
import { readBillingScenario } from './readBillingScenario';

const { billing } = createFakeBilling({
  scenario: readBillingScenario(),
  platform: Platform.OS === 'android' ? 'android' : 'ios',
});
const DatePicker = Platform.OS === 'web' ? BrowserDatePicker : NativeDatePicker;

registerRootComponent(() => <AppRoot billing={billing} DatePicker={DatePicker} />);
