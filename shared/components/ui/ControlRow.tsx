import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText, Caption } from './AppText';
import { AdaptiveRow, Column } from './Layout';

interface LabelProps {
  title: string;
  description?: string;
}

function ControlLabel({ title, description }: LabelProps) {
  const styles = useStyles();
  return (
    <Column style={styles.label}>
      <AppText variant="subtitle">{title}</AppText>
      {description ? <Caption>{description}</Caption> : null}
    </Column>
  );
}

/** A label with a compact control, such as a `Stepper`, beside it. */
export function ControlRow({ children, ...labelProps }: PropsWithChildren<LabelProps>) {
  return (
    <AdaptiveRow gap="md">
      <ControlLabel {...labelProps} />
      {children}
    </AdaptiveRow>
  );
}

interface SwitchRowProps extends LabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <AppPressable
      isRepeatable
      role="switch"
      aria-label={labelProps.title}
      aria-checked={value}
      accessibilityHint={labelProps.description}
      onPress={() => onChange(!value)}
      style={styles.switchRow}
    >
      <ControlLabel {...labelProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </AppPressable>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  label: { flexGrow: 1, flexShrink: 1 },
  switchRow: {
    minHeight: sizes.touchTarget,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.md,
  },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.capsule,
    backgroundColor: colors.onSurfaceVariant,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
