import { Pressable } from 'react-native';

import type { Settings } from '@/model/settings';
import { useContainer, useSettings } from '@/state';
import { GroupedRow, type IconName } from '@/ui';

import { SwitchIndicator } from './SwitchIndicator';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface SwitchRowProps {
  settingName: BooleanSettingName;
  icon: IconName;
  label: string;
  detail: string;
  /** Replaces the direct write, for a change that needs a confirmation or a permission. */
  onChange?: (isOn: boolean) => void;
}

export function SwitchRow({ settingName, onChange, ...rowProps }: SwitchRowProps) {
  const { settings, services } = useContainer();
  const isOn = useSettings((state) => state[settingName]);

  function handlePress(): void {
    services.haptics.playFeedback('selection');
    if (onChange) onChange(!isOn);
    else settings.setState({ [settingName]: !isOn });
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.detail}
      onPress={handlePress}
      className="active:bg-recessed"
    >
      <GroupedRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Pressable>
  );
}
