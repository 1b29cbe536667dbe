export { AccessGate } from './components/AccessGate';
export { BillingProvider } from './components/BillingProvider';
export { Paywall } from './components/Paywall';
export { SubscriptionSection } from './components/SubscriptionSection';
export { PaywallScreen } from './screens/PaywallScreen';
export { createStoreBilling } from './services/createStoreBilling';
export { isOnline } from './services/isOnline';
export {
  entitlementCollection,
  getAccess,
  markFreeMockExamUsed,
  useAccess,
} from './stores/entitlementStore';
export type { Billing } from './types';
export * from './utils/access';
