import type { Recipe } from '@domain/dishes/recipe';
import { IconButton } from '@presentation/components/icon-button';
import { useUiAdapters } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';

interface ShareRecipeButtonProps {
  readonly dishName: string;
  readonly recipe: Recipe;
}

export function ShareRecipeButton({ dishName, recipe }: ShareRecipeButtonProps): ReactNode {
  const { shareSheet } = useUiAdapters();
  const { showToastOnFailure } = useToast();
  return (
    <IconButton
      icon="share-outline"
      label={messages.dishes.recipe.share}
      onPress={() => void shareSheet.shareText(formatRecipeText(dishName, recipe)).then(showToastOnFailure)}
    />
  );
}

function formatRecipeText(dishName: string, { servings, ingredients, steps }: Recipe): string {
  const texts = messages.dishes.recipe;
  return [
    servings === null ? dishName : `${dishName} (${texts.formatServings(servings)})`,
    [`${texts.ingredients}:`, ...ingredients.map((ingredient) => `• ${ingredient}`)].join('\n'),
    [`${texts.steps}:`, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n'),
    texts.shareSignature,
  ].join('\n\n');
}
