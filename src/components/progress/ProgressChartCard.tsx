import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { TabStrip } from '@/components/ui/TabStrip';

import { AccuracyChart } from './AccuracyChart';
import { ActivityChart } from './ActivityChart';
import { MisconceptionChart } from './MisconceptionChart';
import type { ProgressChartProps } from './progressChartProps';

const CHARTS = [
  { label: 'Accuracy', Chart: AccuracyChart },
  { label: 'Activity', Chart: ActivityChart },
  { label: 'Mistakes', Chart: MisconceptionChart },
];

export function ProgressChartCard(props: ProgressChartProps) {
  const [chartIndex, setChartIndex] = useState(0);
  const { Chart } = CHARTS[chartIndex];
  return (
    <Card className="gap-3">
      <Chart {...props} />
      <TabStrip
        label="Chart"
        indicatorEdge="top"
        options={CHARTS.map(({ label }, index) => ({ label, value: index }))}
        value={chartIndex}
        onChange={setChartIndex}
        className="-mb-3"
      />
    </Card>
  );
}
