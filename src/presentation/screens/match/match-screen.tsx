import { findDishes } from '@domain/dishes/catalogue/dishes';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { CookLogButton } from '@presentation/components/cook-log/cook-log-button';
import { WhereNearbyButton } from '@presentation/components/where-nearby-button';
import { useUserScope } from '@presentation/context/app-context';
import { useSession } from '@presentation/hooks/use-session';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FeaturedDish } from './featured-dish';
import { MatchPage } from './match-page';
import { MatchPicker } from './match-picker';

/** Shows the session's decision: its matches or its compromise. */
export function MatchScreen({ navigation }: StackScreenProps<'Match'>): ReactNode {
  const { couples } = useUserScope();
  const session = useSession();
  const decision = session?.decision;
  const [selectedDishId, setSelectedDishId] = useState(decision?.dishIds[0]);
  const dishes = findDishes(decision?.dishIds ?? []);
  const dish = dishes.find(({ id }) => id === selectedDishId) ?? dishes[0];
  const texts = messages.couples.decision;

  useEffect(() => navigation.addListener('beforeRemove', () => void couples.dismissDecision()), [navigation, couples]);

  // popTo replaces Match with the deck when Match opened above another screen.
  const closeButton =
    session?.endReason === null && !session.hasUserFinished ? (
      <Button variant="textOnMood" label={texts.keepSwiping} onPress={() => navigation.popTo('SwipeDeck')} />
    ) : (
      <Button variant="textOnMood" label={messages.common.close} onPress={() => navigation.goBack()} />
    );
  if (!decision || !dish) return <MatchPage footer={closeButton} />;

  const mood = decision.moodFilter;
  return (
    <MatchPage
      footer={
        <>
          <ButtonRow>
            <CookLogButton dish={dish} mood={mood} label={texts.cookIt} icon="flame-outline" variant="card" />
            <WhereNearbyButton dish={dish} variant="card" />
          </ButtonRow>
          {closeButton}
        </>
      }
    >
      <View>
        <AppText variant="title" role="heading" color="onMood" isCentered>
          {texts.titles[decision.kind]}
        </AppText>
        <AppText color="onMood" isCentered>
          {texts.formatSubtitle(decision)}
        </AppText>
      </View>
      {dishes.length > 1 && <MatchPicker dishes={dishes} selectedDishId={dish.id} onSelect={setSelectedDishId} />}
      <FeaturedDish dish={dish} onOpenRecipe={() => navigation.navigate('Recipe', { dishId: dish.id, mood })} />
    </MatchPage>
  );
}
