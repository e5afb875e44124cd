import type { PartnerView } from '@domain/couples/session-view';
import { Notice } from '@presentation/components/notice';
import { useServerStatus } from '@presentation/hooks/use-server-status';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** This phone's own lost connection takes precedence, since it then knows nothing about the partner. */
export function ConnectionNotice({ partner }: { readonly partner: PartnerView }): ReactNode {
  const serverStatus = useServerStatus();
  const texts = messages.couples.deck;
  return (
    <View style={styles.container}>
      {serverStatus === 'unreachable' && <Notice isAnnounced icon="cloud-offline-outline" text={texts.offline} />}
      {serverStatus === 'reachable' && partner.isSilent && (
        <Notice isAnnounced icon="moon-outline" text={texts.formatPartnerSilent(partner.name)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.gutter } });
