import type { Dish } from '@domain/dishes/dish';
import type { MoodKey } from '@domain/dishes/mood';
import { selectInitialMood } from '@domain/journal/cook-entry';
import { useUserScope } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { CookLogSheet, type CookLogOutcome } from './cook-log-sheet';
import { LastCookNote } from './last-cook-note';

interface NewEntrySheetProps {
  readonly dish: Dish;
  /** The mood that the dish was chosen under, if any. */
  readonly mood: MoodKey | null;
  readonly onHidden: (outcome: CookLogOutcome) => void;
}

export function NewEntrySheet({ dish, mood, onHidden }: NewEntrySheetProps): ReactNode {
  const { journal } = useUserScope();
  const currentDate = useCurrentDate();
  return (
    <CookLogSheet
      dishId={dish.id}
      initialDetails={{ mood: selectInitialMood(dish, mood), cookedOn: currentDate, note: null, rating: null }}
      noteHint={<LastCookNote dishId={dish.id} />}
      savedText={messages.journal.added}
      onSave={(details) => journal.addEntry(dish.id, details)}
      onHidden={onHidden}
    />
  );
}
