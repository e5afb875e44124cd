import { DISHES } from '@domain/dishes/catalogue/dishes';
import { findRestrictiveSettings } from '@domain/dishes/dish-preferences';
import type { MoodKey } from '@domain/dishes/mood';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import { Button } from '@presentation/components/button';
import { StatusView } from '@presentation/components/status-view';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

interface NoSuggestionProps {
  readonly mood: MoodKey;
  /** Called when the user comes back from the settings. */
  readonly onReturn: () => void;
}

/** Names the settings that exclude every dish of `mood`. */
export function NoSuggestion({ mood, onReturn }: NoSuggestionProps): ReactNode {
  const { dishPreferences } = useAppScope();
  const navigation = useNavigation();
  const settings = findRestrictiveSettings(filterDishesByMood(DISHES, mood), useStore(dishPreferences));
  const { diets } = messages;

  useEffect(() => navigation.addListener('focus', onReturn), [navigation, onReturn]);

  return (
    <StatusView icon="options-outline" title={diets.emptyTitle} description={diets.formatRelaxationAdvice(settings)}>
      <Button label={diets.changeSettings} onPress={() => navigation.navigate('DietSettings')} />
    </StatusView>
  );
}
