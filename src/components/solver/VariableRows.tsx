import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import { NO_BREAK_SPACE } from '@/domain/text/preventLineBreaks';
import type { SolverForm } from '@/hooks/solver/useSolverForm';

import { FormulaConstants } from './FormulaConstants';
import { VariablePicker } from './VariablePicker';
import { VariableRow } from './VariableRow';

export function VariableRows({ model, form }: { model: SolverModel; form: SolverForm }) {
  const unknown = useWatch({ control: form.control, name: 'unknown' });
  const rows = form.rowVariables.map((variable) => (
    <VariableRow
      key={variable.symbol}
      variable={variable}
      form={form}
      isUnknown={variable.symbol === unknown}
    />
  ));
  if (isFormula(model)) {
    return (
      <View className="gap-block">
        {rows}
        <FormulaConstants formula={model} />
      </View>
    );
  }

  const unknownName = model.variables.find(({ symbol }) => symbol === unknown)?.name ?? '';
  const otherVariables = model.variables.filter(
    (variable) => !form.rowVariables.includes(variable),
  );
  return (
    <View className="gap-block">
      <VariablePicker
        title={`Find: ${unknownName}`}
        accessibilityHint="Changes the unknown"
        trailing={<Icon name="chevron-down" color="link" />}
        sheetTitle="What do you want to find?"
        variables={model.variables}
        selectedSymbol={unknown}
        onSelect={form.markUnknown}
      />
      <Text variant="caption" color="muted">
        Fill in only what you know.
      </Text>
      {rows}
      <VariablePicker
        title="Add another quantity"
        trailing={<Icon name="add" color="link" />}
        sheetTitle="What else do you know?"
        variables={otherVariables}
        onSelect={form.addRow}
      >
        <Text variant="caption" color="muted" numberOfLines={2}>
          {otherVariables.map(({ name }) => name).join(`${NO_BREAK_SPACE}· `)}
        </Text>
      </VariablePicker>
    </View>
  );
}
