import { getDish } from '@domain/dishes/catalogue/dishes';
import { getDishRecipe } from '@domain/dishes/dish-recipe';
import { DishActions } from '@presentation/components/dish-actions';
import { DishSummaryCard } from '@presentation/components/dish-summary-card';
import { StackHeader } from '@presentation/components/headers';
import { Notice } from '@presentation/components/notice';
import { Page } from '@presentation/components/page';
import { RecipeView } from '@presentation/components/recipe/recipe-view';
import { ShareRecipeButton } from '@presentation/components/recipe/share-recipe-button';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useState, type ReactNode } from 'react';
import { DietConflictNotice } from './diet-conflict-notice';

export function RecipeScreen({ route }: StackScreenProps<'Recipe'>): ReactNode {
  const { dishId, mood } = route.params;
  const dish = getDish(dishId);
  const originalServings = getDishRecipe(dishId).servings;
  const [servings, setServings] = useState(originalServings);
  const recipe = getDishRecipe(dishId, servings);
  return (
    <Page
      header={
        <StackHeader title={messages.dishes.recipe.title}>
          <ShareRecipeButton dishName={dish.name} recipe={recipe} />
        </StackHeader>
      }
      footer={<DishActions dish={dish} mood={mood} cookLogVariant="primary" />}
    >
      <DishSummaryCard dish={dish} minCoverHeight={220} />
      <DietConflictNotice dish={dish} />
      <RecipeView recipe={recipe} onServingsChange={setServings} />
      {servings !== originalServings && <Notice text={messages.dishes.recipe.formatScalingNote(originalServings)} />}
    </Page>
  );
}
