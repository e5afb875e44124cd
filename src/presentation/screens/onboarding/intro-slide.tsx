import { AppText } from '@presentation/components/app-text';
import { DishImage } from '@presentation/components/dish-image';
import { Icon, type IconName } from '@presentation/components/icon';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** The height that the header, the texts and the footer take from the illustration. */
const RESERVED_HEIGHT = 400;

export interface SlideContent {
  readonly title: string;
  readonly description: string;
  readonly icon: IconName;
  readonly color: string;
  readonly dishIds: readonly [main: string, upper: string, lower: string];
}

interface IntroSlideProps {
  readonly content: SlideContent;
  readonly isActive: boolean;
}

export function IntroSlide({ content, isActive }: IntroSlideProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const illustrationSize = Math.min(width - 2 * SPACING.large, height - RESERVED_HEIGHT);
  const [mainDishId, upperDishId, lowerDishId] = content.dishIds;
  return (
    // A native ScrollView ignores aria-hidden.
    <View aria-hidden={!isActive} style={[styles.frame, { width }]}>
      <ScrollView contentContainerStyle={styles.slide}>
        <View style={{ width: illustrationSize, height: illustrationSize }}>
          <DishImage dishId={mainDishId} style={[styles.circle, styles.mainDish]} />
          <DishImage dishId={upperDishId} style={[styles.circle, styles.upperDish]} />
          <DishImage dishId={lowerDishId} style={[styles.circle, styles.lowerDish]} />
          <View style={[styles.circle, styles.badge, { backgroundColor: content.color }]}>
            <Icon name={content.icon} size={illustrationSize / 9} color="onMood" />
          </View>
        </View>
        <AppText variant="title" role="heading" isCentered>
          {content.title}
        </AppText>
        <AppText variant="lead" color="mutedText" isCentered>
          {content.description}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flexGrow: 1, flexShrink: 1 },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.pill, borderWidth: 5, borderColor: colors.page },
  mainDish: { width: '78%', top: '9%', left: '11%' },
  upperDish: { width: '36%', top: 0, right: 0 },
  lowerDish: { width: '38%', bottom: '3%', left: 0 },
  badge: { width: '24%', bottom: '9%', right: '7%', alignItems: 'center', justifyContent: 'center' },
}));
