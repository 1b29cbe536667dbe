import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Column, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { flushWrites, useWriteStatus } from '@/shared/services/storage';
import { spacing, useTheme } from '@/shared/theme';

const MESSAGE = 'Couldn’t save. Keep Traywise open and free up some storage.';

export function WriteFailureBanner() {
  const hasFailed = useWriteStatus((status) => status.hasFailed);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(hasFailed ? MESSAGE : null);
  if (!hasFailed) return null;
  return (
    <Row
      style={{
        paddingTop: insets.top + spacing.xs,
        paddingBottom: spacing.xs,
        paddingHorizontal: spacing.lg,
        backgroundColor: colors.errorContainer,
      }}
    >
      <Column grow>
        <AppText variant="caption" weight="medium" color="error" maxScale={1.3}>
          {MESSAGE}
        </AppText>
      </Column>
      <Button variant="text" tone="error" label="Retry" onPress={() => void flushWrites()} />
    </Row>
  );
}
