import { TextField, type TextFieldProps } from '@presentation/components/text-field';
import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { FieldName } from './form-errors';
import { usePostField } from './use-post-field';

/** What the form needs to know in order to scroll a field into view. */
export interface FieldPositionListeners {
  readonly onFieldLayout: (event: LayoutChangeEvent, fieldName: FieldName) => void;
  readonly onFocusChange: (focusedFieldName: FieldName | null) => void;
}

interface FormTextFieldProps
  extends FieldPositionListeners, Omit<TextFieldProps, 'value' | 'onChangeText' | 'errorText'> {
  readonly name: 'dishName' | 'venueName' | 'text' | 'ingredients' | 'steps' | 'servings';
}

export function FormTextField({ name, onFieldLayout, onFocusChange, ...props }: FormTextFieldProps): ReactNode {
  const { value, setValue, errorText } = usePostField(name);
  return (
    <View onLayout={(event) => onFieldLayout(event, name)}>
      <TextField
        value={value}
        onChangeText={setValue}
        errorText={errorText}
        onFocus={() => onFocusChange(name)}
        onBlur={() => onFocusChange(null)}
        {...props}
      />
    </View>
  );
}
