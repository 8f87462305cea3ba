import { FileActionSheet, SelectionActionBar } from '@/features/fileActions';
import { SaveQuerySheet } from '@/features/savedSearches';
import { FileSearchScreen } from '@/features/search';

export default function SearchRoute() {
  return (
    <>
      <FileSearchScreen />
      <SelectionActionBar />
      <FileActionSheet />
      <SaveQuerySheet />
    </>
  );
}
