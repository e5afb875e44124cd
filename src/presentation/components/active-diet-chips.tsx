import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipRow } from './chip';

/** One chip for each active diet. A chip opens the diet settings. */
export function ActiveDietChips(): ReactNode {
  const navigation = useNavigation();
  const diets = useStore(useAppScope().dishPreferences, (state) => state.diets);
  if (diets.length === 0) return null;
  return (
    <ChipRow>
      {diets.map((diet) => (
        <Chip
          key={diet}
          role="button"
          text={messages.diets.options[diet].label}
          label={messages.diets.formatActiveDiet(diet)}
          isSelected
          onPress={() => navigation.navigate('DietSettings')}
        />
      ))}
    </ChipRow>
  );
}
