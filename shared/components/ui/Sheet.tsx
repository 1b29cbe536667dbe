import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, spacing, useTheme } from '@/shared/theme';

import { Heading } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Overlay } from './Overlay';
import { contentColumnStyle, Footer, useListPadding } from './Screen';

const PREFERRED_HEIGHT = 660;

/** The library's own background and handle are screen reader stops that have no action. */
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

type SheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Pass false when the children scroll themselves, as a FlashList does. */
  isScrollable?: boolean;
}>;

/** A bottom sheet that is open while it is mounted. Its handle drags; its content scrolls. */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps) {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const listPadding = useListPadding();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  return (
    <Overlay onClose={onClose}>
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container}>
          <BottomSheet
            accessible={false}
            topInset={insets.top}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            snapPoints={[Math.min(PREFERRED_HEIGHT * fontScale, maxHeight)]}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enablePanDownToClose
            onClose={onClose}
          >
            <Column grow gap="md" style={contentColumnStyle}>
              <Row justify="space-between">
                <Heading variant="title" maxScale={1.2}>
                  {title}
                </Heading>
                <IconButton icon={X} label={`Close ${title}`} onPress={onClose} />
              </Row>
              {isScrollable ? (
                <ScrollView contentContainerStyle={[styles.scrollContent, !footer && listPadding]}>
                  {children}
                </ScrollView>
              ) : (
                children
              )}
            </Column>
            {footer && <Footer>{footer}</Footer>}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: colors.onSurfaceVariant,
  },
  scrollContent: { gap: spacing.md, paddingBottom: spacing.lg },
}));
