import { Card } from '@presentation/components/card';
import { ExportRow } from '@presentation/components/export-row';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SignOutRow } from './sign-out-row';

export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ExportRow />
      <SignOutRow />
      <ListRow
        title={messages.account.deletion.open}
        titleColor="danger"
        leading={<Icon name="trash-outline" size={24} color="danger" />}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
