import { useEffect, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { spacing } from '@/shared/theme';

import { AppText, Heading } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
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

interface DialogRequest {
  title: string;
  message: string;
  actions?: ButtonProps[];
  /** The label of the button that only closes the dialog. */
  dismissLabel?: string;
}

const useDialogRequests = create<DialogRequest[]>(() => []);

/** Requests are shown one at a time, in order. Every action closes its dialog. */
export function showDialog(request: DialogRequest): void {
  useDialogRequests.setState((requests) => [...requests, request], true);
}

export function DialogHost() {
  const request = useDialogRequests((requests) => requests[0]);
  useEffect(() => () => useDialogRequests.setState([], true), []);
  if (!request) return null;

  const closeDialog = () =>
    useDialogRequests.setState((requests) => requests.filter((other) => other !== request), true);

  return (
    <Dialog title={request.title} onClose={closeDialog}>
      <AppText color="onSurfaceVariant">{request.message}</AppText>
      <Column gap="sm" style={styles.actions}>
        {request.actions?.map((action) => (
          <Button
            key={action.label}
            {...action}
            onPress={() => {
              closeDialog();
              action.onPress();
            }}
          />
        ))}
        <Button
          variant="text"
          tone={request.actions?.[0]?.tone === 'selection' ? 'selection' : 'primary'}
          label={request.dismissLabel ?? 'Cancel'}
          onPress={closeDialog}
        />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  card: { width: '100%', maxWidth: 420, alignSelf: 'center', padding: 20 },
  actions: { marginTop: spacing.sm },
});
