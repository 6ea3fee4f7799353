import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const CHECKS = [
  'The units match on both sides, however the formula is rearranged.',
  'Every rearrangement gives an answer that fits the original formula, tried with many different numbers.',
  'It reproduces a realistic example that was worked out separately from the app.',
];

export function VerifiedChecks() {
  return (
    <View className="gap-3">
      <Text color="muted">A verified formula passes three automated checks:</Text>
      {CHECKS.map((check) => (
        <View key={check} className="flex-row gap-2.5">
          <Icon name="checkmark-circle" size={22} color="teal" />
          <Text className="flex-1">{check}</Text>
        </View>
      ))}
      <Text color="muted">
        A computer runs these checks, not a person. Read “Model ignores” to see whether a formula
        fits your problem.
      </Text>
    </View>
  );
}
