import type { Dish } from '@domain/dishes/dish';
import type { CookLogOutcome } from '@presentation/components/cook-log/cook-log-sheet';
import { NewEntrySheet } from '@presentation/components/cook-log/new-entry-sheet';
import { DishSearchList } from '@presentation/components/dish-search-list';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useState, type ReactNode } from 'react';

export function LogDishScreen({ navigation }: StackScreenProps<'LogDish'>): ReactNode {
  const [selectedDish, setSelectedDish] = useState<Dish | null>(null);

  function finishLogging(outcome: CookLogOutcome): void {
    setSelectedDish(null);
    if (outcome === 'saved') navigation.goBack();
  }

  return (
    <Page header={<StackHeader title={messages.journal.logDishTitle} />} isScrollable={false}>
      <DishSearchList onSelect={setSelectedDish} />
      {selectedDish && <NewEntrySheet key={selectedDish.id} dish={selectedDish} mood={null} onHidden={finishLogging} />}
    </Page>
  );
}
