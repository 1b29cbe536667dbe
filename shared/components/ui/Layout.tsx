import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, useTheme, type SpacingName } from '@/shared/theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...viewProps }: LayoutProps) {
  const layoutStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row({ wrap, style, ...layoutProps }: LayoutProps & { wrap?: boolean }) {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap="sm" align="center" style={[rowStyle, style]} {...layoutProps} />;
}

/** A row that becomes a column when the text is too large for two columns. */
export function AdaptiveRow(layoutProps: LayoutProps) {
  const { isLargeText } = useTheme();
  if (isLargeText) return <Column gap="sm" {...layoutProps} align="stretch" />;
  return <Row {...layoutProps} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.outline }} />;
}

/** The gap between the items of a FlashList. */
export function ListSeparator() {
  return <View style={{ height: spacing.md }} />;
}
