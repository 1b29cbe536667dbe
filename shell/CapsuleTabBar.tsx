import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import Wrench from 'lucide-react-native/icons/wrench';
import { Platform, View } from 'react-native';

import { AppPressable, AppText, Icon } from '@/shared/components/ui';
import { createStyleHook, radii, shadows, sizes, spacing } from '@/shared/theme';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'practice', label: 'Practice', icon: BookOpenCheck },
  { routeName: 'tools', label: 'Tools', icon: Wrench },
  { routeName: 'reference', label: 'Reference', icon: Library },
  { routeName: 'progress', label: 'Progress', icon: ChartColumn },
];

/** iOS has no accessibility trait for a tab, and would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const focusedRouteName = state.routes[state.index]?.name;
  return (
    <View style={[styles.container, { bottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.capsule}>
        {TABS.map(({ routeName, label, icon }) => {
          const isFocused = routeName === focusedRouteName;
          const color = isFocused ? 'onPrimary' : 'onSurfaceVariant';
          return (
            <AppPressable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isFocused}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              <Icon icon={icon} color={color} />
              <AppText variant="tabLabel" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: 480,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: isDark ? colors.surfaceVariant : colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.capsule,
  },
  focusedTab: { backgroundColor: colors.primary },
}));
