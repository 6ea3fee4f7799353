import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type FlatList } from 'react-native';

import { AtlasRow } from '@/components/learn/AtlasRow';
import { TopicFilterControls } from '@/components/learn/TopicFilterControls';
import { TopicSearchFooter } from '@/components/learn/TopicSearchFooter';
import { UpNextCard } from '@/components/learn/UpNextCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAtlas, type AtlasItem } from '@/hooks/learn/useAtlas';

const FIRST_SCREEN_ROW_COUNT = 7;

export function AtlasScreen() {
  const { filter, items, nextTopic } = useAtlas();
  const listRef = useRef<FlatList<AtlasItem>>(null);
  useScrollToTop(listRef);

  return (
    <Screen isScrollable={false}>
      <ScreenList
        ref={listRef}
        data={items}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        keyExtractor={(item) => (item.type === 'topic' ? item.topic.id : item.title)}
        renderItem={({ item }) => <AtlasRow {...item} />}
        ListHeaderComponent={
          <View className="gap-block pb-1">
            <ScreenTitle title="Learn" />
            <TopicFilterControls filter={filter} />
            {!filter.isSearching && <UpNextCard topic={nextTopic} />}
          </View>
        }
        ListFooterComponent={<TopicSearchFooter filter={filter} hasRows={items.length > 0} />}
      />
    </Screen>
  );
}
