import { findDish } from '@domain/dishes/catalogue/dishes';
import { IconButton } from '@presentation/components/icon-button';
import { useUserScope } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion } from 'react-native-reanimated';
import { DeckCard } from './deck-card';
import { SwipeStamp } from './swipe-stamp';

const SWIPE_BUTTON_SIZE = 68;
const SWIPE_DURATION_MS = 280;
const STAMP_DRAG_DISTANCE = 32;
const OVERLAY_LABELS = { left: { element: <SwipeStamp isLike={false} /> }, right: { element: <SwipeStamp isLike /> } };

interface DishSwiperProps {
  /** Its content must not change, and it must have a card at `cardIndex`. */
  readonly deck: readonly string[];
  readonly cardIndex: number;
  readonly canUndoSkip: boolean;
}

/** The cards with their buttons, and the only user of react-native-deck-swiper. */
export function DishSwiper({ deck, cardIndex, canUndoSkip }: DishSwiperProps): ReactNode {
  const { couples } = useUserScope();
  const { showToastOnFailure } = useToast();
  const isMotionReduced = useReducedMotion();
  const swiperRef = useRef<Swiper<string>>(null);
  // Swiper applies a second swipe during a drag or an animation to the next card, which the user has not seen.
  const areButtonsLockedRef = useRef(false);
  // Swiper reads cardIndex only when it mounts, so returning to an earlier card needs a new key.
  const [swiperKey, setSwiperKey] = useState(0);
  const texts = messages.couples.deck;

  // A screen reader's focus stays on the pressed button while the card changes.
  function announceCard(index: number): void {
    const dish = findDish(deck[index] ?? '');
    if (dish) AccessibilityInfo.announceForAccessibility(dish.name);
  }

  function lockButtons(): void {
    areButtonsLockedRef.current = true;
  }

  function unlockButtons(): void {
    areButtonsLockedRef.current = false;
  }

  function runUnlessLocked(action: () => void): void {
    if (areButtonsLockedRef.current) return;
    lockButtons();
    action();
  }

  async function saveSwipe(swipedIndex: number, liked: boolean): Promise<void> {
    const dishId = deck[swipedIndex];
    if (dishId === undefined) throw new RangeError(`swipedIndex must be below ${deck.length}, received ${swipedIndex}`);
    const result = await couples.swipeDish(dishId, liked);
    unlockButtons();
    if (result.ok) {
      announceCard(swipedIndex + 1);
    } else {
      showToastOnFailure(result);
      setSwiperKey((key) => key + 1);
    }
  }

  async function undoSkip(): Promise<void> {
    const result = await couples.undoSkip();
    if (result.ok) announceCard(cardIndex - 1);
    showToastOnFailure(result);
    setSwiperKey((key) => key + 1);
    unlockButtons();
  }

  return (
    <>
      {/* The next card has a negative zIndex. If this view were flattened, the page background would cover it. */}
      <View collapsable={false} style={styles.cardArea}>
        <Swiper
          key={swiperKey}
          ref={swiperRef}
          cards={[...deck]}
          cardIndex={cardIndex}
          renderCard={(dishId, index) => <DeckCard dishId={dishId} isCurrent={index === cardIndex} />}
          onSwipedLeft={(index) => void saveSwipe(index, false)}
          onSwipedRight={(index) => void saveSwipe(index, true)}
          onSwiping={lockButtons}
          onSwipedAborted={unlockButtons}
          verticalSwipe={false}
          stackSize={2}
          stackScale={5}
          stackSeparation={24}
          swipeAnimationDuration={SWIPE_DURATION_MS}
          outputRotationRange={isMotionReduced ? ['0deg', '0deg', '0deg'] : ['-10deg', '0deg', '10deg']}
          overlayLabels={OVERLAY_LABELS}
          overlayOpacityHorizontalThreshold={STAMP_DRAG_DISTANCE}
          backgroundColor="transparent"
          cardStyle={styles.card}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="card"
          icon="close"
          size={SWIPE_BUTTON_SIZE}
          label={texts.skip}
          onPress={() => runUnlessLocked(() => swiperRef.current?.swipeLeft())}
        />
        <IconButton
          variant="card"
          icon="arrow-undo"
          label={texts.undo}
          isDisabled={!canUndoSkip}
          onPress={() => runUnlessLocked(() => void undoSkip())}
        />
        <IconButton
          variant="primary"
          icon="heart"
          size={SWIPE_BUTTON_SIZE}
          label={texts.like}
          onPress={() => runUnlessLocked(() => swiperRef.current?.swipeRight())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  cardArea: { flex: 1 },
  // Replaces the size that Swiper computes from the whole window.
  card: {
    top: 0,
    bottom: SPACING.gutter,
    left: SPACING.gutter,
    right: SPACING.gutter,
    width: 'auto',
    height: 'auto',
    userSelect: 'none',
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.large,
    paddingVertical: SPACING.small,
  },
});
