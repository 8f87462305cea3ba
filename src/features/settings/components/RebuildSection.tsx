import { formatCount } from '@/lib/format';
import { useIndexStatus } from '@/state';
import { GroupedRow, GroupedSection } from '@/ui';

import { useSettingsActions } from '../useSettingsActions';

export function RebuildSection() {
  const { rebuildIndex } = useSettingsActions();
  const hasVolumes = useIndexStatus(({ volumes }) => volumes.length > 0);
  const detail = useIndexStatus(({ isIndexing, fileCount }) =>
    isIndexing ? `Indexing… ${formatCount(fileCount, 'file')}` : 'Read every folder again',
  );

  return (
    <GroupedSection>
      <GroupedRow
        icon="refresh-outline"
        color="primary"
        label="Rebuild index"
        detail={detail}
        isDisabled={!hasVolumes}
        onPress={rebuildIndex}
      />
    </GroupedSection>
  );
}
