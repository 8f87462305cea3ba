import { useIsFocused } from 'expo-router';

import { useContainer, useIndexStatus, useIsSelecting, useSearch } from '@/state';
import { ReadableColumn, ScreenFrame, useBackButton } from '@/ui';

import { DraggedEntriesProvider } from './components/EntryDragSource';
import { IndexNotices } from './components/IndexNotices';
import { NoRootState } from './components/NoRootState';
import { QueryEditor } from './components/QueryEditor';
import { ResultList } from './components/ResultList';
import { StartPage } from './components/StartPage';
import { StatusLine } from './components/StatusLine';

function SearchBody() {
  const isLoaded = useIndexStatus((status) => status.isLoaded);
  const hasRoot = useIndexStatus((status) => status.volumes.some((volume) => volume.root !== null));
  const hasResults = useSearch((state) => state.results !== null);

  if (!isLoaded) return null;
  if (!hasRoot) return <NoRootState />;
  return hasResults ? <ResultList /> : <StartPage />;
}

function SelectionBackHandler() {
  const { selection } = useContainer();
  const isFocused = useIsFocused();
  useBackButton(useIsSelecting() && isFocused, selection.getState().clearSelection);
  return null;
}

export function FileSearchScreen() {
  return (
    <ScreenFrame>
      <QueryEditor />
      <ReadableColumn>
        <StatusLine />
        <IndexNotices />
      </ReadableColumn>
      <DraggedEntriesProvider>
        <SearchBody />
      </DraggedEntriesProvider>
      <SelectionBackHandler />
    </ScreenFrame>
  );
}
