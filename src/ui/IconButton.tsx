import type { ColorRole } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** A 48 dp disc in the container color, instead of a bare 44 dp target. */
  isRaised?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foregroundSecondary',
  isRaised = false,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      surfaceClassName={`items-center justify-center rounded-full ${isRaised ? 'h-12 w-12 bg-container' : 'h-11 w-11'}`}
    >
      <AppIcon name={icon} color={color} />
    </SpringPressable>
  );
}
