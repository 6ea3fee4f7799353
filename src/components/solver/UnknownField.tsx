import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { UnitPicker } from '@/components/quantity/UnitPicker';
import { Text } from '@/components/ui/Text';
import type { Problem } from '@/domain/problems/problem';
import type { Variable } from '@/domain/units/variable';

export function UnknownField({
  variable,
  control,
}: {
  variable: Variable;
  control: Control<Problem>;
}) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'resultUnitId' });
  return (
    <View className="min-h-12 flex-1 flex-row items-center gap-2 rounded-field border border-dashed border-link pl-4 pr-1.5">
      <Text
        color="link"
        numberOfLines={1}
        className="flex-1"
        aria-label={`${variable.name} is the unknown`}
      >
        Unknown
      </Text>
      <UnitPicker
        label={`${variable.name} unit`}
        unitIds={variable.allowedUnits}
        value={value}
        onChange={onChange}
        color="link"
      />
    </View>
  );
}
