import { useCallback } from 'react';
import { View } from 'react-native';

import { parseQueryText } from '@/query';
import { useContainer, useIndexTask } from '@/state';
import { SectionHeading } from '@/ui';

import { ResultRow } from './ResultRow';

const ROW_COUNT = 8;
/** A wrong clock can date a file in the future, where it would lead the list for years. */
const QUERY_TEXT = 'kind:files modified:1970..today';

export function RecentFiles() {
  const { index, services } = useContainer();
  const rows = useIndexTask(
    useCallback(
      function* listRecentRows() {
        const { tokens } = parseQueryText(QUERY_TEXT, services.clock.getTime());
        const sortOrder = { field: 'modified', direction: 'desc' } as const;
        return (yield* index.search({ tokens, sortOrder })).getRows(ROW_COUNT);
      },
      [index, services],
    ),
  );
  if (!rows || rows.length === 0) return null;

  return (
    <View>
      <SectionHeading title="Recently changed" />
      {rows.map((row, position) => (
        <ResultRow
          key={row}
          row={row}
          isFirst={position === 0}
          isLast={position === rows.length - 1}
        />
      ))}
    </View>
  );
}
