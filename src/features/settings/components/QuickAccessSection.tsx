import { useContainer } from '@/state';
import { GroupedSection } from '@/ui';

import { useSettingsActions } from '../useSettingsActions';
import { SwitchRow } from './SwitchRow';

export function QuickAccessSection() {
  const { hasStartOnBoot, hasOngoingNotification } = useContainer().services.capabilities;
  const { setOngoingNotification } = useSettingsActions();
  if (!hasStartOnBoot && !hasOngoingNotification) return null;

  return (
    <GroupedSection title="Quick access">
      {hasStartOnBoot && (
        <SwitchRow
          settingName="startOnBoot"
          icon="power-outline"
          label="Start with device"
          detail="Update the index after a restart"
        />
      )}
      {hasOngoingNotification && (
        <SwitchRow
          settingName="showOngoingNotification"
          icon="notifications-outline"
          label="Show persistent bar entry"
          detail="A notification that opens Search"
          onChange={setOngoingNotification}
        />
      )}
    </GroupedSection>
  );
}
