import { AppIcon, AppText, SpringPressable, type IconName } from '@/ui';

interface CompactButtonProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of a row of equally wide buttons, with its icon above a label of up to three lines. */
export function CompactButton({ label, icon, isDisabled = false, onPress }: CompactButtonProps) {
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="flex-1 rounded-block bg-recessed"
      surfaceClassName="items-center gap-1 px-3 py-2.5"
    >
      <AppIcon name={icon} size={20} color="primary" />
      <AppText size="fine" weight="medium" maxFontSizeMultiplier={1.6} className="text-center">
        {label}
      </AppText>
    </SpringPressable>
  );
}
