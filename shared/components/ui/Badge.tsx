import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/shared/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  maxScale?: number;
}

export function Badge({ label, tone = 'primary', icon, maxScale }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon icon={icon} color={tone} size={16} />}
      <AppText variant="caption" weight="medium" color={tone} maxScale={maxScale}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
});
