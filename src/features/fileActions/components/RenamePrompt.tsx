import { useState } from 'react';
import type { TextInputProps } from 'react-native';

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
  // The stem starts selected, so that typing keeps the extension. The field then takes over.
  const [selection, setSelection] = useState<TextInputProps['selection']>({
    start: 0,
    end: splitName(entry.name, entry.isDirectory).stem.length,
  });

  function changeName(text: string): void {
    setName(text);
    setSelection(undefined);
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
        selection={selection}
        errorMessage={errorMessage}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={changeName}
        onSelectionChange={() => setSelection(undefined)}
        onSubmitEditing={submitName}
      />
    </SheetPrompt>
  );
}
