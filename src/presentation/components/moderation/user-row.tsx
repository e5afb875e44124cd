import type { Result } from '@core/result';
import type { UserSummary } from '@domain/moderation/user-summary';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Touchable } from '@presentation/components/touchable';
import { useRequestWithToast } from '@presentation/hooks/use-request-with-toast';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';

export const USER_ROW_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.gap;

interface UserRowProps {
  readonly user: UserSummary;
  readonly actionLabel: string;
  readonly successText: string;
  readonly onAction: () => Promise<Result>;
}

/** A blocked or suspended user, with the action that takes them off the list. */
export function UserRow({ user, actionLabel, successText, onAction }: UserRowProps): ReactNode {
  const styles = useStyles();
  const { isPending, sendRequest } = useRequestWithToast(onAction, successText);
  return (
    <Card style={styles.card}>
      <AppText variant="subheading" style={styles.name}>
        {user.displayName}
      </AppText>
      <Touchable
        label={`${actionLabel}: ${user.displayName}`}
        disabled={isPending}
        onPress={sendRequest}
        style={styles.action}
      >
        <AppText variant="label" color="accent">
          {actionLabel}
        </AppText>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.gap },
  name: { flexGrow: 1, flexBasis: '45%' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
}));
