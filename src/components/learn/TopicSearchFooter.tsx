import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatCount } from '@/domain/text/formatCount';
import type { TopicFilter } from '@/hooks/learn/useTopicFilter';

/** Follows the search results: the empty state, and the offer of matches in other stages. */
export function TopicSearchFooter({ filter }: { filter: TopicFilter }) {
  if (!filter.isSearching) return null;

  const hasOtherMatches = filter.otherStageMatchCount > 0;
  const showAllAction = {
    label: `Show ${formatCount(filter.otherStageMatchCount, 'topic')} in other stages`,
    onPress: () => filter.setIsAllStages(true),
  };
  if (filter.matches.length > 0)
    return hasOtherMatches && <Button variant="link" {...showAllAction} />;

  return (
    <EmptyState
      icon="search"
      title="No topics match"
      message={
        hasOtherMatches
          ? 'Another stage covers this.'
          : 'Try a quantity such as “speed”, or an equation such as F = ma.'
      }
      action={
        hasOtherMatches
          ? showAllAction
          : { label: 'Browse topics', variant: 'secondary', onPress: () => filter.setQuery('') }
      }
    />
  );
}
