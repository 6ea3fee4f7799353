import { useState } from 'react';
import { View } from 'react-native';

import { FormulaCard } from '@/components/learn/FormulaCard';
import { FormulaListHeader } from '@/components/learn/FormulaListHeader';
import { TipList } from '@/components/learn/TipList';
import { TipsButton } from '@/components/learn/TipsButton';
import { TopicOverview } from '@/components/learn/TopicOverview';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findFormula } from '@/content/formulaCatalog';
import { findTopic } from '@/content/topicCatalog';
import { useScrollPastOverview } from '@/hooks/learn/useScrollPastOverview';
import type { ScreenProps } from '@/navigation/routes';

/** The scroll offset, in points, past which the header repeats the title. */
const HEADER_TITLE_OFFSET = 72;
/** Typesetting few cards at a time keeps the opening transition responsive. */
const CARDS_PER_BATCH = 2;

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const { topicId, firstFormulaId } = route.params;
  const topic = findTopic(topicId);
  if (!topic) throw new Error(`Unknown topicId "${topicId}"`);

  const [hasHeaderTitle, setHasHeaderTitle] = useState(false);
  const [hasDetails, setHasDetails] = useState(true);
  const { listRef, onOverviewLayout } = useScrollPastOverview(firstFormulaId !== undefined);
  const formulaIds = new Set([firstFormulaId ?? topic.formulaIds[0], ...topic.formulaIds]);
  const header = (
    <ScreenHeader
      title={hasHeaderTitle ? topic.title : undefined}
      maxTitleLines={1}
      trailing={<TipsButton tips={topic.tips} />}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <ScreenList
        ref={listRef}
        data={[...formulaIds].flatMap((formulaId) => findFormula(formulaId) ?? [])}
        keyExtractor={(formula) => formula.id}
        initialNumToRender={CARDS_PER_BATCH}
        maxToRenderPerBatch={CARDS_PER_BATCH}
        onScroll={({ nativeEvent }) =>
          setHasHeaderTitle(nativeEvent.contentOffset.y > HEADER_TITLE_OFFSET)
        }
        renderItem={({ item }) => (
          <View className="pb-block">
            <FormulaCard formula={item} hasDetails={hasDetails} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <View onLayout={onOverviewLayout}>
              <TopicOverview topic={topic} />
            </View>
            <FormulaListHeader
              formulaCount={topic.formulaIds.length}
              hasDetails={hasDetails}
              onToggleDetails={() => setHasDetails(!hasDetails)}
            />
          </>
        }
        ListFooterComponent={
          <View className="gap-3 pt-1.5">
            <SectionHeader title="Tips" />
            <TipList tips={topic.tips} />
          </View>
        }
      />
    </Screen>
  );
}
