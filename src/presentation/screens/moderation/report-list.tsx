import type { AnonymousReport } from '@domain/moderation/moderation-service';
import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { useElapsedTimeText } from '@presentation/hooks/use-elapsed-time-text';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ReportList({ reports }: { readonly reports: readonly AnonymousReport[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Icon name="flag" size={14} color="accent" />
        <AppText variant="captionStrong" color="accent">
          {messages.moderation.queue.formatReportCount(reports.length)}
        </AppText>
      </View>
      {reports.map((report, index) => (
        <ReportRow key={index} report={report} />
      ))}
    </View>
  );
}

function ReportRow({ report }: { readonly report: AnonymousReport }): ReactNode {
  const styles = useStyles();
  const elapsedTimeText = useElapsedTimeText(report.createdAt);
  return (
    <View accessible>
      <View style={styles.reasonRow}>
        <AppText variant="label">{messages.moderation.reasons[report.reason]}</AppText>
        <AppText variant="caption" color="mutedText">
          {elapsedTimeText}
        </AppText>
      </View>
      {report.comment !== null && (
        <AppText color="mutedText">{messages.moderation.queue.formatComment(report.comment)}</AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: SPACING.small, padding: SPACING.gap, borderRadius: RADIUS.control, backgroundColor: colors.page },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  reasonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
}));
