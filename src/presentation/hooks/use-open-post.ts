import type { Post } from '@domain/posts/post';
import { useUserScope } from '@presentation/context/app-context';
import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens Post detail from a list. The list's copy is shown at once, also offline. */
export function useOpenPost(): (post: Post) => void {
  const { posts } = useUserScope();
  const navigation = useNavigation();
  return (post) => {
    posts.rememberPost(post);
    navigation.navigate('PostDetail', { postId: post.id });
  };
}
