import { FileActionSheet, SelectionActionBar } from '@/features/fileActions';
import { SaveQuerySheet } from '@/features/savedSearches';
import { SearchScreen } from '@/features/search';

export default function SearchRoute() {
  return (
    <>
      <SearchScreen />
      <SelectionActionBar />
      <FileActionSheet />
      <SaveQuerySheet />
    </>
  );
}
