import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AdaptiveRow, AppText } from '@/shared/components/ui';
import { createStyleHook } from '@/shared/theme';

const MARKER_SIZE = 32;

export function NumberedItem({ number, children }: PropsWithChildren<{ number: number }>) {
  const styles = useStyles();
  return (
    <AdaptiveRow accessible align="flex-start" gap="md">
      <View style={styles.marker}>
        <AppText variant="caption" weight="semibold" color="primary" maxScale={1.3}>
          {number}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </AdaptiveRow>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flexGrow: 1, flexShrink: 1 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
}));
