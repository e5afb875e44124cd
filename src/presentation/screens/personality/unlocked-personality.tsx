import type { PersonalityType } from '@domain/journal/personality';
import { DISH_IMAGES } from '@presentation/assets/dish-images';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ErrorText } from '@presentation/components/error-text';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { useUserScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { StoryCard } from './story-card';
import { StoryCardPreview } from './story-card-preview';
import { useStoryCardSharing } from './use-story-card-sharing';

export function UnlockedPersonality({ type }: { readonly type: PersonalityType }): ReactNode {
  const statistics = useStore(useUserScope().journal, (state) => state.statistics);
  const imageDishIds = statistics.topDishes.map((dish) => dish.dishId).filter((dishId) => dishId in DISH_IMAGES);
  const { cardRef, markImageSettled, shareCard } = useStoryCardSharing(imageDishIds);
  const request = useRequest();
  const texts = messages.journal.personality;
  return (
    <Page
      header={<StackHeader title={texts.title} />}
      footer={
        <>
          <ErrorText text={request.error && describeError(request.error)} />
          <Button
            icon="share-outline"
            label={texts.share}
            isBusy={request.isPending}
            onPress={() => request.sendRequest(shareCard)}
          />
        </>
      }
    >
      <StoryCardPreview>
        <StoryCard ref={cardRef} type={type} statistics={statistics} onImageSettled={markImageSettled} />
      </StoryCardPreview>
      <AppText variant="lead" isCentered>
        {texts.types[type].description}
      </AppText>
    </Page>
  );
}
