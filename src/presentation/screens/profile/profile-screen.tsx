import { TabHeader } from '@presentation/components/headers';
import { SuspensionNotice } from '@presentation/components/moderation/suspension-notice';
import { Page } from '@presentation/components/page';
import { PersonalityBanner } from '@presentation/components/personality/personality-banner';
import { SignInGate } from '@presentation/components/sign-in-gate';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { AccountCard } from './account-card';
import { IdentityCard } from './identity-card';
import { PostsCard } from './posts-card';
import { SettingsCard } from './settings-card';

export function ProfileScreen(): ReactNode {
  return (
    <SignInGate tab="profile" icon="person-outline" guestContent={<SettingsCard />}>
      <Page header={<TabHeader title={messages.common.tabs.profile} />}>
        <IdentityCard />
        <SuspensionNotice />
        <PersonalityBanner />
        <PostsCard />
        <SettingsCard />
        <AccountCard />
      </Page>
    </SignInGate>
  );
}
