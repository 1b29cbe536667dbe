import { View } from 'react-native';

import { createStyleHook, radii, shadows, sizes, spacing } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { ChoiceGroupProps } from './ChipGroup';

/** Segments share one row and wrap to further rows when their labels do not fit. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <AppPressable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                weight="medium"
                align="center"
                maxScale={1.4}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {choice.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedThumb: {
    borderColor: isDark ? colors.onSurfaceVariant : colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
