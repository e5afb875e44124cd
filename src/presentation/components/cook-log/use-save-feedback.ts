import { type Result } from '@core/result';
import { playSuccessHaptic } from '@presentation/adapters/haptics';
import { useUserScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

interface SaveFeedback {
  /** Runs `saveEntry` and records whether it unlocked or changed the personality. */
  readonly trackSave: (saveEntry: () => Promise<Result>) => Promise<Result>;
  /** Opens Personality after such a save, and shows `savedText` in a toast after any other. */
  readonly showFeedback: () => void;
}

export function useSaveFeedback(savedText: string): SaveFeedback {
  const { journal } = useUserScope();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [hasNewPersonality, setHasNewPersonality] = useState(false);

  async function trackSave(saveEntry: () => Promise<Result>): Promise<Result> {
    const previousType = journal.getState().personality?.type;
    const result = await saveEntry();
    const { personality } = journal.getState();
    setHasNewPersonality(personality !== null && personality.type !== previousType);
    return result;
  }

  function showFeedback(): void {
    if (hasNewPersonality) {
      playSuccessHaptic();
      navigation.navigate('Personality');
    } else {
      showToast(savedText);
    }
  }

  return { trackSave, showFeedback };
}
