import type { PartnerView, SessionView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Card } from '@presentation/components/card';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { SwipeProgress } from '@presentation/components/couples/swipe-progress';
import { ErrorText } from '@presentation/components/error-text';
import { useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';

interface ActiveSessionCardProps {
  readonly session: SessionView;
  readonly partner: PartnerView;
}

export function ActiveSessionCard({ session, partner }: ActiveSessionCardProps): ReactNode {
  const navigation = useNavigation();
  const { couples } = useUserScope();
  const leaveRequest = useRequest();
  const confirmation = useConfirmation(() => leaveRequest.sendRequest(() => couples.leaveSession(session.id)));
  const texts = messages.couples.active;

  return (
    <Card>
      <AppText variant="heading" role="heading">
        {texts.formatTitle(partner.name)}
      </AppText>
      <SwipeProgress session={session} partner={partner} />
      <ErrorText text={leaveRequest.error && describeError(leaveRequest.error)} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={texts.leave}
          isBusy={leaveRequest.isPending}
          onPress={confirmation.openDialog}
        />
        <Button label={texts.resume} onPress={() => navigation.navigate('SwipeDeck')} />
      </ButtonRow>
      <ConfirmationDialog
        {...confirmation.dialogProps}
        title={texts.leaveTitle}
        description={texts.leaveDescription}
        confirmLabel={texts.leaveConfirm}
      />
    </Card>
  );
}
