import type { PostFormValues } from '@domain/posts/post-form';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { messages } from '@presentation/i18n/messages';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { FormTextField, type FieldPositionListeners } from './form-text-field';

/** Collapsed to one button until the user asks for the fields or the post has a recipe. */
export function RecipeFields(listeners: FieldPositionListeners): ReactNode {
  const { getValues } = useFormContext<PostFormValues>();
  const [isExpanded, setIsExpanded] = useState(() =>
    getValues(['ingredients', 'steps', 'servings']).some((text) => text !== ''),
  );
  const texts = messages.postEditor.recipe;

  if (!isExpanded)
    return <Button variant="secondary" icon="reader-outline" label={texts.add} onPress={() => setIsExpanded(true)} />;
  return (
    <>
      <View>
        <AppText variant="heading" role="heading">
          {texts.title}
        </AppText>
        <AppText color="mutedText">{texts.hint}</AppText>
      </View>
      <FormTextField name="ingredients" multiline {...texts.ingredients} {...listeners} />
      <FormTextField name="steps" multiline {...texts.steps} {...listeners} />
      <FormTextField name="servings" inputMode="numeric" {...texts.servings} {...listeners} />
    </>
  );
}
