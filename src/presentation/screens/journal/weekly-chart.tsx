import type { WeekCookCount } from '@domain/journal/journal-statistics';
import { AppText } from '@presentation/components/app-text';
import { messages } from '@presentation/i18n/messages';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const MAX_BAR_HEIGHT = 60;
const EMPTY_BAR_HEIGHT = 3;

/** `weeks` ends with the current one. A screen reader reads each column as its week and its count. */
export function WeeklyChart({ weeks }: { readonly weeks: readonly WeekCookCount[] }): ReactNode {
  const styles = useStyles();
  const maxCookCount = Math.max(1, ...weeks.map((week) => week.cookCount));
  const texts = messages.journal.statistics;
  return (
    <View style={styles.chart}>
      {weeks.map((week, index) => {
        const isCurrentWeek = index === weeks.length - 1;
        const height = Math.max(EMPTY_BAR_HEIGHT, (MAX_BAR_HEIGHT * week.cookCount) / maxCookCount);
        return (
          <View key={week.weekStartDate} accessible aria-label={texts.describeWeek(week)} style={styles.column}>
            <AppText variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit>
              {week.cookCount}
            </AppText>
            <View style={[styles.bar, !isCurrentWeek && styles.pastBar, { height }]} />
            <AppText
              variant="caption"
              color={isCurrentWeek ? 'text' : 'mutedText'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.tick}
            >
              {texts.formatWeekTick(week.weekStartDate)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '76%', borderRadius: 6, backgroundColor: colors.accent },
  pastBar: { opacity: 0.68 },
  // Eight dates must fit side by side on a 320 pt screen.
  tick: { fontSize: 12 },
}));
