import type { PostFormValues } from '@domain/posts/post-form';
import { useController, type FieldPathValue } from 'react-hook-form';
import { describeFieldError, type FieldName } from './form-errors';

/** The fields that must be validated again when the key's field changes. */
const DEPENDENT_FIELD_NAMES: Partial<Record<FieldName, FieldName[]>> = {
  placeType: ['venueName'],
  ingredients: ['steps'],
  steps: ['ingredients'],
  servings: ['ingredients', 'steps'],
};

interface PostField<Value> {
  readonly value: Value;
  readonly setValue: (value: Value) => void;
  readonly errorText: string | undefined;
}

export function usePostField<Name extends FieldName>(name: Name): PostField<FieldPathValue<PostFormValues, Name>> {
  const deps = DEPENDENT_FIELD_NAMES[name];
  const { field, fieldState } = useController<PostFormValues, Name>({ name, rules: deps ? { deps } : {} });
  return { value: field.value, setValue: field.onChange, errorText: describeFieldError(fieldState.error) };
}
