import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, Column, Row } from '@/shared/components/ui';
import { createStyleHook } from '@/shared/theme';

const MARKER_SIZE = 32;

export function NumberedItem({ number, children }: PropsWithChildren<{ number: number }>) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" align="flex-start">
      <View style={styles.marker}>
        <AppText variant="caption" weight="semibold" color="primary" maxScale={1.3}>
          {number}
        </AppText>
      </View>
      <Column grow>{children}</Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.primaryContainer,
  },
}));
