import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `inverse` is for a button on a primary-colored card. */
  variant?: 'filled' | 'outlined' | 'text' | 'inverse';
  /** `selection` is for screens on which the learner is answering. */
  tone?: 'primary' | 'selection' | 'error';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
}

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

function getButtonColors({ variant, tone = 'primary', isDisabled }: ButtonProps): ButtonColors {
  if (isDisabled) return { content: 'onSurfaceVariant', fill: 'surfaceVariant' };
  if (variant === 'text') return { content: tone };
  if (variant === 'outlined') return { content: tone, fill: 'surface', border: tone };
  if (variant === 'inverse') return { content: tone, fill: 'surface' };
  return { content: tone === 'selection' ? 'onSelection' : 'onPrimary', fill: tone };
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant, icon, isDisabled, isLoading, accessibilityLabel } = props;
  const { colors } = useTheme();
  const { content, fill, border } = getButtonColors(props);
  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} />}
      <AppText variant="subtitle" weight="semibold" color={content} align="center" maxScale={1.4}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
