import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { EmptyState, Screen, showDialog } from '@/shared/components/ui';
import type { StoredCollection } from '@/shared/services/storage';

import { startApp } from './startApp';

const FONTS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

function reportUnreadableCollections(collections: readonly StoredCollection[]): void {
  if (collections.length === 0) return;
  const names = collections.map(({ displayName }) => displayName).join(', ');
  showDialog({
    title: 'Some data couldn’t be opened',
    message: `Traywise couldn’t read your ${names}. A copy has been kept on this phone, and everything else is as you left it.`,
    dismissLabel: 'Continue',
  });
}

/** Keeps the splash screen up until the fonts and the stored records are loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [status, setStatus] = useState<'loading' | 'failed' | 'retrying' | 'ready'>('loading');
  const isReading = status === 'loading' || status === 'retrying';
  const isVisible = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReading) return;
    startApp().then(
      (unreadableCollections) => {
        reportUnreadableCollections(unreadableCollections);
        setStatus('ready');
      },
      () => setStatus('failed'),
    );
  }, [isReading]);

  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  if (!isVisible) return null;
  if (status === 'ready') return children;
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        tone="error"
        title="Couldn’t open your study data"
        message="Nothing was changed or deleted. Try again, or restart your phone."
        action={{ label: 'Try again', isLoading: isReading, onPress: () => setStatus('retrying') }}
      />
    </Screen>
  );
}
