import { PERSONALITY_FOREGROUND, type PersonalityTheme } from '@presentation/components/personality/personality-themes';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toPoints } from './story-card-layout';
import { StoryCardText } from './story-card-text';

const LOGO_SIZE = toPoints(76);
const BITTEN_PLATE_PATH = 'M58 2.7A48 48 0 1 0 97.3 42A17 17 0 0 1 80 36A15 15 0 0 1 64 20A17 17 0 0 1 58 2.7Z';
const SPIRAL_PATH =
  'M45 53a6 6 0 0 1 12 2a12 12 0 0 1 -24 0a19 19 0 0 1 19 -20M72 52a26 26 0 0 1 -53 3a33 33 0 0 1 31 -34';

/** The app's logo and name, and a question for whoever sees the story. */
export function StoryCardSignature({ theme }: { readonly theme: PersonalityTheme }): ReactNode {
  return (
    <View style={styles.row}>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 100 100">
        <Path d={BITTEN_PLATE_PATH} fill={PERSONALITY_FOREGROUND} />
        <Path d={SPIRAL_PATH} fill="none" stroke={theme.background} strokeWidth={7} strokeLinecap="round" />
      </Svg>
      <StoryCardText sizePx={64} weight="extraBold" style={styles.appName}>
        {messages.common.appName}
      </StoryCardText>
      <StoryCardText sizePx={40} color={theme.highlight}>
        {messages.journal.personality.card.invitation}
      </StoryCardText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: toPoints(16), paddingHorizontal: toPoints(110) },
  appName: { flex: 1, textAlign: 'left' },
});
