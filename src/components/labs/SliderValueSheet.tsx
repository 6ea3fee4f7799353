import { useState } from 'react';

import { RichText } from '@/components/math/RichText';
import { QuantityField } from '@/components/quantity/QuantityField';
import { QuantityToolbar } from '@/components/quantity/QuantityToolbar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { printSymbol } from '@/domain/expression/printSymbol';
import { formatExactNumber } from '@/domain/labs/formatLabQuantity';
import { getUnitId } from '@/domain/labs/getUnitId';
import type { LabSliderDefinition } from '@/domain/labs/labDefinition';
import { formatSliderValue } from '@/domain/labs/labParams';
import { createSliderVariable, parseSliderInput } from '@/domain/labs/parseSliderInput';
import type { QuantityError } from '@/domain/units/quantityError';

interface SliderValueSheetProps {
  slider: LabSliderDefinition;
  value: number;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

export function SliderValueSheet({ slider, value, onSubmit, onClose }: SliderValueSheetProps) {
  // The current value is only the placeholder, so that typing need not erase it first.
  const [input, setInput] = useState({ text: '', unitId: getUnitId(slider.unit) });
  const [error, setError] = useState<QuantityError>();

  const changeInput = (nextInput: typeof input) => {
    setInput(nextInput);
    setError(undefined);
  };

  const submitInput = () => {
    if (input.text.trim() === '') {
      onClose();
      return;
    }
    const result = parseSliderInput(input, slider);
    if (!result.ok) {
      setError(result.error);
      return;
    }
    onSubmit(result.value);
    onClose();
  };

  // The button comes last, so that it stays in position when a blur removes the toolbar.
  const footer = (
    <>
      <QuantityToolbar />
      <Button label="Set value" onPress={submitInput} />
    </>
  );

  return (
    <Sheet isOpen title={slider.label} onClose={onClose} footer={footer}>
      <RichText color="muted">
        {`$${printSymbol(slider.symbol).tex}$ can be from ${formatSliderValue(slider, slider.min)} to ${formatSliderValue(slider, slider.max)}.`}
      </RichText>
      <QuantityField
        autoFocus
        label={`${slider.label} value`}
        variable={createSliderVariable(slider)}
        value={input}
        placeholder={input.unitId === getUnitId(slider.unit) ? formatExactNumber(value) : ''}
        error={error}
        onChange={changeInput}
        onSubmit={submitInput}
      />
    </Sheet>
  );
}
