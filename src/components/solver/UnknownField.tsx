import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { UnitPicker } from '@/components/quantity/UnitPicker';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Problem } from '@/domain/problems/problem';
import type { Variable } from '@/domain/units/variable';

type UnknownFieldProps = { variable: Variable; control: Control<Problem>; onPress: () => void };

export function UnknownField({ variable, control, onPress }: UnknownFieldProps) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'resultUnitId' });
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 rounded-field border border-dashed border-link py-px pl-4 pr-1.5">
      <Touchable
        label={`${variable.name} is the unknown`}
        accessibilityHint="Lets you type its value instead"
        className="min-h-touch min-w-touch grow justify-center"
        onPress={onPress}
      >
        <Text color="link">Unknown</Text>
      </Touchable>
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
