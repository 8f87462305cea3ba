import type { StorageSummary } from '@/engine/insights';
import { formatCount } from '@/lib/format';
import { getBaseName, getParentPath } from '@/lib/path';
import { useTileProps } from '@/state';
import { FileTile, GroupedSection, KIND_APPEARANCES } from '@/ui';

import { SizeRow } from './SizeRow';

const DIVIDER_INSET = 64;

export function LargestDirectories({ directories }: Pick<StorageSummary, 'directories'>) {
  const largestSize = directories[0]?.size;
  if (!largestSize) return null;

  return (
    <GroupedSection title="Largest folders" dividerInset={DIVIDER_INSET}>
      {directories.map(({ path, size, fileCount, query }) => (
        <SizeRow
          key={path}
          tile={<FileTile kind="directory" />}
          name={getBaseName(path)}
          parentPath={getParentPath(path)}
          detail={formatCount(fileCount, 'file')}
          size={size}
          largestSize={largestSize}
          query={query}
        />
      ))}
    </GroupedSection>
  );
}

export function LargestFiles({ files }: Pick<StorageSummary, 'files'>) {
  const largestSize = files[0]?.entry.size;
  if (!largestSize) return null;

  return (
    <GroupedSection title="Largest files" dividerInset={DIVIDER_INSET}>
      {files.map((file) => (
        <FileRow key={file.entry.path} {...file} largestSize={largestSize} />
      ))}
    </GroupedSection>
  );
}

type FileRowProps = StorageSummary['files'][number] & { largestSize: number };

function FileRow({ entry, query, largestSize }: FileRowProps) {
  const tileProps = useTileProps(entry);
  return (
    <SizeRow
      tile={<FileTile {...tileProps} />}
      name={entry.name}
      parentPath={entry.parentPath}
      size={entry.size ?? 0}
      largestSize={largestSize}
      barColor={KIND_APPEARANCES[entry.kind].color}
      query={query}
    />
  );
}
