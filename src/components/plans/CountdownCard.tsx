import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import type { ExamPlan } from '@/domain/records/examPlan';
import { formatDay } from '@/domain/text/formatDay';
import { useToday } from '@/hooks/useToday';

import { PlanProgressRing } from './PlanProgressRing';

export function CountdownCard({ plan, caption }: { plan: ExamPlan; caption: string }) {
  const today = useToday();
  return (
    <GradientCard className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" color="onBrand" numberOfLines={2}>
          {caption}
        </Text>
        <Text variant="title" color="onBrand">
          {formatCountdown(plan.testDate, today)}
        </Text>
        <Text variant="caption" color="onBrand">
          {formatDay(plan.testDate, today)}
        </Text>
      </View>
      <PlanProgressRing planId={plan.id} variant="card" />
    </GradientCard>
  );
}
