import { router } from 'expo-router';
import { useState } from 'react';

import { navigateToSearch, useContainer, useRootActions } from '@/state';

export function useWelcomeActions() {
  const { settings } = useContainer();
  const { addDirectory, addSharedStorage } = useRootActions();
  const [isRevisit] = useState(() => settings.getState().welcomeSeen && router.canGoBack());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function finishWelcome(): void {
    settings.setState({ welcomeSeen: true });
    // On the first run Search takes this route's place, so that Back leaves the app.
    if (isRevisit) navigateToSearch();
    else router.replace('/');
  }

  async function chooseDirectory(): Promise<void> {
    setIsPickerOpen(true);
    await addDirectory();
    finishWelcome();
  }

  return {
    isRevisit,
    isPickerOpen,
    addSharedStorage,
    finishWelcome,
    chooseDirectory: () => void chooseDirectory(),
    skipWelcome: isRevisit ? () => router.back() : finishWelcome,
  };
}
