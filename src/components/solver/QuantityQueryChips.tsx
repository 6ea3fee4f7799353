import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { findFormulasByQuantities } from '@/domain/problems/findFormulasByQuantities';
import { quantityKinds, type QuantityKindId } from '@/domain/units/quantityKinds';

export type QuantityQuery = Parameters<typeof findFormulasByQuantities>[1];

export type QuerySlot = 'known' | 'target';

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

function ChipRow({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="flex-row items-start gap-2">
      <View className="min-h-touch min-w-16 justify-center">
        <Text font="semibold">{title}</Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

type QuantityQueryChipsProps = {
  query: QuantityQuery;
  onChange: (query: QuantityQuery) => void;
  onAdd: (slot: QuerySlot) => void;
};

export function QuantityQueryChips({ query, onChange, onAdd }: QuantityQueryChipsProps) {
  const { knownIds, targetId } = query;
  const removeKnown = (removedIndex: number) =>
    onChange({ targetId, knownIds: knownIds.filter((_, index) => index !== removedIndex) });

  return (
    <View className="gap-2.5 pb-block">
      <ChipRow title="I have">
        {knownIds.map((groupId, index) => (
          <QuantityChip key={index} groupId={groupId} onRemove={() => removeKnown(index)} />
        ))}
        <Chip
          label="Add"
          spokenLabel="Add a quantity you have"
          trailingIcon="add"
          onPress={() => onAdd('known')}
        />
      </ChipRow>
      <ChipRow title="I want">
        {targetId ? (
          <QuantityChip
            groupId={targetId}
            onRemove={() => onChange({ knownIds, targetId: null })}
          />
        ) : (
          <Chip
            label="Choose"
            spokenLabel="Choose the quantity you want"
            trailingIcon="chevron-down"
            onPress={() => onAdd('target')}
          />
        )}
      </ChipRow>
    </View>
  );
}
