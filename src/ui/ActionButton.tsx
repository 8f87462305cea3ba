import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const APPEARANCES = {
  filled: { className: 'bg-primary', color: 'onFill' },
  recessed: { className: 'bg-recessed', color: 'foreground' },
  text: { className: '', color: 'primary' },
  destructive: { className: 'bg-error', color: 'onFill' },
} as const;

const HEIGHT_CLASS_NAMES = { 40: 'min-h-10 px-4', 48: 'min-h-12 px-6', 56: 'min-h-14 px-6' };

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  appearance?: keyof typeof APPEARANCES;
  height?: keyof typeof HEIGHT_CLASS_NAMES;
  icon?: IconName;
  isDisabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  appearance = 'filled',
  height = 48,
  icon,
  isDisabled = false,
  className,
}: ActionButtonProps) {
  const { className: fillClassName, color } = APPEARANCES[appearance];
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={2}
      onPress={() => onPress()}
      className={className}
      surfaceClassName={`flex-row items-center justify-center gap-2 rounded-full py-2 ${HEIGHT_CLASS_NAMES[height]} ${fillClassName}`}
    >
      {icon && <AppIcon name={icon} size={20} color={color} />}
      <AppText weight="semibold" color={color} className="shrink text-center">
        {label}
      </AppText>
    </SpringPressable>
  );
}
