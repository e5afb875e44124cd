import { succeed, type Result } from '@core/result';
import type { CookDetails, CookEntry } from '@domain/journal/cook-entry';
import { CookLogSheet } from '@presentation/components/cook-log/cook-log-sheet';
import { useUserScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

interface EditEntrySheetProps {
  readonly entry: CookEntry;
  readonly onHidden: () => void;
}

export function EditEntrySheet({ entry, onHidden }: EditEntrySheetProps): ReactNode {
  const { journal } = useUserScope();
  const { showUndoToast } = useToast();
  const [deletedEntry, setDeletedEntry] = useState(entry);
  const { mood, cookedOn, note, rating } = entry;
  const initialDetails = { mood, cookedOn, note, rating };

  // An unchanged form writes no version, which would supersede an edit that another phone has not synced yet.
  async function saveDetails(details: CookDetails): Promise<Result> {
    return shallow(details, initialDetails) ? succeed() : journal.editEntry(entry, details);
  }

  function deleteEntry(): Promise<Result> {
    // A pull may have replaced `entry` since the sheet opened, and Undo must restore that newer version.
    setDeletedEntry(journal.getState().entries.find(({ id }) => id === entry.id) ?? entry);
    return journal.deleteEntry(entry);
  }

  // The tombstone has no note, so this closure holds the only copy. A failed Undo is therefore offered again.
  function offerUndo(text: string): void {
    showUndoToast(text, () => {
      void journal.editEntry(deletedEntry, deletedEntry).then((result) => {
        if (!result.ok) offerUndo(describeError(result.error));
      });
    });
  }

  return (
    <CookLogSheet
      dishId={entry.dishId}
      initialDetails={initialDetails}
      savedText={messages.journal.edited}
      onSave={saveDetails}
      onDelete={deleteEntry}
      onHidden={(outcome) => {
        onHidden();
        if (outcome === 'deleted') offerUndo(messages.journal.deleted);
      }}
    />
  );
}
