import { useState } from 'react';

import { QuantityField } from '@/components/quantity/QuantityField';
import { QuantityToolbar } from '@/components/quantity/QuantityToolbar';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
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
  const [input, setInput] = useState({
    text: formatExactNumber(value),
    unitId: getUnitId(slider.unit),
  });
  const [error, setError] = useState<QuantityError>();

  const changeInput = (nextInput: typeof input) => {
    setInput(nextInput);
    setError(undefined);
  };

  const submitInput = () => {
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
      <Text color="muted">
        From {formatSliderValue(slider, slider.min)} to {formatSliderValue(slider, slider.max)}
      </Text>
      <QuantityField
        autoFocus
        label={`${slider.label} value`}
        variable={createSliderVariable(slider)}
        value={input}
        error={error}
        onChange={changeInput}
        onSubmit={submitInput}
      />
    </Sheet>
  );
}
