import { useState } from 'react';

import { CancellationSource } from '@/lib/cancellation';
import type { FileEntry } from '@/model/fileEntry';
import { splitName } from '@/operations';
import { SheetPrompt, SheetTextField } from '@/ui';

import { submitRename } from '../flows/renameFlow';
import type { RunFlow } from '../useFlowRunner';

interface RenamePromptProps {
  entry: FileEntry;
  runFlow: RunFlow;
  onEdit: () => void;
  onClose: () => void;
}

export function RenamePrompt({ entry, runFlow, onEdit, onClose }: RenamePromptProps) {
  const [name, setName] = useState(entry.name);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [cancellation] = useState(() => new CancellationSource());

  function changeName(text: string): void {
    setName(text);
    setErrorMessage(null);
    onEdit();
  }

  function submitName(): void {
    runFlow(async (context) => {
      setIsSubmitting(true);
      try {
        const message = await submitRename(context, entry, name, cancellation);
        setErrorMessage(message);
        if (message === null && !cancellation.isCancelled) onClose();
      } finally {
        setIsSubmitting(false);
      }
    }, 'Couldn’t rename it. Try again.');
  }

  return (
    <SheetPrompt
      title={entry.isDirectory ? 'Rename folder' : 'Rename file'}
      confirmAction={{ label: 'Rename', onPress: submitName, isDisabled: isSubmitting }}
      onCancel={() => {
        cancellation.cancel();
        onClose();
      }}
    >
      <SheetTextField
        label="Name"
        value={name}
        // The stem starts selected, so that typing keeps the extension.
        initialSelectionEnd={splitName(entry.name, entry.isDirectory).stem.length}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={changeName}
        onSubmitEditing={submitName}
      />
    </SheetPrompt>
  );
}
