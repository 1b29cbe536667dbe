import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, sizes, spacing } from '@/shared/theme';

import { AppText, Caption } from './AppText';
import { Column, Row } from './Layout';
import { contentColumnStyle } from './Screen';

/** The bottom padding that keeps scrolling content clear of the floating tab bar. */
export function useTabBarPadding(): ViewStyle {
  return { paddingBottom: useSafeAreaInsets().bottom + sizes.tabBarHeight + spacing.xxl };
}

type TabScreenProps = PropsWithChildren<{
  title: string;
  /** Shown above the title. */
  overline?: string;
  subtitle?: string;
  headerRight?: ReactNode;
  /** Pass false when the children scroll themselves; they then apply `useTabBarPadding`. */
  isScrollable?: boolean;
}>;

export function TabScreen({
  title,
  overline,
  subtitle,
  headerRight,
  isScrollable = true,
  children,
}: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarPadding = useTabBarPadding();
  const header = (
    <Row wrap justify="space-between">
      <Column style={styles.titles}>
        {overline ? <Caption>{overline}</Caption> : null}
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {headerRight}
    </Row>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={[styles.content, tabBarPadding]}>
          {header}
          {children}
        </ScrollView>
      ) : (
        <Column grow style={styles.content}>
          {header}
          {children}
        </Column>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...contentColumnStyle, flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
  titles: { maxWidth: '100%' },
}));
