import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { Text } from '@/components/ui/Text';
import type { NumericQuestion } from '@/domain/practice/question';
import { listReferenceValues } from '@/domain/practice/solution/listReferenceValues';

const VALUE_FONT_SIZE = 16;

export function ReferenceValues({ question }: { question: NumericQuestion }) {
  const values = listReferenceValues(question);
  if (values.length === 0) return null;
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-panel px-4 py-2.5">
      <Text variant="caption" color="muted">
        Use
      </Text>
      <View className="flex-1 gap-1.5">
        {values.map(({ tex, speech }) => (
          <MathView key={tex} tex={tex} label={speech} fontSize={VALUE_FONT_SIZE} align="left" />
        ))}
      </View>
    </View>
  );
}
