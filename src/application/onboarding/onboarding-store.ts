import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';

const onboardingSchema = v.object({
  areSlidesSeen: v.boolean(),
  isCompleted: v.boolean(),
  isDietOfferDismissed: v.boolean(),
});

export interface OnboardingStore extends ReadonlyStore<v.InferOutput<typeof onboardingSchema>> {
  readonly markSlidesSeen: () => void;
  readonly markCompleted: () => void;
  readonly dismissDietOffer: () => void;
}

export async function openOnboardingStore(storage: KeyValueStorage): Promise<OnboardingStore> {
  const store = createPersistedStore(
    { storage, key: 'onboarding', schema: onboardingSchema },
    { areSlidesSeen: false, isCompleted: false, isDietOfferDismissed: false },
  );
  await store.hydration;
  return {
    ...store,
    markSlidesSeen: () => store.setState({ areSlidesSeen: true }),
    markCompleted: () => store.setState({ isCompleted: true }),
    dismissDietOffer: () => store.setState({ isDietOfferDismissed: true }),
  };
}
