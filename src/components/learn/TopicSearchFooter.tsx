import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { formatCount } from '@/domain/text/formatCount';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import type { TopicFilter } from '@/hooks/learn/useTopicFilter';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Follows the search results: the empty state, and the offer of matches in other stages. */
export function TopicSearchFooter({ filter }: { filter: TopicFilter }) {
  useAnnouncement(filter.matches.length === 0 ? 'No topics match' : null);
  if (!filter.isSearching) return null;

  const hasOtherMatches = filter.otherStageMatchCount > 0;
  const showAllAction = {
    label: `Show ${formatCount(filter.otherStageMatchCount, 'topic')} in other stages`,
    onPress: () => filter.setIsAllStages(true),
  };
  if (filter.matches.length > 0)
    return hasOtherMatches && <Button variant="link" {...showAllAction} />;

  return hasOtherMatches ? (
    <EmptyState
      icon="search"
      title={`No topics match in ${preventLineBreaks(STAGE_LABELS[filter.stage])}`}
      message="Another stage covers this."
      action={showAllAction}
    />
  ) : (
    <EmptyState
      icon="search"
      title="No topics match"
      message={`Try a quantity such as “speed”, or an equation such as ${preventLineBreaks('F = ma')}.`}
      action={{ label: 'Browse topics', variant: 'secondary', onPress: () => filter.setQuery('') }}
    />
  );
}
