import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastProvider, { Toast } from 'toastify-react-native';

import { createStyleHook, radii, shadows, sizes, spacing } from '@/shared/theme';

import { Notice } from './Notice';

type ToastTone = 'success' | 'error';

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
}

function ToastMessage({ message = '', tone }: { message?: string; tone: ToastTone }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Notice isAnnounced maxScale={1.1} tone={tone} message={message} />
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1 }: { text1?: string }) => <ToastMessage tone="success" message={text1} />,
  error: ({ text1 }: { text1?: string }) => <ToastMessage tone="error" message={text1} />,
};

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <ToastProvider
        config={TOAST_RENDERERS}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + spacing.sm}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // A toast covers only the header's title, between its buttons, and so hides no control.
  host: {
    ...StyleSheet.absoluteFill,
    marginHorizontal: sizes.touchTarget + spacing.lg + spacing.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: shadows.floating,
  },
}));
