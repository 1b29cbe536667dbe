import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Row, SegmentedControl } from '@/shared/components/ui';
import { createStyleHook, spacing, typography } from '@/shared/theme';

import { VOLUME_UNITS } from '../types';
import { DecimalField } from './FormFields';

const UNIT_CHOICES = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));

export function VolumeFields() {
  const styles = useStyles();
  const { field: unit } = useController({
    name: 'target.volumeUnit',
    rules: { deps: ['target.volume'] },
  });
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <View style={styles.volume}>
        <DecimalField name="target.volume" label="Volume to make" />
      </View>
      <View style={styles.unit}>
        <SegmentedControl
          label="Volume unit"
          choices={UNIT_CHOICES}
          value={unit.value}
          onChange={unit.onChange}
        />
      </View>
    </Row>
  );
}

const useStyles = createStyleHook(({ fontScale, isLargeText }) => {
  const labelHeight = typography.caption.lineHeight * fontScale + spacing.xs;
  return {
    row: isLargeText ? { flexDirection: 'column', alignItems: 'stretch' } : {},
    volume: isLargeText ? {} : { flex: 1 },
    unit: isLargeText ? {} : { marginTop: labelHeight },
  };
});
