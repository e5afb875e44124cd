import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

/** The rows that need no account. */
export function SettingsCard(): ReactNode {
  const navigation = useNavigation();
  const diets = useStore(useAppScope().dishPreferences, (state) => state.diets);
  return (
    <Card isFlush>
      <ListRow
        title={messages.diets.title}
        subtitle={messages.diets.formatSummary(diets)}
        leading={<Icon name="leaf-outline" size={24} color="accent" />}
        onPress={() => navigation.navigate('DietSettings')}
      />
      <ListRow
        title={messages.about.title}
        subtitle={messages.about.subtitle}
        leading={<Icon name="information-circle-outline" size={24} color="accent" />}
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
