import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface NoticeProps {
  readonly text: string;
  readonly icon?: IconName;
  /** For a notice that can appear while the user is busy elsewhere on the screen. */
  readonly isAnnounced?: boolean;
}

/** An inline banner for a state that lasts, such as being offline. */
export function Notice({ text, icon = 'information-circle-outline', isAnnounced }: NoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(isAnnounced ? text : null);
  return (
    <View style={styles.notice}>
      <Icon name={icon} color="accent" />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
