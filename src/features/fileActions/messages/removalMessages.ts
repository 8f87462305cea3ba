import { formatCount, formatNumber, formatSize } from '@/lib/format';
import type { RemovalTarget } from '@/operations';

import type { RemovalQuestion } from '../dialogController';

export function describeRemovalQuestion({ plan, isTrashRefused }: RemovalQuestion) {
  const trashCount = plan.trashTargets.length;
  const permanentCount = plan.permanentTargets.length;
  const pronoun = trashCount + permanentCount === 1 ? 'it' : 'them';

  if (permanentCount === 0) {
    return {
      title:
        trashCount === 1 ? 'Move to trash?' : `Move ${formatNumber(trashCount)} items to trash?`,
      message: `You can restore ${pronoun} from the system trash. Space is freed when that is emptied.`,
      confirmLabel: 'Move to trash',
    };
  }
  if (trashCount === 0) {
    const cause = isTrashRefused
      ? `The system trash didn’t take ${pronoun} after all.`
      : `The system trash doesn’t accept ${pronoun}.`;
    return {
      title:
        permanentCount === 1
          ? 'Delete permanently?'
          : `Delete ${formatNumber(permanentCount)} items permanently?`,
      message: `${cause} This can’t be undone.`,
      confirmLabel: 'Delete permanently',
    };
  }
  return {
    title: `Move ${formatNumber(trashCount)} to trash and delete ${formatNumber(permanentCount)} permanently?`,
    message: `The system trash doesn’t accept ${formatCount(permanentCount, 'item')}. Deleting can’t be undone.`,
    confirmLabel: 'Trash and delete permanently',
  };
}

/** `12 files · 48 MB`: the selected files together with those inside the selected directories. */
export function describeContents(targets: readonly RemovalTarget[]): string {
  let fileCount = 0;
  let byteCount = 0;
  let isComplete = true;
  targets.forEach(({ entry, contents }) => {
    fileCount += contents?.fileCount ?? 1;
    byteCount += contents?.byteCount ?? entry.size ?? 0;
    isComplete &&= contents?.isComplete ?? true;
  });
  const summary = `${formatCount(fileCount, 'file')} · ${formatSize(byteCount)}`;
  return isComplete ? summary : `At least ${summary}`;
}
