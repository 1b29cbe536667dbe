import { useEffect, useId, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { create } from 'zustand';

import { createStyleHook } from '@/shared/theme';

/** The length of a modal's fade-out, during which iOS cannot present another. */
const DISMISS_DURATION_MS = 320;

export const useOpenOverlayIds = create<string[]>(() => []);

function registerOverlay(overlayId: string): () => void {
  useOpenOverlayIds.setState((ids) => [...ids, overlayId], true);
  const unregisterOverlay = () =>
    useOpenOverlayIds.setState((ids) => ids.filter((id) => id !== overlayId), true);
  return () => void setTimeout(unregisterOverlay, DISMISS_DURATION_MS);
}

/**
 * A native modal over a scrim. The platform keeps the screen reader's focus inside it and routes
 * Android's back button to `onClose`. iOS presents one modal at a time, so overlays must not nest.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const overlayId = useId();
  useEffect(() => registerOverlay(overlayId), [overlayId]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={styles.scrim}
      >
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
