import type { PartnerView, SessionView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Card } from '@presentation/components/card';
import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { SwipeProgress } from '@presentation/components/couples/swipe-progress';
import { ErrorText } from '@presentation/components/error-text';
import { useUserScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

interface ActiveSessionCardProps {
  readonly session: SessionView;
  readonly partner: PartnerView;
}

export function ActiveSessionCard({ session, partner }: ActiveSessionCardProps): ReactNode {
  const navigation = useNavigation();
  const { couples } = useUserScope();
  const leaveRequest = useRequest();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const texts = messages.couples.active;

  function leaveSession(): void {
    setIsDialogVisible(false);
    leaveRequest.sendRequest(() => couples.leaveSession(session.id));
  }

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
          onPress={() => setIsDialogVisible(true)}
        />
        <Button label={texts.resume} onPress={() => navigation.navigate('SwipeDeck')} />
      </ButtonRow>
      <ConfirmationDialog
        isVisible={isDialogVisible}
        title={texts.leaveTitle}
        description={texts.leaveDescription}
        confirmLabel={texts.leaveConfirm}
        onConfirm={leaveSession}
        onClose={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}
