import type { PartnerView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { useServerStatus } from '@presentation/hooks/use-server-status';
import { messages } from '@presentation/i18n/messages';
import { CARD_SHADOW, RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const STATUS_DOTS = {
  connected: { name: 'ellipse', color: 'success' },
  silent: { name: 'remove-circle', color: 'danger' },
  unknown: { name: 'ellipse-outline', color: 'mutedText' },
} as const;

interface PartnerBadgeProps {
  readonly partner: PartnerView;
  readonly cardCount: number;
}

/** The partner's status dot, name and progress. */
export function PartnerBadge({ partner, cardCount }: PartnerBadgeProps): ReactNode {
  const styles = useStyles();
  const lastKnownStatus = partner.isSilent ? 'silent' : 'connected';
  const status = useServerStatus() === 'reachable' ? lastKnownStatus : 'unknown';
  const progressText = messages.couples.formatProgress(partner.swipeCount, cardCount);
  const label = `${partner.name} ${messages.couples.deck.partnerStatuses[status]}, ${progressText}`;
  return (
    <View accessible aria-label={label} style={styles.badge}>
      <Icon {...STATUS_DOTS[status]} size={13} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {partner.name}
      </AppText>
      <AppText variant="caption" color="mutedText" style={styles.progress}>
        {progressText}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    maxWidth: '54%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  name: { flexShrink: 1 },
  progress: { flexShrink: 0 },
}));
