import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { IconButton } from './icon-button';

/** The header button that does what pull to refresh does. The list shows the outcome, a failure included. */
export function RefreshButton({ onRefresh }: { readonly onRefresh: () => Promise<unknown> }): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().then(() => setIsRefreshing(false));
  }

  return <IconButton icon="refresh" label={messages.lists.refresh} isDisabled={isRefreshing} onPress={refreshList} />;
}
