import { MAX_DISH_NAME_LENGTH, MAX_POST_TEXT_LENGTH } from '@domain/posts/post';
import { ScrollArea } from '@presentation/components/scroll-area';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CuisineField, PlaceFields, PostRatingField } from './choice-fields';
import { CityField } from './city-field';
import type { FieldName } from './form-errors';
import { FormTextField } from './form-text-field';
import { PhotosField } from './photos-field';
import { RecipeFields } from './recipe-fields';
import type { PhotoImportState } from './use-photo-import';

export interface FormSectionsHandle {
  readonly scrollToField: (fieldName: FieldName) => void;
}

interface FormSectionsProps {
  /** Blocks input, which an attempt that is already running would not publish. */
  readonly isLocked: boolean;
  readonly photoImport: PhotoImportState;
  readonly ref: Ref<FormSectionsHandle>;
}

export function FormSections({ isLocked, photoImport, ref }: FormSectionsProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<FieldName, number>());
  const focusedFieldNameRef = useRef<FieldName | null>(null);
  const heightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const texts = messages.postEditor;

  function recordOffset({ nativeEvent }: LayoutChangeEvent, fieldName: FieldName): void {
    offsetsRef.current.set(fieldName, nativeEvent.layout.y);
  }

  function scrollToField(fieldName: FieldName): void {
    scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(fieldName) ?? 0, animated: !isMotionReduced });
  }

  function changeFocusedField(fieldName: FieldName | null): void {
    focusedFieldNameRef.current = fieldName;
    if (fieldName) scrollToField(fieldName);
  }

  // The keyboard shrinks the form after the focus event, and only then can the last fields scroll above it.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < heightRef.current;
    heightRef.current = layout.height;
    if (hasShrunk && focusedFieldNameRef.current) scrollToField(focusedFieldNameRef.current);
  }

  useImperativeHandle(ref, () => ({ scrollToField }));
  const listeners = { onFieldLayout: recordOffset, onFocusChange: changeFocusedField };

  return (
    <ScrollArea ref={scrollViewRef} isAboveFooter onLayout={revealFocusedField}>
      <View aria-hidden={isLocked} style={[styles.sections, isLocked && styles.locked]}>
        <PhotosField photoImport={photoImport} />
        <FormTextField
          name="dishName"
          lengthLimit={MAX_DISH_NAME_LENGTH}
          returnKeyType="done"
          {...texts.dishName}
          {...listeners}
        />
        <View onLayout={(event) => recordOffset(event, 'cuisine')}>
          <CuisineField />
        </View>
        <View onLayout={(event) => recordOffset(event, 'rating')}>
          <PostRatingField />
        </View>
        <PlaceFields {...listeners} />
        <View onLayout={(event) => recordOffset(event, 'city')}>
          <CityField onFocusChange={changeFocusedField} onSuggestionsLayout={() => scrollToField('city')} />
        </View>
        <FormTextField name="text" multiline lengthLimit={MAX_POST_TEXT_LENGTH} {...texts.text} {...listeners} />
        <RecipeFields {...listeners} />
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.gutter, padding: SPACING.gutter, paddingTop: SPACING.tiny },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
