import type { PropsWithChildren } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { sizes, spacing, useTheme } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText, Caption } from './AppText';
import { AdaptiveRow, Column } from './Layout';

interface LabelProps {
  title: string;
  description?: string;
}

function ControlLabel({ title, description }: LabelProps) {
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
  const { colors } = useTheme();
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
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor={colors.surface}
          trackColor={{ false: colors.onSurfaceVariant, true: colors.primary }}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  switchRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  switch: { pointerEvents: 'none' },
});
