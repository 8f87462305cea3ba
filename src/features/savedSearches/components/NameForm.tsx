import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon, AppText, SheetPrompt, SheetTextField } from '@/ui';

import { getNameError } from '../savedSearchName';

interface NameFormProps {
  title: string;
  queryText: string;
  initialName: string;
  /** If it rejects, the form stays open with its text. */
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

/** The content of the sheets that save and rename a search. */
export function NameForm({ title, queryText, initialName, saveName, onClose }: NameFormProps) {
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function handleChangeText(nextText: string): void {
    const name = nextText.trim();
    setText(nextText);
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
          selectTextOnFocus
          submitBehavior="submit"
          onChangeText={handleChangeText}
          onSubmitEditing={() => void handleSubmit()}
        />
      </View>
    </SheetPrompt>
  );
}
