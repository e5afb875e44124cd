import { useIsNarrowScreen } from '@presentation/hooks/use-is-narrow-screen';
import { messages } from '@presentation/i18n/messages';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface TabHeaderProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
}

/** The large title of a tab. `children` are its icon buttons. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.titleRow}>
        <AppText variant={isNarrowScreen ? 'heading' : 'title'} role="heading" style={styles.title}>
          {title}
        </AppText>
        {children}
      </View>
      {subtitle !== undefined && <AppText color="mutedText">{subtitle}</AppText>}
    </View>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  readonly title?: string;
  /** Replaces `navigation.goBack`. */
  readonly onBack?: () => void;
}

/** The back button and title of a pushed screen. `children` are its icon buttons. */
export function StackHeader({ title, onBack, children }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton icon="chevron-back" label={messages.common.back} onPress={onBack ?? (() => navigation.goBack())} />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="subheading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  titleRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stackHeader: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
  },
  title: { flex: 1 },
});
