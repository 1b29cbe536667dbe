import { View } from 'react-native';

import { createStyleHook, radii, useTheme, type ColorName } from '@/shared/theme';
import { clamp } from '@/shared/utils/clamp';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Draws a tick at this fraction. */
  targetFraction?: number;
}

/** Hidden from screen readers: the caller states the value in text. */
export function ProgressBar({ fraction, color = 'selection', targetFraction }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = `${clamp(fraction, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
      {targetFraction !== undefined && (
        <View style={[styles.target, { left: `${targetFraction * 100}%` }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, borderRadius: radii.capsule, backgroundColor: colors.outline },
  fill: { height: '100%', borderRadius: radii.capsule },
  target: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    borderRadius: 1,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
