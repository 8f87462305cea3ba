import { Pressable } from 'react-native';

import { AppIcon, AppText, type IconName } from '@/ui';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SwipeAction({ label, icon, isDestructive = false, onPress }: SwipeActionProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-w-20 items-center justify-center gap-1 px-2 active:opacity-80 ${isDestructive ? 'bg-error' : 'bg-primary'}`}
    >
      <AppIcon name={icon} size={20} color="onFill" />
      <AppText size="fine" weight="semibold" color="onFill" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Pressable>
  );
}
