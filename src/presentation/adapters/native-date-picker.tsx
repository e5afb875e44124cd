import { parseLocalDate, toLocalDate } from '@domain/platform/local-date';
import { Chip } from '@presentation/components/chip';
import type { DatePickerProps } from '@presentation/context/ui-adapters';
import { messages } from '@presentation/i18n/messages';
import { useColors } from '@presentation/theme/use-colors';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

const MONDAY = 1;

/** iOS has an inline control that opens its own calendar. Android has only a dialog, which a chip opens. */
export function NativeDatePicker({ label, value, maximumDate, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  const pickerOptions = {
    mode: 'date',
    value: parseLocalDate(value),
    maximumDate: parseLocalDate(maximumDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toLocalDate(date)),
  } as const;

  function openAndroidDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerOptions,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: messages.journal.form.confirmDate, textColor: colors.accent },
      negativeButton: { label: messages.common.cancel, textColor: colors.accent },
    });
  }

  if (Platform.OS === 'android') {
    const text = messages.journal.form.formatPickerDate(value);
    return (
      <Chip role="button" text={text} label={`${label}: ${text}`} isSelected={false} onPress={openAndroidDialog} />
    );
  }
  return (
    <DateTimePicker
      {...pickerOptions}
      display="compact"
      locale="bg-BG"
      accentColor={colors.accent}
      accessibilityLabel={label}
    />
  );
}
