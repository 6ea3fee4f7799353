import { View } from 'react-native';

import { QuantityField } from '@/components/quantity/QuantityField';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { quantityKinds } from '@/domain/units/quantityKinds';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';
import type { Converter } from '@/hooks/solver/useConverter';

import { ConversionList } from './ConversionList';
import { QuantityGroupList } from './QuantityGroupList';
import { SelectionCard } from './SelectionCard';

const EXAMPLE_TEXTS = ['60 mph', '98.6 °F', '1 kWh', '5 ft 10 in'];

export function ConvertPanel({ converter }: { converter: Converter }) {
  const { variable, input, conversions, changeInput, selectKind } = converter;
  const { isOpen, openSheet, closeSheet } = usePickerSheet();

  return (
    <>
      <SelectionCard title={variable.name} noun="quantity" onChange={openSheet}>
        <QuantityField
          label="Value to convert"
          placeholder="Number and unit"
          variable={variable}
          value={input}
          onChange={changeInput}
        />
      </SelectionCard>
      {conversions.length > 0 ? (
        <ConversionList conversions={conversions} />
      ) : (
        <View>
          <EmptyState
            icon="swap-horizontal"
            title="See it in every unit"
            message="Type any quantity with its unit, or start from one of these."
          />
          <View className="flex-row flex-wrap justify-center gap-2">
            {EXAMPLE_TEXTS.map((text) => (
              <Chip key={text} label={text} onPress={() => changeInput({ ...input, text })} />
            ))}
          </View>
        </View>
      )}
      <Sheet isFullHeight isOpen={isOpen} title="Choose a quantity" onClose={closeSheet}>
        <QuantityGroupList
          isListed={(group) => quantityKinds[group.id].allowedUnits.length > 1}
          onSelect={(kind) => {
            closeSheet();
            selectKind(kind);
          }}
        />
      </Sheet>
    </>
  );
}
