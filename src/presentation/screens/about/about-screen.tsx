import { ArticleCard } from '@presentation/components/about/article-card';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { StackHeader } from '@presentation/components/headers';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { Page } from '@presentation/components/page';
import { useUiAdapters } from '@presentation/context/app-context';
import { useContactOperator } from '@presentation/hooks/use-contact-operator';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function AboutScreen(): ReactNode {
  const { appVersion, contactEmail } = useUiAdapters();
  const contactOperator = useContactOperator();
  const texts = messages.about;
  return (
    <Page header={<StackHeader title={texts.title} />}>
      <View style={styles.identity}>
        <AppText variant="title" color="accent" isCentered>
          {messages.common.appName}
        </AppText>
        <AppText color="mutedText" isCentered>
          {texts.formatVersion(appVersion)}
        </AppText>
      </View>
      <Card isFlush>
        <ListRow
          title={texts.contact}
          subtitle={contactEmail}
          leading={<Icon name="mail-outline" size={24} color="accent" />}
          onPress={contactOperator}
        />
      </Card>
      <ArticleCard article={texts.rules} />
      <ArticleCard article={texts.privacy} />
      <ArticleCard article={texts.credits} />
    </Page>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: SPACING.small } });
