import { Controller } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

export function PlanNameField({ control }: { control: PlanFormControl }) {
  return (
    <Controller
      control={control}
      name="name"
      render={({ field, fieldState }) => (
        <TextField
          label="Plan name"
          placeholder="e.g. Mechanics test"
          returnKeyType="done"
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
