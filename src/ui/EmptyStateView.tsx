import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TintedRole } from '@/theme';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { TintedIcon } from './TintedIcon';

interface EmptyStateViewProps {
  icon: IconName;
  color?: TintedRole;
  title: string;
  message: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyStateView({ icon, color, title, message, children }: EmptyStateViewProps) {
  return (
    <View className="items-center px-6 py-8">
      <TintedIcon icon={icon} color={color} />
      <AppText role="heading" size="subtitle" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText size="compact" color="foregroundSecondary" className="mt-2 max-w-sm text-center">
        {message}
      </AppText>
      {children ? <View className="mt-6">{children}</View> : null}
    </View>
  );
}
