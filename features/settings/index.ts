export { AboutExamsScreen } from './screens/AboutExamsScreen';
export { PrivacyScreen } from './screens/PrivacyScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { TermsOfUseScreen } from './screens/TermsOfUseScreen';
