import { RichText } from '@/components/math/RichText';
import { printKnownInSi } from '@/domain/solver/worked/createValueLabels';
import { commonValues } from '@/domain/units/commonValues';
import { parseQuantity, type QuantityInput } from '@/domain/units/parseQuantity';
import { MIN_SIG_FIGS } from '@/domain/units/significantFigures';
import type { Variable } from '@/domain/units/variable';

import { CommonValuePicker } from './CommonValuePicker';
import { FieldLink } from './FieldLink';

type VariableAccessoryProps = {
  variable: Variable;
  value: QuantityInput;
  onChange: (value: QuantityInput) => void;
};

/** Drawn beside a variable's name: values to pick from, or else the typed value in SI units. */
export function VariableAccessory(props: VariableAccessoryProps) {
  const { variable, value, onChange } = props;
  if (variable.commonValues) {
    return <CommonValuePicker {...props} options={commonValues[variable.commonValues]} />;
  }
  if (variable.canBeInfinite && value.text === '') {
    return (
      <FieldLink
        text="Infinite"
        label={`Set ${variable.name} to infinity`}
        onPress={() => onChange({ text: '∞', unitId: value.unitId })}
      />
    );
  }
  const quantity = parseQuantity(value, variable);
  if (!quantity.ok || quantity.value === quantity.siValue) return null;
  const { plain, speech } = printKnownInSi(
    { variable, quantity },
    quantity.sigFigs ?? MIN_SIG_FIGS,
  );
  return (
    <RichText
      variant="caption"
      color="muted"
      className="max-w-[45%] text-right"
      aria-label={`equals ${speech}`}
    >
      {plain}
    </RichText>
  );
}
