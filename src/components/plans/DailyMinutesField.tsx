import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { PlanFormControl } from '@/hooks/plans/usePlanForm';

const SUGGESTED_MINUTES = ['15', '30', '45', '60', '90'];

export function DailyMinutesField({ control }: { control: PlanFormControl }) {
  return (
    <Controller
      control={control}
      name="dailyMinutes"
      render={({ field, fieldState }) => (
        <View className="gap-2">
          <TextField
            label="Minutes a day"
            inputMode="numeric"
            returnKeyType="done"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
          <View className="flex-row gap-2">
            {SUGGESTED_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                label={minutes}
                spokenLabel={`${minutes} minutes`}
                isSelected={minutes === field.value}
                className="grow"
                onPress={() => field.onChange(minutes)}
              />
            ))}
          </View>
        </View>
      )}
    />
  );
}
