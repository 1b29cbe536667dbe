import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { navigateBack } from '@/shared/services/navigation';

import { Paywall } from '../components/Paywall';
import { useAccess } from '../stores/entitlementStore';

/** The Paywall as a route of its own. It closes once the learner has full access. */
export function PaywallScreen() {
  const { hasFullAccess } = useAccess();
  useFocusEffect(
    useCallback(() => {
      if (hasFullAccess) navigateBack();
    }, [hasFullAccess]),
  );
  return <Paywall />;
}
