import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook } from '@/shared/theme';

/**
 * A native modal over a scrim. The platform keeps the screen reader's focus inside it and routes
 * Android's back button to `onClose`. iOS presents one modal at a time, so overlays must not nest.
 */
export function Overlay({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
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
