import { SignedInOnly } from '@presentation/components/signed-in-only';
import { useAppScope, useUiAdapters } from '@presentation/context/app-context';
import { OnboardingScreen } from '@presentation/screens/onboarding/onboarding-screen';
import { useColors } from '@presentation/theme/use-colors';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { CouplesEventListener } from './couples-event-listener';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './stack-navigator';

export function AppNavigation(): ReactNode {
  const { onboarding } = useAppScope();
  const { deepLinks } = useUiAdapters();
  const isOnboardingCompleted = useStore(onboarding, (state) => state.isCompleted);
  const theme = useNavigationTheme();

  // A container reads the launch link when it mounts. The keys mount a new one after onboarding,
  // so a link that opened a fresh install is still followed.
  return isOnboardingCompleted ? (
    <NavigationContainer key="main" theme={theme} linking={createLinkingOptions(deepLinks)}>
      <StackNavigator />
      <SignedInOnly>
        <CouplesEventListener />
      </SignedInOnly>
    </NavigationContainer>
  ) : (
    <NavigationContainer key="onboarding" theme={theme}>
      <OnboardingScreen />
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      notification: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
    },
  };
}
