import { Icon, type IconName } from '@presentation/components/icon';
import { messages } from '@presentation/i18n/messages';
import { CouplesScreen } from '@presentation/screens/couples/couples-screen';
import { FeedScreen } from '@presentation/screens/feed/feed-screen';
import { HomeScreen } from '@presentation/screens/home/home-screen';
import { JournalScreen } from '@presentation/screens/journal/journal-screen';
import { ProfileScreen } from '@presentation/screens/profile/profile-screen';
import { FONT_FAMILIES } from '@presentation/theme/typography';
import { useColors } from '@presentation/theme/use-colors';
import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { tabs } = messages.common;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // The negative margin lets the longest label use the item's padding on a 320 pt screen.
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, marginHorizontal: -8, maxWidth: 80 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={buildTabOptions(tabs.home, 'restaurant')} />
      <Tab.Screen name="Couples" component={CouplesScreen} options={buildTabOptions(tabs.couples, 'heart')} />
      <Tab.Screen name="Journal" component={JournalScreen} options={buildTabOptions(tabs.journal, 'book')} />
      <Tab.Screen name="Feed" component={FeedScreen} options={buildTabOptions(tabs.feed, 'images')} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={buildTabOptions(tabs.profile, 'person')} />
    </Tab.Navigator>
  );
}

function buildTabOptions(
  title: string,
  icon: Extract<IconName, 'restaurant' | 'heart' | 'book' | 'images' | 'person'>,
): BottomTabNavigationOptions {
  return {
    title,
    // The default label on iOS adds English words.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'mutedText'} />
    ),
  };
}
