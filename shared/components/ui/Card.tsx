import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, radii, shadows, spacing } from '@/shared/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Divider } from './Layout';

/** `isPrimary` fills the card with the brand color; its text then uses `onPrimary`. */
export function Card({ isPrimary, style, ...viewProps }: ViewProps & { isPrimary?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, isPrimary && styles.primary, style]} {...viewProps} />
  );
}

export function PressableCard({ style, ...pressableProps }: AppPressableProps) {
  const styles = useStyles();
  return <AppPressable style={[styles.card, styles.padded, style]} {...pressableProps} />;
}

/** A card of rows, such as `ListRow`, with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  primary: { padding: 20, borderColor: colors.primary, backgroundColor: colors.primary },
}));
