import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';
import { useOpenOverlayIds } from './Overlay';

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

/** Withdraws the dialogs that offer an action, for when that action no longer applies. */
export function dismissActionDialogs(): void {
  useDialogRequests.setState((requests) => requests.filter(({ actions }) => !actions), true);
}

function RequestedDialog({ request }: { request: DialogRequest }) {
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

/** iOS freezes on a second modal, so a request waits until every other overlay has closed. */
function WaitingDialog({ request }: { request: DialogRequest }) {
  const isOverlayOpen = useOpenOverlayIds((ids) => ids.length > 0);
  const [hasOpened, setHasOpened] = useState(false);
  if (!isOverlayOpen && !hasOpened) setHasOpened(true);
  return hasOpened && <RequestedDialog request={request} />;
}

function resetDialogs(): void {
  useDialogRequests.setState([], true);
  useOpenOverlayIds.setState([], true);
}

export function DialogHost() {
  const request = useDialogRequests((requests) => requests[0]);
  useEffect(() => resetDialogs, []);
  return request && <WaitingDialog request={request} />;
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.sm } });
