import type { MoodKey } from '@domain/dishes/mood';
import { Button } from '@presentation/components/button';
import { StatusView } from '@presentation/components/status-view';
import { useRelaxationAdvice } from '@presentation/hooks/use-relaxation-advice';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

interface NoSuggestionProps {
  readonly mood: MoodKey;
  /** Called when the user comes back from the settings. */
  readonly onReturn: () => void;
}

/** Names the settings that exclude every dish of `mood`. */
export function NoSuggestion({ mood, onReturn }: NoSuggestionProps): ReactNode {
  const navigation = useNavigation();
  const advice = useRelaxationAdvice(mood);
  const { diets } = messages;

  useEffect(() => navigation.addListener('focus', onReturn), [navigation, onReturn]);

  return (
    <StatusView icon="options-outline" title={diets.emptyTitle} description={advice}>
      <Button label={diets.changeSettings} onPress={() => navigation.navigate('DietSettings')} />
    </StatusView>
  );
}
