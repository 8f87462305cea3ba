import { getFileKind } from '@/model/fileKind';
import type { ParsedQuery, TokenFilter } from '@/query/types';
import type { TintedRole } from '@/theme';
import { KIND_APPEARANCES, type IconName } from '@/ui';

interface QueryAppearance {
  icon: IconName;
  color: TintedRole;
}

const TEXT_APPEARANCE: QueryAppearance = { icon: 'search', color: 'primary' };

/** The icon of the first filter that has one, so that saved searches differ at a glance. */
export function getQueryAppearance({ tokens }: ParsedQuery): QueryAppearance {
  const appearances = tokens
    .filter((token) => !token.isNegated)
    .map((token) => getFilterAppearance(token.filter));
  return appearances.find((appearance) => appearance !== null) ?? TEXT_APPEARANCE;
}

function getFilterAppearance(filter: TokenFilter): QueryAppearance | null {
  switch (filter.type) {
    case 'kind':
      return KIND_APPEARANCES[filter.kinds[0] ?? 'other'];
    case 'extension':
      return KIND_APPEARANCES[getFileKind(`name.${filter.extensions[0]}`, false)];
    case 'size':
      return { icon: 'pie-chart', color: 'archive' };
    case 'modified':
      return { icon: 'calendar', color: 'positive' };
    case 'text':
      return null;
  }
}
