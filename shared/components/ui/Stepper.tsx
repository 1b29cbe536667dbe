import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { AccessibilityInfo, View } from 'react-native';

import { createStyleHook, radii } from '@/shared/theme';
import { clamp } from '@/shared/utils/clamp';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes the accessibility labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: StepperProps) {
  const styles = useStyles();

  function changeBy(delta: number) {
    const nextValue = clamp(value + delta, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        isPlain
        isRepeatable
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText weight="semibold" align="center" maxScale={1.4} style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        isPlain
        isRepeatable
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  value: { minWidth: 20 },
}));
