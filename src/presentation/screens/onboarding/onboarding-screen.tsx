import { useAppScope } from '@presentation/context/app-context';
import { SignInFlow } from '@presentation/screens/sign-in/sign-in-flow';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IntroSlides } from './intro-slides';

export function OnboardingScreen(): ReactNode {
  const { onboarding } = useAppScope();
  const areSlidesSeen = useStore(onboarding, (state) => state.areSlidesSeen);
  return areSlidesSeen ? (
    <SignInFlow onFinish={onboarding.markCompleted} />
  ) : (
    <IntroSlides onFinish={onboarding.markSlidesSeen} />
  );
}
