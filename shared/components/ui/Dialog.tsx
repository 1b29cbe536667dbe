import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/shared/theme';

import { Heading } from './AppText';
import { Card } from './Card';
import { Overlay } from './Overlay';

type DialogProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/** A dialog that is open while it is mounted. For a message with buttons, use `showDialog`. */
export function Dialog({ title, onClose, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card style={[styles.card, margins]}>
            <Heading variant="title">{title}</Heading>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: 20 },
});
