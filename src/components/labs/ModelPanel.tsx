import { ModelIgnores } from '@/components/formula/ModelIgnores';
import { MathView } from '@/components/math/MathView';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { LabSession } from '@/hooks/labs/useLabSession';

export function ModelPanel({ session: { lab, params } }: { session: LabSession }) {
  return (
    <>
      <ModelIgnores items={lab.getIgnoredEffects(params)} />
      <Card className="gap-3">
        <SectionHeader title="Equations" />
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
