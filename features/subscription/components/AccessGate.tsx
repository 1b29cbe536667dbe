import { useState, type PropsWithChildren } from 'react';

import { useAccess } from '../stores/entitlementStore';
import { canUsePaidFeatures, type Access } from '../utils/access';
import { Paywall } from './Paywall';

type AccessGateProps = PropsWithChildren<{ isAllowed?: (access: Access) => boolean }>;

/**
 * Shows the Paywall in place of a locked screen, which covers deep links and returns to the screen
 * after a purchase. A screen that has opened stays open, so that expiry discards no unsaved input.
 */
export function AccessGate({ isAllowed = canUsePaidFeatures, children }: AccessGateProps) {
  const isAllowedNow = isAllowed(useAccess());
  const [hasOpened, setHasOpened] = useState(isAllowedNow);
  if (isAllowedNow && !hasOpened) setHasOpened(true);
  return hasOpened ? children : <Paywall />;
}
