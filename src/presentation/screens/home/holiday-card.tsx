import type { UpcomingHoliday } from '@domain/dishes/holiday';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function HolidayCard({ holiday, remainingDayCount }: UpcomingHoliday): ReactNode {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        title={messages.dishes.formatHolidayCountdown(holiday, remainingDayCount)}
        titleColor="accent"
        leading={<Icon name="calendar" size={26} color="accent" />}
        onPress={() => navigation.navigate('Holiday', { holiday })}
      />
    </Card>
  );
}
