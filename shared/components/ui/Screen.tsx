import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ComponentPropsWithRef, PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/shared/services/navigation';
import { createStyleHook, sizes, spacing } from '@/shared/theme';

import { Caption, Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** Centers content in a readable column on a tablet. */
export const contentColumnStyle: ViewStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

/** The `contentContainerStyle` of a list that fills a `Screen` with no footer. */
export function useListPadding(): ViewStyle {
  return { paddingBottom: useSafeAreaInsets().bottom + spacing.xl };
}

type ScreenProps = PropsWithChildren<{
  /** Omit for a screen with no header. */
  title?: string;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Pinned under the header. */
  subheader?: ReactNode;
  /** Pinned at the bottom: the screen's primary action. */
  footer?: ReactNode;
  /** Pass false when the children scroll themselves, as a FlashList does. */
  isScrollable?: boolean;
  /** A change of this value returns the content to its top. */
  scrollKey?: string | number;
  scrollViewProps?: Pick<ComponentPropsWithRef<typeof ScrollView>, 'ref' | 'onLayout'>;
}>;

/** The frame of every stack screen: safe areas, header, scrolling content, keyboard and footer. */
export function Screen({
  title,
  backIcon = 'back',
  onBack = navigateBack,
  headerRight,
  subheader,
  footer,
  isScrollable = true,
  scrollKey,
  scrollViewProps,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const listPadding = useListPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && (
        <Column gap="md" style={styles.header}>
          <Row>
            <IconButton
              icon={backIcon === 'close' ? X : ChevronLeft}
              label={backIcon === 'close' ? 'Close' : 'Back'}
              onPress={onBack}
            />
            <Heading maxScale={1.2} numberOfLines={2} style={styles.title}>
              {title}
            </Heading>
            {/* As a direct child of the row, a flexible control would take its whole width. */}
            {headerRight && <View>{headerRight}</View>}
          </Row>
          {subheader}
        </Column>
      )}
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          {...scrollViewProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, !footer && listPadding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

export function Footer({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      <Column gap="xs" style={contentColumnStyle}>
        {children}
      </Column>
    </View>
  );
}

type SectionProps = PropsWithChildren<{ title: string; description?: string; action?: ReactNode }>;

export function Section({ title, description, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.section}>
      <Column>
        <Row wrap justify="space-between">
          <Heading>{title}</Heading>
          {action}
        </Row>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...contentColumnStyle, paddingTop: spacing.sm, paddingBottom: spacing.md },
  title: { flex: 1, marginLeft: spacing.xs },
  scrollContent: { ...contentColumnStyle, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
  fixedContent: { ...contentColumnStyle, flex: 1, gap: spacing.md },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outline },
  section: { marginTop: spacing.sm },
}));
