import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon, AppText, ModalSheet, SheetPrompt, SheetTextField } from '@/ui';

import { getNameError } from '../savedSearchName';

interface NameRequest {
  queryText: string;
  initialName: string;
  /** If it rejects, the form stays open with its text. */
  saveName: (name: string) => Promise<void>;
}

interface NameSheetProps {
  title: string;
  /** The sheet is open while this is set. */
  request: NameRequest | null;
  onClose: () => void;
}

/** The sheet that saves and renames a search. */
export function NameSheet({ title, request, onClose }: NameSheetProps) {
  const [isEdited, setIsEdited] = useState(false);
  if (request === null && isEdited) setIsEdited(false);

  return (
    // A stray tap on the backdrop must not discard a typed name, so only Cancel does.
    <ModalSheet isOpen={request !== null} isDismissible={!isEdited} onClose={onClose}>
      {request && (
        <NameForm {...request} title={title} onEdit={() => setIsEdited(true)} onClose={onClose} />
      )}
    </ModalSheet>
  );
}

type NameFormProps = NameRequest & Omit<NameSheetProps, 'request'> & { onEdit: () => void };

function NameForm({ title, queryText, initialName, saveName, onEdit, onClose }: NameFormProps) {
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function handleChangeText(nextText: string): void {
    const name = nextText.trim();
    setText(nextText);
    onEdit();
    // An empty field is an error only on submit: the user may be about to type.
    setErrorMessage(name === '' ? null : getNameError(name));
  }

  async function handleSubmit(): Promise<void> {
    const name = text.trim();
    const nameError = getNameError(name);
    setErrorMessage(nameError);
    if (nameError !== null || isSaving) return;

    setIsSaving(true);
    try {
      await saveName(name);
      onClose();
    } catch {
      setErrorMessage('Couldn’t save. Free up some space and try again.');
      setIsSaving(false);
    }
  }

  return (
    <SheetPrompt
      title={title}
      confirmAction={{ label: 'Save', isDisabled: isSaving, onPress: () => void handleSubmit() }}
      onCancel={onClose}
    >
      <View className="-mt-2 flex-row items-center gap-2">
        <AppIcon name="search" size={16} />
        <AppText
          isMonospace
          size="label"
          color="foregroundSecondary"
          numberOfLines={2}
          className="flex-1"
        >
          {queryText}
        </AppText>
      </View>
      <View className="-mb-2">
        <SheetTextField
          label="Name"
          value={text}
          errorMessage={errorMessage}
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onSubmitEditing={() => void handleSubmit()}
        />
      </View>
    </SheetPrompt>
  );
}
