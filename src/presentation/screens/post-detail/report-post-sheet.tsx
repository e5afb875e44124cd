import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '@domain/moderation/report';
import type { Post } from '@domain/posts/post';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { ErrorText } from '@presentation/components/error-text';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { OptionRow } from '@presentation/components/option-row';
import { Sheet, type SheetProps } from '@presentation/components/sheet';
import { SubmitButton } from '@presentation/components/submit-button';
import { TextField } from '@presentation/components/text-field';
import { useOpenKeyboardHeight } from '@presentation/hooks/use-open-keyboard-height';
import { useSuspensionText } from '@presentation/hooks/use-suspension-text';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReportForm, type ReportForm } from './use-report-form';

interface ReportPostSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'> {
  readonly post: Post;
  readonly onBlock: () => void;
}

/** The report form, or the reason that there is none. Blocking is offered in every case. */
export function ReportPostSheet({ post, onBlock, ...sheetProps }: ReportPostSheetProps): ReactNode {
  const form = useReportForm(post);
  const suspensionText = useSuspensionText();
  const { report: texts, blocking: blockingTexts } = messages.moderation;

  const blockRow = (
    <Card isFlush>
      <ListRow
        title={blockingTexts.block}
        titleColor="danger"
        subtitle={blockingTexts.formatBlockHint(post.authorName)}
        leading={<Icon name="ban-outline" size={24} color="danger" />}
        onPress={onBlock}
      />
    </Card>
  );

  if (form.isSent || suspensionText !== null) {
    return (
      <Sheet
        {...sheetProps}
        title={form.isSent ? texts.sentTitle : texts.suspendedTitle}
        footer={<Button label={texts.done} onPress={sheetProps.onClose} />}
      >
        <AppText variant="lead">{form.isSent ? texts.sentDescription : suspensionText}</AppText>
        {blockRow}
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      title={texts.title}
      footer={
        <>
          <ErrorText text={form.errorText} />
          <SubmitButton label={texts.submit} request={form.request} onPress={form.submitReport} />
        </>
      }
    >
      <ReportFields form={form} />
      {blockRow}
    </Sheet>
  );
}

function ReportFields({ form }: { readonly form: ReportForm }): ReactNode {
  const { draft, changeDraft, reasonErrorText, commentErrorText } = form;
  const isKeyboardVisible = useOpenKeyboardHeight() > 0;
  const texts = messages.moderation.report;
  return (
    <>
      {/* Above the keyboard, a small phone has room only for the comment. */}
      {!isKeyboardVisible && (
        <Card role="radiogroup" aria-label={texts.title} style={styles.reasons}>
          {REPORT_REASONS.map((reason) => (
            <OptionRow
              key={reason}
              role="radio"
              label={messages.moderation.reasons[reason]}
              isChecked={reason === draft.reason}
              onPress={() => changeDraft({ reason })}
            />
          ))}
        </Card>
      )}
      <ErrorText text={reasonErrorText} />
      <TextField
        multiline
        label={texts.comment}
        placeholder={texts.commentPlaceholder}
        value={draft.comment}
        onChangeText={(comment) => changeDraft({ comment })}
        lengthLimit={MAX_REPORT_COMMENT_LENGTH}
        errorText={commentErrorText}
      />
    </>
  );
}

const styles = StyleSheet.create({ reasons: { gap: 0, paddingVertical: SPACING.small } });
