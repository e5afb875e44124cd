import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import type { Article } from '@presentation/i18n/about-messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ArticleCard({ article }: { readonly article: Article }): ReactNode {
  return (
    <Card>
      <AppText variant="subheading" color="accent" role="heading">
        {article.title}
      </AppText>
      {article.paragraphs.map(({ heading, text }) => (
        <View key={heading} accessible>
          <AppText variant="label">{heading}</AppText>
          <AppText color="mutedText">{text}</AppText>
        </View>
      ))}
    </Card>
  );
}
