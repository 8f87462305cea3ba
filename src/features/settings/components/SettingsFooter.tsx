import { View } from 'react-native';

import { useContainer } from '@/state';
import { AppIcon, AppText } from '@/ui';

export function SettingsFooter() {
  const { appVersion } = useContainer().services;
  return (
    <View className="items-center gap-1 pb-2">
      <AppIcon name="shield-checkmark-outline" color="foregroundTertiary" />
      <AppText size="note" color="foregroundSecondary" className="mt-1 text-center">
        Filespot works offline and collects no data
      </AppText>
      <AppText size="fine" color="foregroundTertiary">
        {`Version ${appVersion}`}
      </AppText>
    </View>
  );
}
