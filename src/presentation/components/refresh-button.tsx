import { useRefresh } from '@presentation/hooks/use-refresh';
import { messages } from '@presentation/i18n/messages';
import { type ReactNode } from 'react';
import { IconButton } from './icon-button';

/** The header button that does what pull to refresh does. */
export function RefreshButton({ onRefresh }: { readonly onRefresh: () => Promise<unknown> }): ReactNode {
  const { isRefreshing, startRefresh } = useRefresh(onRefresh);

  return <IconButton icon="refresh" label={messages.lists.refresh} isDisabled={isRefreshing} onPress={startRefresh} />;
}
