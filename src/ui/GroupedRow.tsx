import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorRole } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface GroupedRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  /** Colors the label and the icon, for a primary or a destructive action. */
  color?: ColorRole;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Without it the row is static, and `trailing` may hold a control of its own. */
  onPress?: () => void;
}

export function GroupedRow({
  label,
  detail,
  icon,
  color,
  trailing,
  hasChevron = false,
  isDisabled = false,
  onPress,
}: GroupedRowProps) {
  const content = (
    <View className="min-h-12 flex-row items-center gap-3 px-4">
      {icon && <AppIcon name={icon} color={color} />}
      <View className="flex-1 gap-0.5 py-3">
        <AppText color={color} numberOfLines={3}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText size="note" color="foregroundSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-forward" size={18} color="foregroundTertiary" />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={detail}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`active:bg-recessed ${isDisabled ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}
