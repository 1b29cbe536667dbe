import type { LucideIcon } from 'lucide-react-native';

import { createStyleHook, radii, sizes, type ColorName } from '@/shared/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon } from './Icon';

interface IconButtonProps extends AppPressableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  isFilled?: boolean;
  /** Omits the border and background. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  isFilled,
  isPlain,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, !isPlain && styles.framed, pressableProps.disabled && styles.disabled]}
      {...pressableProps}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  framed: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  disabled: { opacity: 0.35 },
}));
