import { findDish } from '@domain/dishes/catalogue/dishes';
import type { Dish } from '@domain/dishes/dish';
import { Button } from '@presentation/components/button';
import { DishActions } from '@presentation/components/dish-actions';
import { StackHeader } from '@presentation/components/headers';
import { IconButton } from '@presentation/components/icon-button';
import { Page } from '@presentation/components/page';
import { useAppScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { NoSuggestion } from './no-suggestion';
import { SuggestionCard } from './suggestion-card';

export function SuggestionScreen({ navigation, route }: StackScreenProps<'Suggestion'>): ReactNode {
  const { mood, dishId } = route.params;
  const { suggestions, dishPreferences } = useAppScope();
  const { showUndoToast } = useToast();
  const dish = dishId === null ? null : findDish(dishId);
  const title = messages.dishes.moods[mood].label;
  const texts = messages.dishes.suggestion;

  function showAnotherDish(): void {
    const nextDish = suggestions.drawDish(mood);
    navigation.setParams({ dishId: nextDish?.id ?? null });
    if (nextDish) AccessibilityInfo.announceForAccessibility(nextDish.name);
  }

  function hideDish({ id, name }: Dish): void {
    dishPreferences.setDishHidden(id, true);
    showAnotherDish();
    showUndoToast(texts.formatHidden(name), () => {
      dishPreferences.setDishHidden(id, false);
      if (navigation.isFocused()) navigation.setParams({ dishId: id });
    });
  }

  if (!dish) {
    return (
      <Page header={<StackHeader title={title} />}>
        <NoSuggestion mood={mood} onReturn={showAnotherDish} />
      </Page>
    );
  }
  return (
    <Page
      header={
        <StackHeader title={title}>
          <IconButton icon="eye-off-outline" label={texts.hide} onPress={() => hideDish(dish)} />
        </StackHeader>
      }
      footer={
        <>
          <DishActions dish={dish} mood={mood} cookLogVariant="secondary" />
          <Button icon="shuffle" label={texts.another} onPress={showAnotherDish} />
        </>
      }
    >
      <SuggestionCard dish={dish} onOpenRecipe={() => navigation.navigate('Recipe', { dishId: dish.id, mood })} />
    </Page>
  );
}
