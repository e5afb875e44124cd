import { SignedInOnly } from '@presentation/components/signed-in-only';
import { useOptionalUserScope } from '@presentation/context/app-context';
import { AboutScreen } from '@presentation/screens/about/about-screen';
import { BlockedUsersScreen } from '@presentation/screens/blocked-users/blocked-users-screen';
import { DeleteAccountScreen } from '@presentation/screens/delete-account/delete-account-screen';
import { DeletionProgressScreen } from '@presentation/screens/delete-account/deletion-progress-screen';
import { DietSettingsScreen } from '@presentation/screens/diet-settings/diet-settings-screen';
import { DishSearchScreen } from '@presentation/screens/dish-search/dish-search-screen';
import { HolidayScreen } from '@presentation/screens/holiday/holiday-screen';
import { LogDishScreen } from '@presentation/screens/log-dish/log-dish-screen';
import { MatchScreen } from '@presentation/screens/match/match-screen';
import { ModerationScreen } from '@presentation/screens/moderation/moderation-screen';
import { MyPostsScreen } from '@presentation/screens/my-posts/my-posts-screen';
import { PersonalityScreen } from '@presentation/screens/personality/personality-screen';
import { PostDetailScreen } from '@presentation/screens/post-detail/post-detail-screen';
import { PostEditorScreen } from '@presentation/screens/post-editor/post-editor-screen';
import { RecipeScreen } from '@presentation/screens/recipe/recipe-screen';
import { SavedRecipesScreen } from '@presentation/screens/saved-recipes/saved-recipes-screen';
import { SignInScreen } from '@presentation/screens/sign-in/sign-in-screen';
import { SuggestionScreen } from '@presentation/screens/suggestion/suggestion-screen';
import { SwipeDeckScreen } from '@presentation/screens/swipe-deck/swipe-deck-screen';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { StackParamList } from './routes';
import { TabNavigator } from './tab-navigator';
import { useIsDeletionStarted } from './use-is-deletion-started';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  const userScope = useOptionalUserScope();
  const isDeletionStarted = useIsDeletionStarted();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={isDeletionStarted ? DeletionProgressScreen : TabNavigator} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Suggestion" component={SuggestionScreen} />
      <Stack.Screen name="Recipe" component={RecipeScreen} />
      <Stack.Screen name="DishSearch" component={DishSearchScreen} />
      <Stack.Screen name="DietSettings" component={DietSettingsScreen} />
      <Stack.Screen name="Holiday" component={HolidayScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {userScope && (
        <Stack.Group
          // A changed key closes every screen of the group.
          navigationKey={isDeletionStarted ? 'deleted' : userScope.userId}
          screenLayout={({ children }) => <SignedInOnly>{children}</SignedInOnly>}
        >
          <Stack.Screen name="LogDish" component={LogDishScreen} />
          <Stack.Screen name="Personality" component={PersonalityScreen} />
          {/* iOS 26 starts the back gesture anywhere on the screen, which would take every right swipe. */}
          <Stack.Screen name="SwipeDeck" component={SwipeDeckScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Match" component={MatchScreen} options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Screen name="PostDetail" component={PostDetailScreen} />
          <Stack.Screen name="PostEditor" component={PostEditorScreen} />
          <Stack.Screen name="MyPosts" component={MyPostsScreen} />
          <Stack.Screen name="SavedRecipes" component={SavedRecipesScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
