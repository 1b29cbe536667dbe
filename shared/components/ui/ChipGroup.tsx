import { createStyleHook, sizes, spacing } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Row } from './Layout';

export interface Choice<Value> {
  value: Value;
  label: string;
}

/** The props of every single-choice control. */
export interface ChoiceGroupProps<Value> {
  /** The group's accessibility label. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Pass `wrap={false}` inside a horizontal ScrollView. */
export function ChipGroup<Value>({
  label,
  choices,
  value,
  onChange,
  wrap = true,
}: ChoiceGroupProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  return (
    <Row wrap={wrap} role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <AppPressable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'onSurface'}
            >
              {choice.label}
            </AppText>
          </AppPressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
