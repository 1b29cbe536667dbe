import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useSetting } from '@/features/preferences';
import { AppText, Caption, Card, Icon, ProgressBar, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { spacing } from '@/shared/theme';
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
  const grossGrams = getGrossGrams(draft);
  const excessGrams = getExcessGrams(grossGrams);
  const warning = excessGrams > 0 ? `${formatWeight(excessGrams, units)} over the limit` : null;
  useAnnouncement(warning);
  return (
    <Card accessible style={styles.card}>
      <Row wrap gap="xs" align="baseline" justify="space-between">
        <Row wrap gap="xs" align="baseline">
          <AppText variant="headline" color={warning ? 'error' : 'onSurface'}>
            {formatWeight(grossGrams, units)}
          </AppText>
          <Caption>of {formatWeight(WEIGHT_LIMIT_GRAMS, units)}</Caption>
        </Row>
        <Caption>{formatCount(countInstruments(draft.items), 'instrument')}</Caption>
      </Row>
      <ProgressBar
        fraction={grossGrams / WEIGHT_LIMIT_GRAMS}
        color={warning ? 'error' : 'success'}
      />
      {warning && (
        <Row>
          <Icon icon={TriangleAlert} color="error" size={16} />
          <Caption color="error" weight="medium">
            {warning}
          </Caption>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingTop: spacing.md } });
