import { useMemo, useState } from 'react';

import { createConverterVariable, inferKind, listConversions } from '@/domain/units/converter';
import { selectUnit } from '@/domain/units/editQuantityInput';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityKindId } from '@/domain/units/quantityKinds';

type ConverterState = { selectedKind: QuantityKindId; input: QuantityInput };

const INITIAL_STATE: ConverterState = { selectedKind: 'length', input: { text: '', unitId: 'm' } };

export type Converter = ReturnType<typeof useConverter>;

/** A typed unit overrides the selected kind for as long as it is in the text. */
export function useConverter() {
  const [{ selectedKind, input }, setState] = useState(INITIAL_STATE);
  const kind = inferKind(input.text, selectedKind);
  const variable = useMemo(() => createConverterVariable(kind), [kind]);
  const quantity = parseQuantity(input, variable);

  function changeInput(nextInput: QuantityInput) {
    // A picked unit belongs to the kind on screen, which then becomes the selected one.
    setState({
      selectedKind: nextInput.unitId === input.unitId ? selectedKind : kind,
      input: nextInput,
    });
  }

  function selectKind(nextKind: QuantityKindId) {
    const nextVariable = createConverterVariable(nextKind);
    const unitId = nextVariable.defaultUnit;
    const isTextCompatible = inferKind(input.text, nextKind) === nextKind;
    setState({
      selectedKind: nextKind,
      input: isTextCompatible
        ? { text: input.text, unitId }
        : selectUnit(input, unitId, nextVariable),
    });
  }

  const conversions = quantity.ok ? listConversions(quantity, variable) : [];
  return { variable, input, conversions, changeInput, selectKind };
}
