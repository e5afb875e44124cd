import { Button } from '@presentation/components/button';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { useContactOperator } from '@presentation/hooks/use-contact-operator';
import { useSuspensionText } from '@presentation/hooks/use-suspension-text';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PostForm } from './post-form';

export function PostEditorScreen({ route, navigation }: StackScreenProps<'PostEditor'>): ReactNode {
  const { publishing } = useUserScope();
  const areDraftsLoaded = useStore(publishing, (state) => state.isLoaded);
  const suspensionText = useSuspensionText();
  const contactOperator = useContactOperator();
  const texts = messages.postEditor;

  if (suspensionText !== null) {
    return (
      <Page header={<StackHeader />}>
        <StatusView
          icon="pause-circle-outline"
          title={messages.moderation.suspension.title}
          description={suspensionText}
        >
          <Button icon="mail-outline" label={messages.about.contact} onPress={contactOperator} />
        </StatusView>
      </Page>
    );
  }
  if (publishing.isAvailable) return areDraftsLoaded && <PostForm postId={route.params.postId} />;
  return (
    <Page header={<StackHeader />}>
      <StatusView icon="camera-outline" title={texts.unavailableTitle} description={texts.unavailableDescription}>
        <Button label={texts.acknowledge} onPress={() => navigation.goBack()} />
      </StatusView>
    </Page>
  );
}
