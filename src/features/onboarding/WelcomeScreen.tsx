import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContainer } from '@/state';
import { PaletteScope } from '@/theme';
import {
  ActionButton,
  AllFilesAccessSheet,
  AppText,
  IconButton,
  ScreenFrame,
  SheetHost,
} from '@/ui';

import { SearchIllustration } from './components/SearchIllustration';
import { useWelcomeActions } from './useWelcomeActions';

const MARK_IMAGE = require('../../../assets/mark.png');
const MARK_SIZE = 32;

export function WelcomeScreen() {
  return (
    <PaletteScope paletteName="welcome">
      <StatusBar style="light" />
      {/* A sheet renders inside its host, so this one keeps it in the welcome palette. */}
      <SheetHost>
        <ScreenFrame>
          <WelcomeContent />
        </ScreenFrame>
      </SheetHost>
    </PaletteScope>
  );
}

function WelcomeContent() {
  const { hasAllFilesAccess } = useContainer().services.capabilities;
  const { bottom } = useSafeAreaInsets();
  const actions = useWelcomeActions();
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
      <View className="w-full max-w-lg grow self-center px-5 pb-2">
        <View className="min-h-16 flex-row items-center gap-2.5">
          <Image aria-hidden source={MARK_IMAGE} style={{ width: MARK_SIZE, height: MARK_SIZE }} />
          <AppText size="subtitle" weight="bold" className="flex-1">
            Filespot
          </AppText>
          {actions.isRevisit && (
            <IconButton icon="close" label="Close welcome" onPress={actions.skipWelcome} />
          )}
        </View>

        <SearchIllustration />

        <AppText role="heading" size="hero" maxFontSizeMultiplier={1.5}>
          {'Find any file\nas you type'}
        </AppText>
        <AppText color="foregroundSecondary" className="mt-3">
          Filespot works offline and collects no data, so your files stay your own.
        </AppText>

        <View className="mt-6 gap-2">
          <ActionButton
            label="Choose folder"
            icon="folder-open-outline"
            height={56}
            isDisabled={actions.isPickerOpen}
            onPress={actions.chooseDirectory}
          />
          {hasAllFilesAccess && (
            <ActionButton
              label="Search the whole phone"
              appearance="recessed"
              onPress={() => setIsAccessSheetOpen(true)}
            />
          )}
          <ActionButton label="Not now" appearance="text" onPress={actions.skipWelcome} />
        </View>
      </View>

      <AllFilesAccessSheet
        isOpen={isAccessSheetOpen}
        requestAccess={actions.addSharedStorage}
        onGranted={actions.finishWelcome}
        onChooseDirectory={actions.chooseDirectory}
        onClose={() => setIsAccessSheetOpen(false)}
      />
    </ScrollView>
  );
}
