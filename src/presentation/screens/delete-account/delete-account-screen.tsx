import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { ErrorText } from '@presentation/components/error-text';
import { ExportRow } from '@presentation/components/export-row';
import { StackHeader } from '@presentation/components/headers';
import { Icon, type IconName } from '@presentation/components/icon';
import { Page } from '@presentation/components/page';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountDeletion } from './use-account-deletion';

export function DeleteAccountScreen(): ReactNode {
  const { isPending, error } = useStore(useUserScope().accountDeletion);
  const confirmation = useConfirmation(useAccountDeletion());
  const texts = messages.account.deletion;
  return (
    <Page
      header={<StackHeader title={texts.title} />}
      footer={
        <>
          <ErrorText text={error && describeError(error)} />
          <Button variant="danger" label={texts.submit} isBusy={isPending} onPress={confirmation.openDialog} />
          <ConfirmationDialog
            {...confirmation.dialogProps}
            title={texts.confirmTitle}
            description={texts.confirmDescription}
            confirmLabel={texts.confirm}
          />
        </>
      }
    >
      <Card>
        <AppText variant="heading" role="heading">
          {texts.heading}
        </AppText>
        <DeletedDataRow icon="images-outline" text={texts.deletedData.posts} />
        <DeletedDataRow icon="book-outline" text={texts.deletedData.journal} />
        <DeletedDataRow icon="heart-outline" text={texts.deletedData.couples} />
        <DeletedDataRow icon="bookmark-outline" text={texts.deletedData.lists} />
        <DeletedDataRow icon="person-outline" text={texts.deletedData.identity} />
      </Card>
      <Card isFlush>
        <ExportRow />
      </Card>
    </Page>
  );
}

function DeletedDataRow({ icon, text }: { readonly icon: IconName; readonly text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={24} color="danger" />
      <AppText style={styles.rowText}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  rowText: { flex: 1 },
});
