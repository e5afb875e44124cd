import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const BADGE_SIZE = 88;

interface StatusViewProps extends PropsWithChildren {
  readonly icon: IconName;
  readonly title: string;
  readonly description?: string;
}

/** An empty, error or locked state. `children` are the buttons that lead out of it. */
export function StatusView({ icon, title, description, children }: StatusViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="lead" color="mutedText" isCentered>
          {description}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.gap, padding: SPACING.gutter },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  actions: { gap: SPACING.small, marginTop: SPACING.small },
}));
