import { useState } from 'react';

interface RefreshState {
  readonly isRefreshing: boolean;
  readonly startRefresh: () => void;
}

/** Tracks a refresh that the user has asked for. The list's store reports the outcome, a failure included. */
export function useRefresh(refreshList: () => Promise<unknown>): RefreshState {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refreshList().then(() => setIsRefreshing(false));
  }

  return { isRefreshing, startRefresh };
}
