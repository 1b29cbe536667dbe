import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { nameSchema } from '@/shared/utils/savedItems';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

/** Android ignores a keyboard request made before the dialog's window has focus. */
const FOCUS_DELAY_MS = 250;

interface NameDialogProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name. */
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ title, initialName, onSave, onClose }: NameDialogProps) {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const result = nameSchema.safeParse(name);

  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function submitName() {
    setHasSubmitted(true);
    if (!result.success) return;
    onClose();
    onSave(result.data);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        ref={inputRef}
        selectTextOnFocus
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={hasSubmitted ? result.error?.issues[0]?.message : undefined}
      />
      <Button label="Save" onPress={submitName} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
