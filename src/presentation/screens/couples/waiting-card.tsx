import type { SessionView } from '@domain/couples/session-view';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Card } from '@presentation/components/card';
import { ErrorText } from '@presentation/components/error-text';
import { useUiAdapters, useUserScope } from '@presentation/context/app-context';
import { useRemainingSeconds } from '@presentation/hooks/use-remaining-seconds';
import { useRequest } from '@presentation/hooks/use-request';
import { useServerStatus } from '@presentation/hooks/use-server-status';
import { useToast } from '@presentation/hooks/use-toast';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import { createStylesHook } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function WaitingCard({ session }: { readonly session: SessionView }): ReactNode {
  const styles = useStyles();
  const { couples } = useUserScope();
  const { shareSheet, deepLinks } = useUiAdapters();
  const { showToastOnFailure } = useToast();
  const cancelRequest = useRequest();
  const serverStatus = useServerStatus();
  const remainingSeconds = useRemainingSeconds(session.expiresAtPhoneTimeMs);
  const { code, moodFilter } = session;
  const texts = messages.couples.waiting;

  function shareCode(): void {
    const invitation = texts.formatInvitation(code, deepLinks.createUrl(`join/${code}`));
    void shareSheet.shareText(invitation).then(showToastOnFailure);
  }

  return (
    <Card>
      <AppText variant="subheading" role="heading" isCentered>
        {texts.title}
      </AppText>
      <View accessible aria-label={texts.formatCodeLabel(code)} style={styles.digits}>
        {code.split('').map((digit, index) => (
          <View key={index} style={styles.digitCell}>
            <AppText variant="title" color="accent">
              {digit}
            </AppText>
          </View>
        ))}
      </View>
      <View>
        <AppText variant="label" isCentered>
          {serverStatus === 'unreachable' ? messages.common.offline : texts.status}
        </AppText>
        <AppText variant="caption" color="mutedText" isCentered>
          {texts.formatCodeValidity(remainingSeconds)}
          {moodFilter && ` · ${messages.dishes.moods[moodFilter].label}`}
        </AppText>
      </View>
      <ErrorText text={cancelRequest.error && describeError(cancelRequest.error)} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="close"
          label={messages.common.cancel}
          isBusy={cancelRequest.isPending}
          onPress={() => cancelRequest.sendRequest(() => couples.leaveSession(session.id))}
        />
        <Button icon="share-outline" label={texts.share} isDisabled={remainingSeconds === 0} onPress={shareCode} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  digits: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.small },
  digitCell: {
    flex: 1,
    maxWidth: 60,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
}));
