import { StackHeader } from '@presentation/components/headers';
import { USER_ROW_HEIGHT, UserRow } from '@presentation/components/moderation/user-row';
import { Page } from '@presentation/components/page';
import { RefreshButton } from '@presentation/components/refresh-button';
import { RemoteList } from '@presentation/components/remote-list';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

export function BlockedUsersScreen(): ReactNode {
  const { blocks } = useUserScope();
  const state = useStore(blocks);
  const texts = messages.moderation.blocking;

  useEffect(() => {
    void blocks.refreshItems();
  }, [blocks]);

  return (
    <Page
      isScrollable={false}
      header={
        <StackHeader title={texts.listTitle}>
          <RefreshButton onRefresh={blocks.refreshItems} />
        </StackHeader>
      }
    >
      <RemoteList
        state={state}
        renderItem={(user) => (
          // The key stops FlashList from passing a pending request on to another user's row.
          <UserRow
            key={user.id}
            user={user}
            actionLabel={texts.unblock}
            successText={texts.formatUnblocked(user.displayName)}
            onAction={() => blocks.unblockUser(user.id)}
          />
        )}
        skeletonRowHeight={USER_ROW_HEIGHT}
        onRefresh={blocks.refreshItems}
        emptyView={<StatusView icon="people-outline" title={texts.emptyTitle} description={texts.emptyDescription} />}
      />
    </Page>
  );
}
