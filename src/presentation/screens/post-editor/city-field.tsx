import { isCityAmbiguous, type CityInput } from '@domain/cities/city';
import { CitySuggestions } from '@presentation/components/posts/city-suggestions';
import { TextField } from '@presentation/components/text-field';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { FieldPositionListeners } from './form-text-field';
import { usePostField } from './use-post-field';

interface CityFieldProps extends Pick<FieldPositionListeners, 'onFocusChange'> {
  /** Lets the form scroll the field to its top, so that the keyboard does not cover the suggestions. */
  readonly onSuggestionsLayout: () => void;
}

export function CityField({ onFocusChange, onSuggestionsLayout }: CityFieldProps): ReactNode {
  const { value, setValue, errorText } = usePostField('city');
  const [areSuggestionsVisible, setAreSuggestionsVisible] = useState(false);

  function changeName(name: string): void {
    setValue({ name, geoId: null });
    setAreSuggestionsVisible(true);
  }

  function selectCity(city: CityInput): void {
    setValue(city);
    setAreSuggestionsVisible(false);
    Keyboard.dismiss();
  }

  return (
    <View style={styles.field}>
      <TextField
        {...messages.postEditor.city}
        value={value.name}
        onChangeText={changeName}
        onFocus={() => onFocusChange('city')}
        onBlur={() => onFocusChange(null)}
        onSubmitEditing={() => setAreSuggestionsVisible(false)}
        errorText={errorText}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {(areSuggestionsVisible || isCityAmbiguous(value)) && (
        <View onLayout={onSuggestionsLayout}>
          <CitySuggestions query={value.name} onSelect={selectCity} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.small } });
