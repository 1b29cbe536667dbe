import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useTheme, type Tone } from '@/shared/theme';

import { AppPressable } from './AppPressable';
import { AppText, Caption } from './AppText';
import { RowGroup } from './Card';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the position of the icon tile, as a thumbnail does. */
  leading?: ReactNode;
  /** Takes the position of the chevron. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isLocked?: boolean;
  onPress?: () => void;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
}

/** A row for a `RowGroup`. Large text gets the full width: no leading item, and the rest below. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, tone, leading, trailing, children, isLocked, onPress } = props;
  const { isLargeText } = useTheme();
  const showsIcon = isLocked || (onPress !== undefined && !isLargeText);
  const content = (
    <>
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <Column grow={!isLargeText}>
        <AppText variant="subtitle">{title}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {children && <View style={styles.detail}>{children}</View>}
      </Column>
      {trailing ??
        (showsIcon && <Icon icon={isLocked ? Lock : ChevronRight} color="onSurfaceVariant" />)}
    </>
  );
  const rowStyle = [styles.row, !isLargeText && styles.horizontal];
  if (!onPress) return <View style={rowStyle}>{content}</View>;

  const defaultLabel = [title, subtitle, isLocked && 'locked'].filter(Boolean).join(', ');
  return (
    <AppPressable
      aria-label={props.accessibilityLabel ?? defaultLabel}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
    </AppPressable>
  );
}

/** A `ListRow` in a card of its own. */
export function ListCard(props: ListRowProps) {
  return (
    <RowGroup>
      <ListRow {...props} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    gap: spacing.md,
    padding: spacing.lg,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  detail: { marginTop: spacing.sm },
});
