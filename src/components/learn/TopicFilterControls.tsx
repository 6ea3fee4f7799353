import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { buildCatalogIndex } from '@/content/search/searchCatalog';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import type { TopicFilter } from '@/hooks/learn/useTopicFilter';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

export function TopicFilterControls({ filter }: { filter: TopicFilter }) {
  const isLargeText = useTotalTextScale() > 1;
  const options = [
    { value: false, label: STAGE_LABELS[filter.stage] },
    { value: true, label: 'All stages' },
  ];
  return (
    <>
      <SearchField
        label="Search topics and formulas"
        placeholder={isLargeText ? 'Topic or formula' : undefined}
        value={filter.query}
        onChangeText={filter.setQuery}
        onFocus={buildCatalogIndex}
      />
      <SegmentedControl
        label="Stage filter"
        options={options}
        value={filter.isAllStages}
        onChange={filter.setIsAllStages}
      />
    </>
  );
}
