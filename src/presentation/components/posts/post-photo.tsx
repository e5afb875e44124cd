import type { FormPhoto } from '@domain/posts/post-form';
import { FoodImage, type FoodImageProps } from '@presentation/components/food-image';
import { useUiAdapters } from '@presentation/context/app-context';
import type { ReactNode } from 'react';

export const FEED_PHOTO_ASPECT_RATIO = 16 / 10;

interface PostPhotoProps extends Pick<FoodImageProps, 'style'> {
  /** A published photo or a draft's. Without one, only the placeholder is drawn. */
  readonly photo: FormPhoto | undefined;
}

export function PostPhoto({ photo, style }: PostPhotoProps): ReactNode {
  const { mediaStore, photoFiles } = useUiAdapters();

  function getSource({ url, fileId }: FormPhoto): string {
    if (url === null) return photoFiles.getUri(fileId);
    return mediaStore?.resolveUrl?.(url) ?? url;
  }

  return <FoodImage source={photo ? getSource(photo) : null} style={style} />;
}
