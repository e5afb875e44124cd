import { findDishes } from '@domain/dishes/catalogue/dishes';
import { DIET_KEYS } from '@domain/dishes/diet';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { DishRow } from '@presentation/components/dish-row';
import { StackHeader } from '@presentation/components/headers';
import { IconButton } from '@presentation/components/icon-button';
import { Notice } from '@presentation/components/notice';
import { OptionRow } from '@presentation/components/option-row';
import { Page } from '@presentation/components/page';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

export function DietSettingsScreen(): ReactNode {
  const { dishPreferences, onboarding } = useAppScope();
  const { diets, hiddenDishIds } = useStore(dishPreferences);
  const hiddenDishes = findDishes(hiddenDishIds);
  const texts = messages.diets;

  useEffect(() => {
    onboarding.dismissDietOffer();
  }, [onboarding]);

  return (
    <Page header={<StackHeader title={texts.title} />}>
      <AppText color="mutedText">{texts.description}</AppText>
      <Card>
        {DIET_KEYS.map((diet) => (
          <OptionRow
            key={diet}
            role="checkbox"
            {...texts.options[diet]}
            isChecked={diets.includes(diet)}
            onPress={() => dishPreferences.setDietEnabled(diet, !diets.includes(diet))}
          />
        ))}
      </Card>
      <Notice text={texts.disclaimer} />
      <AppText variant="heading" role="heading">
        {texts.hidden.title}
      </AppText>
      {hiddenDishes.length === 0 && <AppText color="mutedText">{texts.hidden.empty}</AppText>}
      {hiddenDishes.map((dish) => (
        <DishRow
          key={dish.id}
          dish={dish}
          trailing={
            <IconButton
              variant="secondary"
              icon="eye-outline"
              label={texts.hidden.formatRestore(dish.name)}
              onPress={() => dishPreferences.setDishHidden(dish.id, false)}
            />
          }
        />
      ))}
    </Page>
  );
}
