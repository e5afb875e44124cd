import { RADIUS, SPACING } from '@presentation/theme/measures';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface PillProps {
  readonly text: string;
  readonly icon?: IconName;
  readonly background?: 'accent' | 'scrim';
}

/** A short fact drawn over a food image. */
export function Pill({ text, icon, background = 'accent' }: PillProps): ReactNode {
  const colors = useColors();
  const contentColor = background === 'accent' ? 'onAccent' : 'onMood';
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText variant="captionStrong" color={contentColor}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
});
