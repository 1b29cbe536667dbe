import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';

import { createStyleHook } from '@/shared/theme';

import { AppText, Caption } from './AppText';
import { Badge } from './Badge';
import { PressableCard } from './Card';
import type { Choice, ChoiceGroupProps } from './ChipGroup';
import { Icon } from './Icon';
import { Column } from './Layout';

export interface RadioCardChoice<Value> extends Choice<Value> {
  description: string;
  badge?: string;
  isLocked?: boolean;
}

interface RadioCardGroupProps<Value> extends ChoiceGroupProps<Value> {
  choices: readonly RadioCardChoice<Value>[];
}

export function RadioCardGroup<Value>({
  label,
  choices,
  value,
  onChange,
}: RadioCardGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        const radioIcon = isSelected ? CircleCheck : Circle;
        return (
          <PressableCard
            key={choice.label}
            role="radio"
            aria-label={[
              choice.label,
              choice.description,
              choice.badge,
              choice.isLocked && 'locked',
            ]
              .filter(Boolean)
              .join(', ')}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <Icon
              icon={choice.isLocked ? Lock : radioIcon}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              size={22}
            />
            <Column gap="xs" style={styles.text}>
              <Column>
                <AppText variant="subtitle">{choice.label}</AppText>
                <Caption>{choice.description}</Caption>
              </Column>
              {choice.badge ? <Badge label={choice.badge} tone="warning" /> : null}
            </Column>
          </PressableCard>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  card: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1 },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
