import type { Recipe } from '@domain/dishes/recipe';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IngredientCheckbox } from './ingredient-checkbox';
import { ServingsControl } from './servings-control';

const STEP_NUMBER_SIZE = 28;

interface RecipeViewProps {
  readonly recipe: Recipe;
  /** Makes the servings adjustable. Only a catalogue recipe has quantities that can be scaled. */
  readonly onServingsChange?: (servings: number) => void;
}

/** The ingredient checklist and the steps. The screen stays awake while it is mounted. */
export function RecipeView({ recipe, onServingsChange }: RecipeViewProps): ReactNode {
  const styles = useStyles();
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Card>
        <View style={styles.ingredientsHeader}>
          <AppText variant="heading" role="heading">
            {messages.dishes.recipe.ingredients}
          </AppText>
          {recipe.servings !== null && <ServingsControl servings={recipe.servings} onChange={onServingsChange} />}
        </View>
        <View>
          {recipe.ingredients.map((ingredient, index) => (
            <IngredientCheckbox key={index} text={ingredient} />
          ))}
        </View>
      </Card>
      <Card>
        <AppText variant="heading" role="heading">
          {messages.dishes.recipe.steps}
        </AppText>
        {recipe.steps.map((step, index) => (
          <View key={index} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="label" color="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText variant="lead" style={styles.stepText}>
              {step}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  ingredientsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.gap },
  stepNumber: {
    minWidth: STEP_NUMBER_SIZE,
    minHeight: STEP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1 },
}));
