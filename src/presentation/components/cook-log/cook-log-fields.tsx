import type { MoodKey } from '@domain/dishes/mood';
import { MAX_NOTE_LENGTH, type CookDetails } from '@domain/journal/cook-entry';
import { addDays, type LocalDate } from '@domain/platform/local-date';
import { Chip } from '@presentation/components/chip';
import { ChipField } from '@presentation/components/chip-group';
import { DishImage } from '@presentation/components/dish-image';
import { ErrorText } from '@presentation/components/error-text';
import { RatingField } from '@presentation/components/rating';
import { TextField } from '@presentation/components/text-field';
import { useUiAdapters } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { messages } from '@presentation/i18n/messages';
import { RADIUS } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

interface CookLogFieldsProps {
  readonly control: Control<CookDetails>;
  readonly dishId: string;
  /** The mood field is shown only when there are several. */
  readonly moods: readonly MoodKey[];
  readonly maximumDate: LocalDate;
  readonly noteHint: ReactNode;
}

/** The note is near the top, where it stays visible when the keyboard shortens the sheet. */
export function CookLogFields({ control, dishId, moods, maximumDate, noteHint }: CookLogFieldsProps): ReactNode {
  const { DatePicker } = useUiAdapters();
  const currentDate = useCurrentDate();
  const { field: ratingField } = useController({ control, name: 'rating' });
  const { field: noteField, fieldState: noteState } = useController({ control, name: 'note' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'cookedOn' });
  const { field: moodField } = useController({ control, name: 'mood' });
  const texts = messages.journal.form;
  const dateShortcuts = [
    { text: texts.today, date: currentDate },
    { text: texts.yesterday, date: addDays(currentDate, -1) },
  ];

  return (
    <>
      <View style={styles.ratingRow}>
        <View style={styles.rating}>
          <RatingField label={texts.rating} rating={ratingField.value} onChange={ratingField.onChange} />
        </View>
        <DishImage dishId={dishId} style={styles.thumbnail} />
      </View>
      <TextField
        label={texts.note}
        placeholder={texts.notePlaceholder}
        value={noteField.value ?? ''}
        onChangeText={(text) => noteField.onChange(text === '' ? null : text)}
        lengthLimit={MAX_NOTE_LENGTH}
        errorText={noteState.invalid ? texts.noteTooLong : null}
        multiline
      />
      {noteHint}
      <ChipField label={texts.date}>
        {dateShortcuts.map(({ text, date }) => (
          <Chip key={text} text={text} isSelected={date === dateField.value} onPress={() => dateField.onChange(date)} />
        ))}
        <DatePicker
          label={texts.date}
          value={dateField.value}
          maximumDate={maximumDate}
          onChange={dateField.onChange}
        />
      </ChipField>
      <ErrorText text={dateState.invalid ? texts.futureDate : null} />
      {moods.length > 1 && (
        <ChipField label={texts.mood}>
          {moods.map((mood) => (
            <Chip
              key={mood}
              text={messages.dishes.moods[mood].label}
              isSelected={mood === moodField.value}
              onPress={() => moodField.onChange(mood)}
            />
          ))}
        </ChipField>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ratingRow: { flexDirection: 'row', alignItems: 'center' },
  rating: { flex: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
});
