import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { ModalSheet } from './ModalSheet';
import { SheetPrompt } from './SheetPrompt';

const EXPLANATION_POINTS: { icon: IconName; text: string }[] = [
  {
    icon: 'toggle-outline',
    text: 'On the next screen, turn on access for Filespot and come back.',
  },
  { icon: 'text-outline', text: 'The index holds only names, sizes and dates.' },
  {
    icon: 'cloud-offline-outline',
    text: 'Filespot has no internet access, so it uploads nothing.',
  },
];

interface AllFilesAccessPromptProps {
  /** Resolves to whether access was granted. */
  requestAccess: () => Promise<boolean>;
  onGranted: () => void;
  /** The alternative that is offered after a refusal. */
  onChooseDirectory: () => void;
  onClose: () => void;
}

/** Explains all-files access before the system asks for it, and offers the picker after a refusal. */
export function AllFilesAccessSheet({
  isOpen,
  ...promptProps
}: AllFilesAccessPromptProps & { isOpen: boolean }) {
  return (
    <ModalSheet isOpen={isOpen} onClose={promptProps.onClose}>
      <AllFilesAccessPrompt {...promptProps} />
    </ModalSheet>
  );
}

function AllFilesAccessPrompt({
  requestAccess,
  onGranted,
  onChooseDirectory,
  onClose,
}: AllFilesAccessPromptProps) {
  const [step, setStep] = useState<'explaining' | 'requesting' | 'refused'>('explaining');

  async function handleContinue(): Promise<void> {
    setStep('requesting');
    if (!(await requestAccess())) return setStep('refused');
    onClose();
    onGranted();
  }

  function handleChooseDirectory(): void {
    onClose();
    onChooseDirectory();
  }

  if (step === 'refused') {
    return (
      <SheetPrompt
        icon="folder-open-outline"
        title="Access wasn’t turned on"
        message="That’s fine. Filespot can still search any folder you choose, and you can allow the whole phone later in Settings."
        confirmAction={{ label: 'Choose a folder', onPress: handleChooseDirectory }}
        cancelLabel="Close"
        onCancel={onClose}
      />
    );
  }

  return (
    <SheetPrompt
      icon="phone-portrait-outline"
      title="Search the whole phone?"
      message="Android’s folder picker can’t share Download or the phone’s top folder. To search those too, Filespot needs access to all files."
      confirmAction={{
        label: 'Continue',
        isDisabled: step === 'requesting',
        onPress: () => void handleContinue(),
      }}
      onCancel={onClose}
    >
      <View className="gap-3 rounded-block bg-recessed p-4">
        {EXPLANATION_POINTS.map(({ icon, text }) => (
          <View key={icon} className="flex-row gap-3">
            <AppIcon name={icon} size={20} color="primary" />
            <AppText size="label" className="flex-1">
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </SheetPrompt>
  );
}
