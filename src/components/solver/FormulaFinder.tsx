import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { listFormulasByStage } from '@/content/solver/listFormulaSections';
import { useAppStore } from '@/contexts/StoreContext';
import {
  findFormulasByQuantities,
  type FormulaMatch,
} from '@/domain/problems/findFormulasByQuantities';
import { createProse, describeVariable, joinProse } from '@/domain/solver/prose';
import type { QuantityKindId } from '@/domain/units/quantityKinds';
import type { OpenFormula } from '@/hooks/solver/useSolver';

import { FormulaRow } from './FormulaRow';
import { PickerList } from './PickerList';
import { QuantityGroupList } from './QuantityGroupList';
import { QuantityQueryChips, type QuantityQuery, type QuerySlot } from './QuantityQueryChips';

function describeMatch({ unknown, missingVariables }: FormulaMatch) {
  const ending =
    missingVariables.length === 0
      ? [' from what you have']
      : ['. Also needs ', joinProse(missingVariables.map(describeVariable), 'and')];
  return createProse('Finds ', describeVariable(unknown), ...ending);
}

type FormulaFinderProps = {
  query: QuantityQuery;
  onQueryChange: (query: QuantityQuery) => void;
  onSelect: OpenFormula;
};

export function FormulaFinder({ query, onQueryChange, onSelect }: FormulaFinderProps) {
  const { knownIds, targetId } = query;
  const stage = useAppStore((state) => state.settings.stage);
  const [pendingSlot, setPendingSlot] = useState<QuerySlot | null>(null);
  const matches = useMemo(
    () => findFormulasByQuantities(listFormulasByStage(stage), query),
    [stage, query],
  );

  function fillPendingSlot(groupId: QuantityKindId) {
    if (pendingSlot === 'known') onQueryChange({ targetId, knownIds: [...knownIds, groupId] });
    else onQueryChange({ knownIds, targetId: groupId });
    setPendingSlot(null);
  }

  if (pendingSlot) {
    return (
      <>
        <View className="-my-2 flex-row items-center gap-3">
          <Text font="semibold" className="flex-1">
            {pendingSlot === 'known' ? 'What do you have?' : 'What do you want?'}
          </Text>
          <Button variant="link" label="Cancel" onPress={() => setPendingSlot(null)} />
        </View>
        <QuantityGroupList
          isListed={(group) => group.variableNames.length > 0}
          onSelect={fillPendingSlot}
        />
      </>
    );
  }

  const emptyState =
    targetId || knownIds.length > 0 ? (
      <EmptyState
        icon="git-branch"
        title="No single formula links these"
        message="Change a quantity, or use Multi-step to chain several formulas."
      />
    ) : (
      <EmptyState
        icon="compass"
        title="Not sure which formula?"
        message="Add the quantities that your problem gives, and the one that it asks for."
      />
    );

  return (
    <PickerList
      items={matches}
      header={<QuantityQueryChips query={query} onChange={onQueryChange} onAdd={setPendingSlot} />}
      emptyState={emptyState}
      renderItem={(match) => (
        <FormulaRow
          formula={match.formula}
          note={describeMatch(match)}
          onPress={() => onSelect(match.formula, { unknown: match.unknown.symbol })}
        />
      )}
    />
  );
}
