import type { AppError } from '@core/app-error';
import { MAX_PHOTO_COUNT } from '@domain/posts/post';
import type { FormPhoto } from '@domain/posts/post-form';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { ButtonRow } from '@presentation/components/button-row';
import { Card } from '@presentation/components/card';
import { ErrorText } from '@presentation/components/error-text';
import { FoodImage } from '@presentation/components/food-image';
import { useUiAdapters } from '@presentation/context/app-context';
import { useToast } from '@presentation/hooks/use-toast';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGrid } from './photo-grid';
import type { PhotoImportState } from './use-photo-import';
import { usePostField } from './use-post-field';

const SOURCE_BUTTONS = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

export function PhotosField({ photoImport }: { readonly photoImport: PhotoImportState }): ReactNode {
  const { value: photos, setValue, errorText } = usePostField('photos');
  const { pendingSource, error, clearError, pickPhotos } = photoImport;
  const texts = messages.postEditor.photos;

  function changePhotos(changedPhotos: FormPhoto[]): void {
    clearError();
    setValue(changedPhotos);
  }

  return (
    <Card style={styles.card}>
      {photos.length > 0 ? (
        <PhotoGrid photos={photos} onChange={changePhotos} />
      ) : (
        <View style={styles.introduction}>
          <FoodImage source={null} style={styles.placeholder} />
          <View style={styles.introductionTexts}>
            <AppText variant="subheading">{texts.emptyTitle}</AppText>
            <AppText color="mutedText">{texts.emptyHint}</AppText>
          </View>
        </View>
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <ButtonRow>
          {SOURCE_BUTTONS.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              label={texts[source]}
              isBusy={pendingSource === source}
              isDisabled={pendingSource !== null && pendingSource !== source}
              onPress={() => void pickPhotos(source)}
            />
          ))}
        </ButtonRow>
      )}
      {error && <ImportError error={error} />}
      <ErrorText text={errorText} />
    </Card>
  );
}

function ImportError({ error }: { readonly error: AppError }): ReactNode {
  const { openSettings } = useUiAdapters();
  const { showToastOnFailure } = useToast();
  const isPermissionDenied = error.code === 'camera_permission_denied' || error.code === 'gallery_permission_denied';
  return (
    <View>
      <ErrorText text={describeError(error)} />
      {isPermissionDenied && (
        <Button
          variant="text"
          icon="settings-outline"
          label={messages.postEditor.photos.openSettings}
          onPress={() => void openSettings().then(showToastOnFailure)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gap },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  introductionTexts: { flex: 1 },
  placeholder: { width: 72, height: 72, borderRadius: RADIUS.control },
});
