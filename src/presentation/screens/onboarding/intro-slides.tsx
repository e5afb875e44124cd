import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Page } from '@presentation/components/page';
import { messages } from '@presentation/i18n/messages';
import { MOOD_COLORS } from '@presentation/theme/colors';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IntroSlide, type SlideContent } from './intro-slide';

const { slides } = messages.onboarding;

const SLIDES: readonly SlideContent[] = [
  {
    ...slides.moods,
    icon: 'shuffle',
    color: MOOD_COLORS.healthyish,
    dishIds: ['shopska-salata', 'ramen', 'kebapcheta'],
  },
  { ...slides.couples, icon: 'heart', color: MOOD_COLORS.bulgarian, dishIds: ['pizza-margherita', 'sushi', 'tarator'] },
  { ...slides.journal, icon: 'book', color: MOOD_COLORS.fancy, dishIds: ['banitsa', 'bob-chorba', 'shopska-salata'] },
];

export function IntroSlides({ onFinish }: { readonly onFinish: () => void }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);

  function showNextSlide(): void {
    setSlideIndex(slideIndex + 1);
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <Page
      isScrollable={false}
      header={
        <View style={styles.header}>
          <AppText variant="heading" color="accent">
            {messages.common.appName}
          </AppText>
          <Button variant="text" label={messages.onboarding.skip} onPress={onFinish} />
        </View>
      }
      footer={
        <>
          <View
            accessible
            aria-label={messages.onboarding.formatPosition(slideIndex + 1, SLIDES.length)}
            style={styles.dots}
          >
            {SLIDES.map((slide, index) => (
              <View key={slide.title} style={[styles.dot, index === slideIndex && styles.activeDot]} />
            ))}
          </View>
          {slideIndex < SLIDES.length - 1 ? (
            <Button label={messages.onboarding.next} onPress={showNextSlide} />
          ) : (
            <Button label={messages.onboarding.start} onPress={onFinish} />
          )}
        </>
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={({ nativeEvent }) => setSlideIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((slide, index) => (
          <IntroSlide key={slide.title} content={slide} isActive={index === slideIndex} />
        ))}
      </ScrollView>
    </Page>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.gutter,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small, paddingBottom: SPACING.small },
  dot: { width: SPACING.small, height: SPACING.small, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  activeDot: { width: SPACING.large, backgroundColor: colors.accent },
}));
