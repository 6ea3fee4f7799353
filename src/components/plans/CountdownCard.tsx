import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import { formatCountdown } from '@/domain/plans/formatCountdown';
import { formatDay } from '@/domain/text/formatDay';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { PlanProgressRing } from './PlanProgressRing';
import type { ScheduleProps } from './scheduleProps';

type CountdownCardProps = ScheduleProps & {
  planName?: string;
  detail?: string;
  footer?: ReactNode;
};

export function CountdownCard({
  tasks,
  testDate,
  today,
  planName,
  detail,
  footer,
}: CountdownCardProps) {
  const isLargeText = useTotalTextScale() > 1;
  return (
    <GradientCard className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {planName ? (
            <Text variant="caption" color="onBrand">
              {planName}
            </Text>
          ) : null}
          <Text variant={isLargeText ? 'subtitle' : 'title'} color="onBrand">
            {formatCountdown(testDate, today)}
          </Text>
          <Text variant="caption" color="onBrand">
            {formatDay(testDate, today)}
          </Text>
          {detail ? (
            <Text variant="caption" color="onBrand">
              {detail}
            </Text>
          ) : null}
        </View>
        <PlanProgressRing tasks={tasks} variant="card" />
      </View>
      {footer ? <View className="-mb-1.5 border-t border-onBrand/20 pt-3">{footer}</View> : null}
    </GradientCard>
  );
}
