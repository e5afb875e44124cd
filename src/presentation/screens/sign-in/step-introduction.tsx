import { AppText } from '@presentation/components/app-text';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface StepIntroductionProps {
  readonly title: string;
  readonly description: string;
}

export function StepIntroduction({ title, description }: StepIntroductionProps): ReactNode {
  return (
    <View style={styles.introduction}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText variant="lead" color="mutedText">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.tiny, paddingVertical: SPACING.small } });
