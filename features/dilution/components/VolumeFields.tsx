import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { Column, Row, SegmentedControl } from '@/shared/components/ui';
import { spacing, typography, useTheme } from '@/shared/theme';

import { VOLUME_UNITS } from '../types';
import { DecimalField } from './FormFields';

const UNIT_CHOICES = VOLUME_UNITS.map((unit) => ({ value: unit, label: unit }));

/** Below this screen width, divided by `fontScale`, the unit control leaves the field no room. */
const MIN_SINGLE_ROW_WIDTH = 350;

export function VolumeFields() {
  const { fontScale } = useTheme();
  const isStacked = useWindowDimensions().width / fontScale < MIN_SINGLE_ROW_WIDTH;
  const { field: unit } = useController({
    name: 'target.volumeUnit',
    rules: { deps: ['target.volume'] },
  });
  const Container = isStacked ? Column : Row;
  const fieldLabelHeight = typography.caption.lineHeight * fontScale + spacing.xs;
  return (
    <Container gap="md" align={isStacked ? 'stretch' : 'flex-start'}>
      <Column grow={!isStacked}>
        <DecimalField name="target.volume" label="Volume to make" />
      </Column>
      <View style={!isStacked && { marginTop: fieldLabelHeight }}>
        <SegmentedControl
          label="Volume unit"
          choices={UNIT_CHOICES}
          value={unit.value}
          onChange={unit.onChange}
        />
      </View>
    </Container>
  );
}
