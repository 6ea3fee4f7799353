import { View } from 'react-native';

import { OptionRow } from '@/components/quantity/OptionRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { printVariable } from '@/domain/expression/printSymbol';
import { createProse } from '@/domain/solver/prose';
import type { Variable } from '@/domain/units/variable';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';

type UnknownPickerProps = {
  variables: Variable[];
  value: string;
  onChange: (symbol: string) => void;
};

/** Names and changes the unknown of a form that is too long to show the unknown's row. */
export function UnknownPicker({ variables, value, onChange }: UnknownPickerProps) {
  const { isOpen, openSheet, closeSheet } = usePickerSheet();
  const unknown = variables.find(({ symbol }) => symbol === value);

  function selectUnknown(symbol: string) {
    closeSheet();
    onChange(symbol);
  }

  return (
    <>
      <ListRow
        variant="panel"
        title={`Find: ${unknown?.name ?? ''}`}
        accessibilityHint="Changes the unknown"
        trailing={<Icon name="chevron-down" color="link" />}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title="What do you want to find?" onClose={closeSheet}>
        <View role="radiogroup" aria-label="Unknown">
          {variables.map((variable) => (
            <OptionRow
              key={variable.symbol}
              title={variable.name}
              detail={createProse(printVariable(variable)).rich}
              label={variable.name}
              isSelected={variable === unknown}
              onPress={() => selectUnknown(variable.symbol)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
