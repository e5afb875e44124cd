import type { SignInReason } from '@presentation/i18n/auth-messages';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from './button';
import { TabHeader } from './headers';
import type { IconName } from './icon';
import { Page } from './page';
import { SignedInOnly } from './signed-in-only';
import { StatusView } from './status-view';

interface SignInGateProps extends PropsWithChildren {
  readonly tab: Exclude<SignInReason, 'cookLog'>;
  readonly icon: IconName;
  /** What the tab offers without an account, below the explanation. */
  readonly guestContent?: ReactNode;
}

/** Shows a tab to a signed-in user, and to a guest why it needs an account. */
export function SignInGate({ tab, icon, guestContent, children }: SignInGateProps): ReactNode {
  const navigation = useNavigation();
  const explanation = (
    <Page header={<TabHeader title={messages.common.tabs[tab]} />}>
      <StatusView icon={icon} {...messages.auth.reasons[tab]}>
        <Button label={messages.auth.signIn} onPress={() => navigation.navigate('SignIn', { reason: tab })} />
      </StatusView>
      {guestContent}
    </Page>
  );
  return <SignedInOnly fallback={explanation}>{children}</SignedInOnly>;
}
