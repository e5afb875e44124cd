import { useUserScope } from '@presentation/context/app-context';
import { useRequestWithToast } from '@presentation/hooks/use-request-with-toast';
import { messages } from '@presentation/i18n/messages';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon } from './icon';
import { ListRow } from './list-row';

export function ExportRow(): ReactNode {
  const colors = useColors();
  const { isPending, sendRequest } = useRequestWithToast(useUserScope().exportAccount);
  const texts = messages.account.export;
  return (
    <ListRow
      title={texts.title}
      subtitle={isPending ? texts.pending : texts.subtitle}
      leading={<Icon name="download-outline" size={24} color="accent" />}
      trailing={isPending && <ActivityIndicator aria-label={texts.pending} color={colors.accent} />}
      onPress={sendRequest}
    />
  );
}
