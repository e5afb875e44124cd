import { postFormSchema, type PostFormValues, type ValidPostForm } from '@domain/posts/post-form';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { StackHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { useUserScope } from '@presentation/context/app-context';
import { usePublishDraft } from '@presentation/hooks/use-publish-draft';
import { messages } from '@presentation/i18n/messages';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { findFirstInvalidField } from './form-errors';
import { FormSections, type FormSectionsHandle } from './form-sections';
import { PublishFooter } from './publish-footer';
import { usePhotoImport } from './use-photo-import';

/** Every change is saved to the draft, so leaving the screen loses nothing and needs no prompt. */
export function PostForm({ postId }: { readonly postId: string | null }): ReactNode {
  const navigation = useNavigation<StackScreenProps<'PostEditor'>['navigation']>();
  const isFocused = useIsFocused();
  const { publishing } = useUserScope();
  const [draft] = useState(() => publishing.openDraft(postId));
  const { attempt, publishDraft } = usePublishDraft(draft);
  const sectionsRef = useRef<FormSectionsHandle>(null);
  const form = useForm<PostFormValues, unknown, ValidPostForm>({
    defaultValues: draft.values,
    resolver: valibotResolver(postFormSchema),
    // By default the resolver skips the rules that span fields while any single field is invalid.
    criteriaMode: 'all',
    shouldFocusError: false,
  });
  const photoImport = usePhotoImport(form);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void publishing.saveDraft(draft, values),
      }),
    [form, publishing, draft],
  );

  // The attempt may have been started from the draft's card before this screen opened.
  useEffect(() => {
    if (attempt?.status === 'published' && isFocused) navigation.popTo('PostDetail', { postId: draft.postId });
  }, [attempt, isFocused, navigation, draft]);

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(publishDraft, (errors) => {
      const fieldName = findFirstInvalidField(errors);
      if (fieldName) sectionsRef.current?.scrollToField(fieldName);
    })();
  }

  return (
    <FormProvider {...form}>
      <Page
        isScrollable={false}
        header={<StackHeader title={draft.isNewPost ? messages.posts.newPost : messages.postEditor.editTitle} />}
        footer={
          <PublishFooter
            isNewPost={draft.isNewPost}
            attempt={attempt}
            isDisabled={photoImport.isImporting}
            onSubmit={submitForm}
          />
        }
      >
        <FormSections
          ref={sectionsRef}
          photoImport={photoImport}
          isLocked={attempt !== undefined && attempt.status !== 'failed'}
        />
      </Page>
    </FormProvider>
  );
}
