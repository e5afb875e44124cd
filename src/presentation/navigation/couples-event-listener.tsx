import type { SessionView } from '@domain/couples/session-view';
import { findDishes } from '@domain/dishes/catalogue/dishes';
import { playSuccessHaptic } from '@presentation/adapters/haptics';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useSession } from '@presentation/hooks/use-session';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import type { StackParamList, TabParamList } from '@presentation/navigation/routes';
import { useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useStore } from 'zustand';

/** Reacts to the session on whichever screen is open. */
export function CouplesEventListener(): ReactNode {
  useSessionEvents();
  useDecisionEvents();
  return null;
}

type RootNavigation = NavigationContainerRef<StackParamList & TabParamList>;

/** Outside a navigator, `useNavigation` returns the container. */
function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}

function getOpenScreenNames(navigation: RootNavigation): string[] {
  return navigation.getRootState()?.routes.map((route) => route.name) ?? [];
}

/** The partner's action opens the screen, so the user may be typing. */
function openScreen(navigation: RootNavigation, screenName: 'SwipeDeck' | 'Match', announcement: string): void {
  Keyboard.dismiss();
  navigation.navigate(screenName);
  AccessibilityInfo.announceForAccessibility(announcement);
}

/** Opens the deck when both partners are present, and explains an ending. */
function useSessionEvents(): void {
  const { couples } = useUserScope();
  const navigation = useRootNavigation();
  const { showToast } = useToast();

  function showPartnerJoined(text: string): void {
    // A screen above the tabs may hold unsaved input, so it stays open.
    if (getOpenScreenNames(navigation).length > 1) showToast(text);
    else openScreen(navigation, 'SwipeDeck', text);
  }

  function showEnding(text: string): void {
    const routeName = navigation.getCurrentRoute()?.name;
    const isExplainedOnScreen = routeName === 'Couples' || routeName === 'SwipeDeck';
    if (isExplainedOnScreen) AccessibilityInfo.announceForAccessibility(text);
    else showToast(text);
  }

  const handleChange = useEffectEvent(({ id, partner, endReason }: SessionView, previous: SessionView | null) => {
    if (!partner) return;
    const previousState = previous?.id === id ? previous : null;
    if (!endReason && !previousState?.partner) showPartnerJoined(messages.couples.formatPartnerJoined(partner.name));
    if (endReason && !previousState?.endReason) showEnding(messages.couples.formatEnding(endReason, partner.name));
  });

  useEffect(
    () =>
      couples.subscribe(({ session }, previous) => {
        if (session && previous.isLoaded) handleChange(session, previous.session);
      }),
    [couples],
  );
}

/** Opens Match for the first decision and shows a toast for later matches. Both wait for the foreground. */
function useDecisionEvents(): void {
  const { couples } = useUserScope();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const session = useSession();
  const isForeground = useStore(useAppScope().connection, (state) => state.isForeground);
  const newDishKey = session?.newDishIds.join() ?? '';

  const showNewDishes = useEffectEvent(() => {
    if (!session?.decision) return;
    const { decision, newDishIds } = session;
    const dishNames = findDishes(newDishIds).map((dish) => dish.name);
    const isFirstDecision = newDishIds.length === decision.dishIds.length;
    if (isFirstDecision) {
      if (getOpenScreenNames(navigation).includes('Match')) return;
      openScreen(navigation, 'Match', `${messages.couples.decision.formatSubtitle(decision)}: ${dishNames.join(', ')}`);
    } else {
      showToast(messages.couples.formatNewMatches(dishNames));
      void couples.dismissDecision();
    }
    playSuccessHaptic();
  });

  useEffect(() => {
    if (isForeground && newDishKey !== '') showNewDishes();
  }, [isForeground, newDishKey]);
}
