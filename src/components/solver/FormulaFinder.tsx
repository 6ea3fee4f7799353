import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { listFormulasByStage } from '@/content/solver/listFormulaSections';
import { useAppStore } from '@/contexts/StoreContext';
import {
  findFormulasByQuantities,
  type FormulaMatch,
} from '@/domain/problems/findFormulasByQuantities';
import { createProse, describeVariable, joinProse } from '@/domain/solver/prose';
import { quantityKinds, type QuantityKindId } from '@/domain/units/quantityKinds';
import type { OpenFormula } from '@/hooks/solver/useSolver';

import { FormulaRow } from './FormulaRow';
import { PickerList } from './PickerList';
import { QuantityGroupList } from './QuantityGroupList';

function describeMatch({ unknown, missingVariables }: FormulaMatch) {
  const ending =
    missingVariables.length === 0
      ? [' from what you have']
      : ['. Also needs ', joinProse(missingVariables.map(describeVariable), 'and')];
  return createProse('Finds ', describeVariable(unknown), ...ending);
}

function QuantityChip({ groupId, onRemove }: { groupId: QuantityKindId; onRemove: () => void }) {
  const { label } = quantityKinds[groupId];
  return (
    <Chip
      isSelected
      label={label}
      spokenLabel={`Remove ${label}`}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

export function FormulaFinder({ onSelect }: { onSelect: OpenFormula }) {
  const stage = useAppStore((state) => state.settings.stage);
  const [knownIds, setKnownIds] = useState<QuantityKindId[]>([]);
  const [targetId, setTargetId] = useState<QuantityKindId | null>(null);
  const [pendingSlot, setPendingSlot] = useState<'known' | 'target' | null>(null);
  const matches = useMemo(
    () => findFormulasByQuantities(listFormulasByStage(stage), { knownIds, targetId }),
    [stage, knownIds, targetId],
  );

  function fillPendingSlot(groupId: QuantityKindId) {
    if (pendingSlot === 'known') setKnownIds([...knownIds, groupId]);
    else setTargetId(groupId);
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

  const header = (
    <View className="gap-2.5 pb-block">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text font="semibold" className="min-w-14">
          I have
        </Text>
        {knownIds.map((groupId, index) => (
          <QuantityChip
            key={index}
            groupId={groupId}
            onRemove={() => setKnownIds(knownIds.filter((_, other) => other !== index))}
          />
        ))}
        <Chip
          label="Add"
          spokenLabel="Add a quantity you have"
          trailingIcon="add"
          onPress={() => setPendingSlot('known')}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text font="semibold" className="min-w-14">
          I want
        </Text>
        {targetId ? (
          <QuantityChip groupId={targetId} onRemove={() => setTargetId(null)} />
        ) : (
          <Chip
            label="Choose"
            spokenLabel="Choose the quantity you want"
            trailingIcon="chevron-down"
            onPress={() => setPendingSlot('target')}
          />
        )}
      </View>
    </View>
  );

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
      header={header}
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
