import { Pressable, View } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const APPEARANCES = {
  idle: { className: 'border-divider bg-container', color: 'foregroundSecondary' },
  active: { className: 'border-primary bg-primaryTint', color: 'primary' },
  invalid: { className: 'border-error bg-errorTint', color: 'error' },
} as const;

interface OptionChipProps {
  label: string;
  onPress: () => void;
  appearance?: keyof typeof APPEARANCES;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Read by screen readers instead of `label`. */
  accessibilityLabel?: string;
}

/** A 36 dp pill inside a 44 dp touch target. */
export function OptionChip({
  label,
  onPress,
  appearance = 'idle',
  leadingIcon,
  trailingIcon,
  accessibilityLabel = label,
}: OptionChipProps) {
  const { className, color } = APPEARANCES[appearance];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={appearance === 'active'}
      onPress={() => onPress()}
      className="py-1 active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 max-w-72 flex-row items-center justify-center gap-1 rounded-full border px-3 ${className}`}
      >
        {leadingIcon && <AppIcon name={leadingIcon} size={15} color={color} />}
        <AppText size="note" weight="medium" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <AppIcon name={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}
