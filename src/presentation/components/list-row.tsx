import type { ColorName } from '@presentation/theme/colors';
import { CONTROL_HEIGHT, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string | undefined;
  readonly titleColor?: ColorName;
  /** An icon or a thumbnail. */
  readonly leading?: ReactNode;
  /** A separate control. Without one, a pressable row shows a chevron. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
}

export function ListRow({ title, subtitle, titleColor = 'text', leading, trailing, onPress }: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="subheading" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={title} accessibilityHint={subtitle} onPress={onPress} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-forward" color="mutedText" />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
  },
  texts: { flex: 1 },
  trailing: { paddingRight: SPACING.gap },
});
