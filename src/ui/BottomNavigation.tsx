import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';
import { SpringPressable } from './SpringPressable';

export interface NavigationItem {
  routeName: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

interface BottomNavigationProps {
  items: readonly NavigationItem[];
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function BottomNavigation({ items, activeRouteName, onSelect }: BottomNavigationProps) {
  return (
    <FloatingBar role="tablist" className="gap-1 px-1.5">
      {items.map(({ routeName, label, icon, activeIcon }) => {
        const isActive = routeName === activeRouteName;
        return (
          <SpringPressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => onSelect(routeName)}
            className="py-[5px]"
            surfaceClassName={`h-10 flex-row items-center gap-2 rounded-full px-4 ${isActive ? 'bg-primaryTint' : ''}`}
          >
            <AppIcon
              name={isActive ? activeIcon : icon}
              color={isActive ? 'primary' : 'foregroundSecondary'}
            />
            {isActive && (
              <AppText size="label" weight="semibold" color="primary" maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            )}
          </SpringPressable>
        );
      })}
    </FloatingBar>
  );
}
