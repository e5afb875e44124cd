import { resolveCity, type CityInput } from '@domain/cities/city';
import { EMPTY_FEED_FILTER, isFeedFilterEmpty } from '@domain/posts/feed-filter';
import { Button } from '@presentation/components/button';
import { TabHeader } from '@presentation/components/headers';
import { Page } from '@presentation/components/page';
import { NewPostButton } from '@presentation/components/posts/new-post-button';
import { PostList } from '@presentation/components/posts/post-list';
import { RefreshButton } from '@presentation/components/refresh-button';
import { SearchField } from '@presentation/components/search-field';
import { SignInGate } from '@presentation/components/sign-in-gate';
import { StatusView } from '@presentation/components/status-view';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CitySearchResults } from './city-search-results';
import { CuisineFilter } from './cuisine-filter';

export function FeedScreen(): ReactNode {
  return (
    <SignInGate tab="feed" icon="images-outline">
      <Feed />
    </SignInGate>
  );
}

function Feed(): ReactNode {
  const navigation = useNavigation();
  const { feed } = useUserScope();
  const filter = useStore(feed);
  // The text that the user is typing and has not applied yet.
  const [cityQuery, setCityQuery] = useState<string | null>(null);
  const texts = messages.posts.feed;

  useEffect(() => {
    void feed.loadPosts();
  }, [feed]);

  function changeCityQuery(text: string): void {
    const isBlank = text.trim() === '';
    setCityQuery(isBlank ? null : text);
    if (isBlank && filter.city) void feed.loadPosts({ city: null });
  }

  function selectCity(city: CityInput): void {
    Keyboard.dismiss();
    setCityQuery(null);
    void feed.loadPosts({ city: resolveCity(city) });
  }

  const emptyView = (
    <StatusView icon="restaurant-outline" title={texts.emptyTitle}>
      <Button label={texts.publishFirst} onPress={() => navigation.navigate('PostEditor', { postId: null })} />
      {!isFeedFilterEmpty(filter) && (
        <Button variant="text" label={texts.clearFilters} onPress={() => void feed.loadPosts(EMPTY_FEED_FILTER)} />
      )}
    </StatusView>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <TabHeader title={messages.common.tabs.feed}>
          <RefreshButton onRefresh={feed.list.refreshItems} />
          <NewPostButton variant="primary" />
        </TabHeader>
      }
    >
      <View style={styles.filters}>
        <SearchField
          icon="location-outline"
          label={texts.cityField}
          value={cityQuery ?? filter.city?.city ?? ''}
          onChangeText={changeCityQuery}
          onSubmitEditing={() => {
            if (cityQuery !== null) selectCity({ name: cityQuery, geoId: null });
          }}
          autoCapitalize="words"
        />
        <CuisineFilter cuisine={filter.cuisine} onChange={(cuisine) => void feed.loadPosts({ cuisine })} />
      </View>
      {cityQuery === null ? (
        // The key returns the list to its top for another filter.
        <PostList key={JSON.stringify(filter)} list={feed.list} emptyView={emptyView} />
      ) : (
        <CitySearchResults query={cityQuery} onSelect={selectCity} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ filters: { gap: SPACING.tiny, paddingHorizontal: SPACING.gutter } });
