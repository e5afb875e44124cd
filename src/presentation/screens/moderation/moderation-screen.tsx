import { Chip, ChipRow } from '@presentation/components/chip';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { RefreshButton } from '@presentation/components/refresh-button';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { useIsModerator } from '@presentation/hooks/use-is-moderator';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ModeratedPostList, SuspendedUserList } from './moderation-lists';

const LIST_NAMES = ['reportedPosts', 'hiddenPosts', 'suspendedUsers'] as const;

export function ModerationScreen(): ReactNode {
  const { moderation } = useUserScope();
  const isModerator = useIsModerator();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('reportedPosts');
  const texts = messages.moderation.queue;

  if (!isModerator) {
    return (
      <Page header={<StackHeader title={texts.title} />}>
        <StatusView icon="lock-closed-outline" title={texts.forbiddenTitle} description={texts.forbiddenDescription} />
      </Page>
    );
  }
  return (
    <Page
      isScrollable={false}
      header={
        <StackHeader title={texts.title}>
          <RefreshButton onRefresh={moderation[listName].refreshItems} />
        </StackHeader>
      }
    >
      <View style={styles.chips}>
        <ChipRow>
          {LIST_NAMES.map((name) => (
            <Chip key={name} text={texts.tabs[name]} isSelected={name === listName} onPress={() => setListName(name)} />
          ))}
        </ChipRow>
      </View>
      {listName === 'suspendedUsers' ? <SuspendedUserList /> : <ModeratedPostList key={listName} listName={listName} />}
    </Page>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: SPACING.gutter } });
