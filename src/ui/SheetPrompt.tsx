import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TintedRole } from '@/theme';

import { ActionButton } from './ActionButton';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { TintedIcon } from './TintedIcon';
import { useAnnouncement } from './useAnnouncement';

interface PromptAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface SheetPromptProps {
  title: string;
  message?: string;
  icon?: IconName;
  iconColor?: TintedRole;
  /** Fields or details, between the message and the buttons. */
  children?: ReactNode;
  confirmAction?: PromptAction;
  cancelLabel?: string;
  onCancel: () => void;
}

/** The content of a `ModalSheet` that asks or reports one thing. */
export function SheetPrompt({
  title,
  message,
  icon,
  iconColor,
  children,
  confirmAction,
  cancelLabel = 'Cancel',
  onCancel,
}: SheetPromptProps) {
  useAnnouncement(title);
  return (
    <View className="gap-4 px-5 pt-2">
      {icon && (
        <TintedIcon
          icon={icon}
          diameter={52}
          color={iconColor ?? (confirmAction?.isDestructive ? 'error' : 'primary')}
        />
      )}
      <View className="gap-2">
        <AppText role="heading" size="title">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText size="compact" color="foregroundSecondary">
            {message}
          </AppText>
        )}
      </View>
      {children}
      <View className="flex-row flex-wrap-reverse gap-3 pt-2">
        <ActionButton
          label={cancelLabel}
          appearance="recessed"
          onPress={onCancel}
          className="grow"
        />
        {confirmAction && (
          <ActionButton
            label={confirmAction.label}
            appearance={confirmAction.isDestructive ? 'destructive' : 'filled'}
            isDisabled={confirmAction.isDisabled}
            onPress={confirmAction.onPress}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
