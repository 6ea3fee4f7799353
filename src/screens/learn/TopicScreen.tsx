import { View } from 'react-native';

import { FormulaCard } from '@/components/learn/FormulaCard';
import { TipList } from '@/components/learn/TipList';
import { TopicActions } from '@/components/learn/TopicActions';
import { RichText } from '@/components/math/RichText';
import { Badge } from '@/components/ui/Badge';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenList } from '@/components/ui/ScreenList';
import { Text } from '@/components/ui/Text';
import { findFormula } from '@/content/formulaCatalog';
import { findTopic } from '@/content/topicCatalog';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import type { ScreenProps } from '@/navigation/routes';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const topic = findTopic(route.params.topicId);
  if (!topic) throw new Error(`Unknown topicId "${route.params.topicId}"`);

  return (
    <Screen header={<ScreenHeader />} isScrollable={false}>
      <ScreenList
        data={topic.formulaIds.flatMap((formulaId) => findFormula(formulaId) ?? [])}
        keyExtractor={(formula) => formula.id}
        renderItem={({ item }) => (
          <View className="pt-block">
            <FormulaCard formula={item} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-1.5">
            <Badge label={STAGE_LABELS[topic.stage]} />
            <Text role="heading" variant="title">
              {topic.title}
            </Text>
            <RichText color="muted" className="pb-2">
              {topic.summary}
            </RichText>
            <TopicActions topic={topic} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pt-5">
            <TipList tips={topic.tips} />
          </View>
        }
      />
    </Screen>
  );
}
