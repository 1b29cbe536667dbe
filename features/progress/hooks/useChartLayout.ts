import { useWindowDimensions } from 'react-native';

import { fontFamilies, sizes, spacing, useTheme } from '@/shared/theme';

/** The screen's margins and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.lg + 1);
const AXIS_LABEL_SIZE = 12;

/** The width and theme of a chart that fills a `Card`, on a percent axis. */
export function useChartLayout() {
  const { colors } = useTheme();
  return {
    width: Math.min(useWindowDimensions().width, sizes.maxContentWidth) - HORIZONTAL_INSET,
    yDomain: [0, 100] as [number, number],
    formatYLabel: String,
    theme: {
      background: colors.surface,
      plotBackground: colors.surface,
      grid: colors.outline,
      axis: colors.outline,
      text: colors.onSurface,
      mutedText: colors.onSurfaceVariant,
      series: [colors.primary],
      typography: { fontFamily: fontFamilies.regular, axisLabelSize: AXIS_LABEL_SIZE },
    },
  };
}
