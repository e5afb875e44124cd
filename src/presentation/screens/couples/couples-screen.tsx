import { Button } from '@presentation/components/button';
import { TabHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { SignInGate } from '@presentation/components/sign-in-gate';
import { SkeletonList } from '@presentation/components/skeleton-list';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import type { TabScreenProps } from '@presentation/navigation/routes';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Lobby } from './lobby';

export function CouplesScreen({ navigation, route }: TabScreenProps<'Couples'>): ReactNode {
  return (
    <SignInGate tab="couples" icon="heart-outline">
      <Page header={<TabHeader title={messages.common.tabs.couples} subtitle={messages.couples.subtitle} />}>
        <LoadGate>
          <Lobby
            invitationCode={route.params?.code ?? ''}
            onClearInvitation={() => navigation.setParams({ code: '' })}
          />
        </LoadGate>
      </Page>
    </SignInGate>
  );
}

/** Shows `children` once the stored session has been read. */
function LoadGate({ children }: PropsWithChildren): ReactNode {
  const { couples } = useUserScope();
  const isLoaded = useStore(couples, (state) => state.isLoaded);
  const loadError = useStore(couples, (state) => state.loadError);

  if (isLoaded) return children;
  if (!loadError) return <SkeletonList rowCount={2} rowHeight={220} />;
  return (
    <StatusView icon="alert-circle-outline" title={messages.couples.loadFailed} description={describeError(loadError)}>
      <Button label={messages.common.retry} onPress={() => void couples.loadSession()} />
    </StatusView>
  );
}
