import { IconButton } from '@presentation/components/icon-button';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function NewPostButton({ variant }: { readonly variant: 'primary' | 'plain' }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      variant={variant}
      icon="add"
      label={messages.posts.newPost}
      onPress={() => navigation.navigate('PostEditor', { postId: null })}
    />
  );
}
