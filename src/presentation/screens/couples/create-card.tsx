import type { Result } from '@core/result';
import { MOOD_KEYS, type MoodKey } from '@domain/dishes/mood';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { Chip } from '@presentation/components/chip';
import { ChipGroup } from '@presentation/components/chip-group';
import { ErrorText } from '@presentation/components/error-text';
import { Notice } from '@presentation/components/notice';
import { SubmitButton } from '@presentation/components/submit-button';
import { useUserScope } from '@presentation/context/app-context';
import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import { useRelaxationAdvice } from '@presentation/hooks/use-relaxation-advice';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DishPair } from './dish-pair';
import { useAllowedDishIds } from './use-allowed-dish-ids';

interface CreateCardProps {
  readonly hasIllustration: boolean;
  readonly onCreated: () => void;
}

export function CreateCard({ hasIllustration, onCreated }: CreateCardProps): ReactNode {
  const { couples } = useUserScope();
  const request = useRequest();
  const isNarrowScreen = useIsNarrowScreen();
  const [moodFilter, setMoodFilter] = useState<MoodKey | null>(null);
  const dishIds = useAllowedDishIds(moodFilter);
  const texts = messages.couples.create;

  async function createSession(): Promise<Result> {
    const result = await couples.createSession(moodFilter, dishIds);
    if (result.ok) onCreated();
    return result;
  }

  return (
    <Card>
      {/* On a small phone the illustration would push the Join card off screen. */}
      {hasIllustration && !isNarrowScreen && dishIds.length > 0 && <DishPair dishIds={dishIds} />}
      <View>
        <AppText variant="subheading" role="heading" isCentered>
          {texts.title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {texts.formatDeckSize(dishIds.length)}
        </AppText>
      </View>
      <ChipGroup label={texts.mood} isCentered>
        {[null, ...MOOD_KEYS].map((mood) => (
          <Chip
            key={mood ?? 'any'}
            text={mood ? messages.dishes.moods[mood].label : texts.anyMood}
            isSelected={mood === moodFilter}
            onPress={() => setMoodFilter(mood)}
          />
        ))}
      </ChipGroup>
      <ErrorText text={request.error && describeError(request.error)} />
      {dishIds.length === 0 ? (
        <EmptyDeckNotice moodFilter={moodFilter} />
      ) : (
        <SubmitButton label={texts.submit} request={request} onPress={() => request.sendRequest(createSession)} />
      )}
    </Card>
  );
}

function EmptyDeckNotice({ moodFilter }: { readonly moodFilter: MoodKey | null }): ReactNode {
  const navigation = useNavigation();
  const advice = useRelaxationAdvice(moodFilter);

  return (
    <>
      <Notice text={advice} />
      <Button label={messages.diets.changeSettings} onPress={() => navigation.navigate('DietSettings')} />
    </>
  );
}
