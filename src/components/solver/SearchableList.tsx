import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';

import { PickerList } from './PickerList';

type SearchableListProps<Item extends object> = {
  /** Plural, as in "Search formulas" and "No formulas match". */
  noun: string;
  /** What to try when nothing matches. */
  hint: string;
  /** Receives the trimmed query. A string in the result is a section heading. */
  listItems: (query: string) => readonly (Item | string)[];
  renderItem: (item: Item) => ReactElement;
  /** Lets the caller build a large search index while the keyboard opens. */
  onSearchFocus?: () => void;
};

export function SearchableList<Item extends object>({
  noun,
  hint,
  listItems,
  renderItem,
  onSearchFocus,
}: SearchableListProps<Item>) {
  const [text, setText] = useState('');
  const query = text.trim();
  const items = useMemo(() => listItems(query), [listItems, query]);
  return (
    <>
      <SearchField
        label={`Search ${noun}`}
        value={text}
        onChangeText={setText}
        onFocus={onSearchFocus}
      />
      <PickerList
        key={query}
        items={items}
        renderItem={renderItem}
        emptyState={<EmptyState icon="search" title={`No ${noun} match`} message={hint} />}
      />
    </>
  );
}
