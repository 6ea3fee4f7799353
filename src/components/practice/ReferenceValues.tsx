import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Text } from '@/components/ui/Text';
import type { NumericQuestion } from '@/domain/practice/question';
import { listReferenceValues } from '@/domain/practice/solution/listReferenceValues';
import { createProse } from '@/domain/solver/prose';

export function ReferenceValues({ question }: { question: NumericQuestion }) {
  const values = listReferenceValues(question);
  if (values.length === 0) return null;
  return (
    <View accessible className="flex-row items-baseline gap-2">
      <Text color="muted">Use</Text>
      <View className="flex-1 gap-0.5">
        {values.map((value) => (
          <RichText key={value.tex} color="muted">
            {createProse(value).rich}
          </RichText>
        ))}
      </View>
    </View>
  );
}
