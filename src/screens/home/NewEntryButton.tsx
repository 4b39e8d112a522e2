import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { NewEntrySheet } from './NewEntrySheet';

/** Holds the sheet's state, so that opening the sheet does not render Home's cards again. */
export function NewEntryButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label="New entry" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <NewEntrySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
