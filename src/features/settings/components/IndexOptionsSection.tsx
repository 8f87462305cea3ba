import { GroupedSection } from '@/ui';

import { SwitchRow } from './SwitchRow';

export function IndexOptionsSection() {
  return (
    <GroupedSection title="What to index">
      <SwitchRow
        settingName="includeHidden"
        icon="eye-off-outline"
        label="Include hidden files"
        detail="Names that start with a dot"
      />
      <SwitchRow
        settingName="includePackages"
        icon="cube-outline"
        label="Include package contents"
        detail="Files inside .app and the like"
      />
      <SwitchRow
        settingName="includeDirectories"
        icon="folder-open-outline"
        label="Include folders"
        detail="Show folders in the results"
      />
    </GroupedSection>
  );
}
