import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/quantity/OptionRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { printVariable } from '@/domain/expression/printSymbol';
import { createProse } from '@/domain/solver/prose';
import type { Variable } from '@/domain/units/variable';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';

type VariablePickerProps = ComponentProps<typeof ListRow> & {
  sheetTitle: string;
  variables: Variable[];
  selectedSymbol?: string;
  onSelect: (symbol: string) => void;
};

/** A row that opens a sheet of `variables`. */
export function VariablePicker({
  sheetTitle,
  variables,
  selectedSymbol,
  onSelect,
  ...rowProps
}: VariablePickerProps) {
  const { isOpen, openSheet, closeSheet } = usePickerSheet();

  function selectVariable(symbol: string) {
    closeSheet();
    onSelect(symbol);
  }

  return (
    <>
      {variables.length > 0 && <ListRow variant="panel" {...rowProps} onPress={openSheet} />}
      <Sheet isOpen={isOpen} title={sheetTitle} onClose={closeSheet}>
        <View role="radiogroup" aria-label="Quantities">
          {variables.map((variable) => (
            <OptionRow
              key={variable.symbol}
              title={variable.name}
              detail={createProse(printVariable(variable)).rich}
              label={variable.name}
              isDetailShort
              isSelected={variable.symbol === selectedSymbol}
              onPress={() => selectVariable(variable.symbol)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
