import type { HolidayKey } from '@domain/dishes/holiday';
import type { MoodKey } from '@domain/dishes/mood';
import type { SignInReason } from '@presentation/i18n/auth-messages';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  /** `code` comes from an invitation link. */
  Couples: { code?: string } | undefined;
  Journal: undefined;
  Feed: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: { reason: SignInReason };
  /** `dishId` is `null` when the preferences exclude the whole mood. */
  Suggestion: { mood: MoodKey; dishId: string | null };
  /** `mood` is the one that the dish was chosen under, if any. */
  Recipe: { dishId: string; mood: MoodKey | null };
  DishSearch: undefined;
  DietSettings: undefined;
  Holiday: { holiday: HolidayKey };
  LogDish: undefined;
  Personality: undefined;
  SwipeDeck: undefined;
  Match: undefined;
  /** Open it with `useOpenPost`, which supplies the post. */
  PostDetail: { postId: string };
  /** `postId` names an opened post or a draft's; `null` starts or resumes the new post. */
  PostEditor: { postId: string | null };
  MyPosts: undefined;
  SavedRecipes: undefined;
  BlockedUsers: undefined;
  Moderation: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
