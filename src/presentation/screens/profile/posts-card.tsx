import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { useUserScope } from '@presentation/context/app-context';
import { useIsModerator } from '@presentation/hooks/use-is-moderator';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

export function PostsCard(): ReactNode {
  const navigation = useNavigation();
  const recipeCount = useStore(useUserScope().savedRecipes, (state) => state.items.length);
  const isModerator = useIsModerator();
  const { myPosts, savedRecipes } = messages.posts;
  const { blocking, queue } = messages.moderation;
  return (
    <Card isFlush>
      <ListRow
        title={myPosts.title}
        leading={<Icon name="images-outline" size={24} color="accent" />}
        onPress={() => navigation.navigate('MyPosts')}
      />
      <ListRow
        title={savedRecipes.title}
        subtitle={recipeCount > 0 ? savedRecipes.formatCount(recipeCount) : undefined}
        leading={<Icon name="bookmark-outline" size={24} color="accent" />}
        onPress={() => navigation.navigate('SavedRecipes')}
      />
      <ListRow
        title={blocking.listTitle}
        leading={<Icon name="ban-outline" size={24} color="accent" />}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      {isModerator && (
        <ListRow
          title={queue.title}
          subtitle={queue.subtitle}
          leading={<Icon name="shield-checkmark-outline" size={24} color="accent" />}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </Card>
  );
}
