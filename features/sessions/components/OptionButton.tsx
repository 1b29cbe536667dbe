import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';

import { AppPressable, AppText, Caption, Column, Icon } from '@/shared/components/ui';
import { createStyleHook, radii, spacing, useTheme } from '@/shared/theme';

export type OptionStatus = 'idle' | 'selected' | 'correct' | 'wrong';

const STATUS_TONES = { selected: 'selection', correct: 'success', wrong: 'error' } as const;
const STATUS_ICONS = { idle: null, selected: null, correct: Check, wrong: X };
const STATUS_LABELS = { idle: null, selected: null, correct: 'Correct answer', wrong: 'Incorrect' };

interface OptionButtonProps {
  letter: string;
  text: string;
  status: OptionStatus;
  isChosen: boolean;
  isDisabled: boolean;
  rationale?: string;
  onPress: () => void;
}

export function OptionButton(props: OptionButtonProps) {
  const { letter, text, status, rationale } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = status === 'idle' ? null : STATUS_TONES[status];
  const statusIcon = STATUS_ICONS[status];
  return (
    <AppPressable
      role="radio"
      aria-label={[`${letter}. ${text}`, STATUS_LABELS[status], rationale]
        .filter(Boolean)
        .join('. ')}
      aria-checked={props.isChosen}
      disabled={props.isDisabled}
      onPress={props.onPress}
      style={[
        styles.option,
        tone && { borderColor: colors[tone], backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.marker, tone && { backgroundColor: colors[tone] }]}
      >
        {statusIcon ? (
          <Icon icon={statusIcon} color="onSelection" size={18} />
        ) : (
          <AppText weight="semibold" maxScale={1.2} color={tone ? 'onSelection' : 'selection'}>
            {letter}
          </AppText>
        )}
      </Column>
      <Column gap="xs" style={styles.text}>
        <AppText>{text}</AppText>
        {rationale ? <Caption>{rationale}</Caption> : null}
      </Column>
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  option: {
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  marker: { width: 32, height: 32, borderRadius: 16, backgroundColor: colors.selectionContainer },
  text: { flex: isLargeText ? undefined : 1, paddingVertical: 5 },
}));
