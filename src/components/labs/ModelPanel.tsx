import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { LabSession } from '@/hooks/labs/useLabSession';

export function ModelPanel({ session: { lab, params } }: { session: LabSession }) {
  return (
    <>
      <Card variant="panel" className="gap-1">
        <Text role="heading" font="semibold" color="yellow">
          Model ignores
        </Text>
        {lab.getIgnoredEffects(params).map((effect) => (
          <View key={effect} className="flex-row gap-2">
            <Text aria-hidden color="muted">
              •
            </Text>
            <Text className="flex-1">{effect}</Text>
          </View>
        ))}
      </Card>
      <Card className="gap-3">
        <SectionHeader title="What it runs on" />
        {lab.getEquations(params).map((tex) => (
          <MathView key={tex} tex={tex} fontSize={19} />
        ))}
        <Text variant="caption" color="muted">
          {lab.fixedValues} Time advances in steps of 1/240 s, so results do not depend on how fast
          your phone is.
        </Text>
      </Card>
    </>
  );
}
