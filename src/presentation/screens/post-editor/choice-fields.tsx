import { CUISINE_KEYS } from '@domain/dishes/cuisine';
import { MAX_VENUE_NAME_LENGTH } from '@domain/posts/post';
import { Chip } from '@presentation/components/chip';
import { ChipField } from '@presentation/components/chip-group';
import { ErrorText } from '@presentation/components/error-text';
import { RatingField } from '@presentation/components/rating';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { FormTextField, type FieldPositionListeners } from './form-text-field';
import { usePostField } from './use-post-field';

export function CuisineField(): ReactNode {
  const { value, setValue, errorText } = usePostField('cuisine');
  return (
    <>
      <OptionChips
        label={messages.postEditor.cuisine}
        options={CUISINE_KEYS}
        optionTexts={messages.dishes.cuisines}
        value={value}
        onChange={setValue}
      />
      <ErrorText text={errorText} />
    </>
  );
}

export function PostRatingField(): ReactNode {
  const { value, setValue, errorText } = usePostField('rating');
  return (
    <>
      <RatingField label={messages.postEditor.rating} rating={value} onChange={setValue} />
      <ErrorText text={errorText} />
    </>
  );
}

export function PlaceFields(listeners: FieldPositionListeners): ReactNode {
  const { value, setValue } = usePostField('placeType');
  const texts = messages.postEditor;
  return (
    <>
      <OptionChips
        label={texts.placeType}
        options={['home', 'venue']}
        optionTexts={texts.placeTypes}
        value={value}
        onChange={setValue}
      />
      {value === 'venue' && (
        <FormTextField
          name="venueName"
          {...texts.venueName}
          lengthLimit={MAX_VENUE_NAME_LENGTH}
          returnKeyType="done"
          {...listeners}
        />
      )}
    </>
  );
}

interface OptionChipsProps<Option extends string> {
  readonly label: string;
  readonly options: readonly Option[];
  readonly optionTexts: Readonly<Record<Option, string>>;
  readonly value: Option | null;
  readonly onChange: (option: Option) => void;
}

function OptionChips<Option extends string>({
  label,
  options,
  optionTexts,
  value,
  onChange,
}: OptionChipsProps<Option>): ReactNode {
  return (
    <ChipField label={label}>
      {options.map((option) => (
        <Chip key={option} text={optionTexts[option]} isSelected={option === value} onPress={() => onChange(option)} />
      ))}
    </ChipField>
  );
}
