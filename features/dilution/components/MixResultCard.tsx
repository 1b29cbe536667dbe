import Timer from 'lucide-react-native/icons/timer';
import { View, type ViewStyle } from 'react-native';

import { AdaptiveRow, AppText, Card, Column, Icon, Row } from '@/shared/components/ui';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyleHook } from '@/shared/theme';

import type { DilutionInput } from '../types';
import { calculateDilution } from '../utils/calculateDilution';
import { describeDilutionInput, formatRoundedVolume } from '../utils/dilutionText';
import { MixPicture, WATER_OPACITY } from './MixPicture';

interface IngredientProps {
  label: string;
  amount: string;
  swatchStyle: ViewStyle;
}

function Ingredient({ label, amount, swatchStyle }: IngredientProps) {
  return (
    <Column accessible aria-label={`${label}: ${amount}`}>
      <Row>
        <View style={swatchStyle} />
        <AppText variant="caption" weight="medium" color="onPrimaryVariant">
          {label}
        </AppText>
      </Row>
      <AppText variant="headline" color="onPrimary">
        {amount}
      </AppText>
    </Column>
  );
}

interface MixResultCardProps {
  input: DilutionInput;
  contactTime: string;
}

export function MixResultCard({ input, contactTime }: MixResultCardProps) {
  const styles = useStyles();
  const { concentrateVolume, waterVolume, resultUnit } = calculateDilution(input);
  const concentrate = formatRoundedVolume(concentrateVolume, resultUnit);
  const water = formatRoundedVolume(waterVolume, resultUnit);
  useAnnouncement(`${concentrate} concentrate and ${water} water`);
  return (
    <Card isPrimary>
      <AdaptiveRow justify="space-between">
        <Column gap="md" style={styles.amounts}>
          <Ingredient label="Concentrate" amount={concentrate} swatchStyle={styles.concentrate} />
          <Ingredient label="Water" amount={water} swatchStyle={styles.water} />
        </Column>
        <MixPicture concentrateParts={input.concentrateParts} waterParts={input.waterParts} />
      </AdaptiveRow>
      <Column gap="xs">
        <Row>
          <Icon icon={Timer} color="onPrimaryVariant" size={18} />
          <AppText weight="medium" color="onPrimary">
            Contact time: {contactTime}
          </AppText>
        </Row>
        <AppText variant="caption" color="onPrimary">
          {describeDilutionInput(input)}
        </AppText>
      </Column>
    </Card>
  );
}

const SWATCH = { width: 10, height: 10, borderRadius: 3 };

const useStyles = createStyleHook(({ colors }) => ({
  amounts: { flexShrink: 1 },
  concentrate: { ...SWATCH, backgroundColor: colors.onPrimaryVariant },
  water: { ...SWATCH, backgroundColor: colors.onPrimary, opacity: WATER_OPACITY },
}));
