import type { CookEntry } from '@domain/journal/cook-entry';
import { useUserScope } from '@presentation/context/app-context';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { EditEntrySheet } from './edit-entry-sheet';
import { EmptyJournal } from './empty-journal';
import { EntryList } from './entry-list';

/** The sheet is outside the list, so its input survives when another phone deletes the entry that is being edited. */
export function JournalContent(): ReactNode {
  const hasEntries = useStore(useUserScope().journal, (state) => state.entries.length > 0);
  const [editedEntry, setEditedEntry] = useState<CookEntry | null>(null);
  return (
    <>
      {hasEntries ? <EntryList onSelect={setEditedEntry} /> : <EmptyJournal />}
      {editedEntry && <EditEntrySheet key={editedEntry.id} entry={editedEntry} onHidden={() => setEditedEntry(null)} />}
    </>
  );
}
