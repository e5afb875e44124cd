import { getHolidayDishes } from '@domain/dishes/holiday';
import { AppText } from '@presentation/components/app-text';
import { DishRow } from '@presentation/components/dish-row';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';

export function HolidayScreen({ navigation, route }: StackScreenProps<'Holiday'>): ReactNode {
  const { holiday } = route.params;
  const { name, description } = messages.dishes.holidays[holiday];
  return (
    <Page header={<StackHeader title={name} />}>
      <AppText variant="lead" color="mutedText">
        {description}
      </AppText>
      {getHolidayDishes(holiday).map((dish) => (
        <DishRow
          key={dish.id}
          dish={dish}
          onPress={() => navigation.navigate('Recipe', { dishId: dish.id, mood: null })}
        />
      ))}
    </Page>
  );
}
