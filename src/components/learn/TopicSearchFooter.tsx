import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { formatCount } from '@/domain/text/formatCount';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import type { TopicFilter } from '@/hooks/learn/useTopicFilter';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type TopicSearchFooterProps = {
  filter: TopicFilter;
  /** True if the list above shows a topic, which may belong to another stage. */
  hasRows?: boolean;
};

/** Follows the search results: the empty state, and the offer of matches in other stages. */
export function TopicSearchFooter({
  filter,
  hasRows = filter.matches.length > 0,
}: TopicSearchFooterProps) {
  const isStageEmpty = filter.matches.length === 0;
  const hasOtherMatches = filter.otherStageMatchCount > 0;
  const emptyTitle = hasOtherMatches
    ? `No topics match in ${preventLineBreaks(STAGE_LABELS[filter.stage])}`
    : 'No topics match';
  useAnnouncement(isStageEmpty ? emptyTitle : null);
  if (!filter.isSearching) return null;

  const showAllAction = {
    label: `Show ${formatCount(filter.otherStageMatchCount, 'topic')} in other stages`,
    onPress: () => filter.setIsAllStages(true),
  };
  if (hasRows) {
    return (
      <>
        {isStageEmpty && (
          <Text color="muted" className="pt-block text-center">
            {emptyTitle}
          </Text>
        )}
        {hasOtherMatches && <Button variant="link" {...showAllAction} />}
      </>
    );
  }

  return hasOtherMatches ? (
    <EmptyState
      icon="search"
      title={emptyTitle}
      message="Another stage covers this."
      action={showAllAction}
    />
  ) : (
    <EmptyState
      icon="search"
      title={emptyTitle}
      message={`Try a quantity such as “speed”, or an equation such as ${preventLineBreaks('F = ma')}.`}
      action={{ label: 'Browse topics', variant: 'secondary', onPress: () => filter.setQuery('') }}
    />
  );
}
