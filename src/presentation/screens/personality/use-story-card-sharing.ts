import { failWith, succeed, type Result } from '@core/result';
import { withTimeout } from '@core/timeout';
import { useUiAdapters } from '@presentation/context/app-context';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { CARD_SIZE_PX } from './story-card-layout';

/** After this long the card is captured with the placeholder of any image that is still missing. */
const IMAGE_LOAD_TIMEOUT_MS = 3_000;

interface StoryCardSharing {
  readonly cardRef: RefObject<View | null>;
  readonly markImageSettled: (dishId: string) => void;
  /** Waits for the images, captures the card and opens the share sheet. */
  readonly shareCard: () => Promise<Result>;
}

/** `imageDishIds` are the dishes on the card that have an image to load. */
export function useStoryCardSharing(imageDishIds: readonly string[]): StoryCardSharing {
  const { captureView, shareSheet } = useUiAdapters();
  const cardRef = useRef<View>(null);
  const settledDishIdsRef = useRef(new Set<string>());
  const imageListenerRef = useRef<() => void>(null);

  function markImageSettled(dishId: string): void {
    settledDishIdsRef.current.add(dishId);
    imageListenerRef.current?.();
  }

  function waitForImages(): Promise<Result> {
    return new Promise((resolve) => {
      imageListenerRef.current = () => {
        if (imageDishIds.every((dishId) => settledDishIdsRef.current.has(dishId))) resolve(succeed());
      };
      imageListenerRef.current();
    });
  }

  async function shareCard(): Promise<Result> {
    await withTimeout(waitForImages(), IMAGE_LOAD_TIMEOUT_MS);
    if (!cardRef.current) return failWith('share_failed');
    const capture = await captureView(cardRef.current, CARD_SIZE_PX);
    return capture.ok ? shareSheet.shareFile({ uri: capture.value, mimeType: 'image/png' }) : capture;
  }

  return { cardRef, markImageSettled, shareCard };
}
