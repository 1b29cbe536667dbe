import { useState } from 'react';

import { nameSchema } from '@/shared/utils/savedItems';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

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
  const result = nameSchema.safeParse(name);

  function submitName() {
    setHasSubmitted(true);
    if (!result.success) return;
    onClose();
    onSave(result.data);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        autoFocus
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
