import { DishSearchList } from '@presentation/components/dish-search-list';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';

export function DishSearchScreen({ navigation }: StackScreenProps<'DishSearch'>): ReactNode {
  return (
    <Page header={<StackHeader title={messages.dishes.search.title} />} isScrollable={false}>
      <DishSearchList onSelect={(dish) => navigation.navigate('Recipe', { dishId: dish.id, mood: null })} />
    </Page>
  );
}
