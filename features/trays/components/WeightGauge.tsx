import { StyleSheet } from 'react-native';

import { useSetting } from '@/features/preferences';
import { AppText, Caption, Card, Column, ProgressBar, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { spacing, typography, useTheme } from '@/shared/theme';
import { formatCount } from '@/shared/utils/formatCount';

import type { TrayDraft } from '../types';
import {
  countInstruments,
  formatWeight,
  getExcessGrams,
  getGrossGrams,
  WEIGHT_LIMIT_GRAMS,
} from '../utils/trayWeight';

export function WeightGauge({ draft }: { draft: TrayDraft }) {
  const units = useSetting('units');
  const { isLargeText } = useTheme();
  const grossGrams = getGrossGrams(draft);
  const excessGrams = getExcessGrams(grossGrams);
  const warning = excessGrams > 0 ? `${formatWeight(excessGrams, units)} over the limit` : null;
  useAnnouncement(warning);
  return (
    <Card accessible style={styles.card}>
      <Row wrap gap="xs" justify="space-between" style={styles.figures}>
        <Row wrap gap="xs" align="baseline">
          <AppText variant="headline" color={warning ? 'error' : 'onSurface'}>
            {formatWeight(grossGrams, units)}
          </AppText>
          <Caption>of {formatWeight(WEIGHT_LIMIT_GRAMS, units)}</Caption>
        </Row>
        <Column align={isLargeText ? 'flex-start' : 'flex-end'} style={styles.details}>
          <Caption>{formatCount(countInstruments(draft.items), 'instrument')}</Caption>
          {warning && (
            <Caption color="error" weight="semibold">
              {warning}
            </Caption>
          )}
        </Column>
      </Row>
      <ProgressBar
        fraction={grossGrams / WEIGHT_LIMIT_GRAMS}
        color={warning ? 'error' : 'success'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  // Reserves the warning's line, so that the steppers below do not shift when it appears.
  figures: { minHeight: 2 * typography.caption.lineHeight },
  details: { maxWidth: '100%' },
});
