import type { Decision } from '@domain/couples/decision';
import { findDishes } from '@domain/dishes/catalogue/dishes';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { DishRow } from '@presentation/components/dish-row';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

const COLLAPSED_ROW_COUNT = 3;

/** The dishes of a decision. A row opens the recipe, which has "Where nearby" and "I cooked it". */
export function DecisionList({ decision }: { readonly decision: Decision }): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const dishes = findDishes(decision.dishIds);
  const visibleDishes = isExpanded ? dishes : dishes.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <AppText variant="subheading" role="heading">
        {messages.couples.formatDecisionTitle(decision)}
      </AppText>
      {visibleDishes.map((dish) => (
        <DishRow
          key={dish.id}
          dish={dish}
          onPress={() => navigation.navigate('Recipe', { dishId: dish.id, mood: decision.moodFilter })}
        />
      ))}
      {visibleDishes.length < dishes.length && (
        <Button
          variant="text"
          label={messages.couples.formatShowAll(dishes.length)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
