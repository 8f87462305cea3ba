import { View } from 'react-native';

import type { FileEntry } from '@/model/fileEntry';
import { GroupedRow, RowDivider, type IconName } from '@/ui';

import { canExcludeDirectory, excludeDirectory, searchInDirectory } from '../flows/directoryFlows';
import type { FlowContext } from '../flows/flowContext';
import {
  copyEntryPath,
  openEntry,
  openEntryWithChooser,
  openInShell,
  shareEntry,
  showInFileBrowser,
} from '../flows/launchFlows';
import { confirmAndRemove } from '../flows/removalFlow';
import type { RunFlow } from '../useFlowRunner';
import { CompactButton } from './CompactButton';
import { EntryHeader } from './EntryHeader';

type EntryFlow = (context: FlowContext, entry: FileEntry) => Promise<void>;

interface MenuAction {
  label: string;
  icon: IconName;
  flow: EntryFlow;
  isForFilesOnly?: boolean;
}

const MENU_ACTIONS: MenuAction[] = [
  { label: 'Open', icon: 'open-outline', flow: openEntry },
  { label: 'Open with…', icon: 'apps-outline', flow: openEntryWithChooser, isForFilesOnly: true },
  { label: 'Copy path', icon: 'clipboard-outline', flow: copyEntryPath },
  { label: 'Show in file browser', icon: 'folder-open-outline', flow: showInFileBrowser },
  { label: 'Open in shell', icon: 'terminal-outline', flow: openInShell },
  { label: 'Share', icon: 'share-outline', flow: shareEntry, isForFilesOnly: true },
];

interface EntryMenuProps {
  entry: FileEntry;
  runFlow: RunFlow;
  onRename: () => void;
  onClose: () => void;
}

export function EntryMenu({ entry, runFlow, onRename, onClose }: EntryMenuProps) {
  const actions = MENU_ACTIONS.filter((action) => !(action.isForFilesOnly && entry.isDirectory));

  function closeAndRun(flow: EntryFlow): void {
    onClose();
    runFlow((context) => flow(context, entry), 'That didn’t work. Try again.');
  }

  function startRemoval(): void {
    runFlow(
      (context) => confirmAndRemove(context, async () => [entry]),
      'Couldn’t reach the trash. Try again.',
    );
  }

  return (
    <View>
      <EntryHeader entry={entry} />
      <RowDivider inset={0} />
      <View className="py-1">
        {actions.map(({ label, icon, flow }) => (
          <GroupedRow key={label} label={label} icon={icon} onPress={() => closeAndRun(flow)} />
        ))}
      </View>
      <View className="flex-row gap-2 px-4 pb-3">
        <CompactButton label="Rename" icon="create-outline" onPress={onRename} />
        <CompactButton
          label="Search in this folder"
          icon="search-outline"
          onPress={() => closeAndRun(searchInDirectory)}
        />
        <CompactButton
          label="Exclude this folder"
          icon="eye-off-outline"
          isDisabled={!canExcludeDirectory(entry)}
          onPress={() => closeAndRun(excludeDirectory)}
        />
      </View>
      <RowDivider inset={0} />
      <GroupedRow label="Move to trash" icon="trash-outline" color="error" onPress={startRemoval} />
    </View>
  );
}
