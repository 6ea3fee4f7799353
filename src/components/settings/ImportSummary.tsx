import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ENTITY_LABELS } from '@/domain/export/entityLabels';
import type { ImportCount, ImportPlan } from '@/domain/export/planImport';

function describeCount({ addedCount, updatedCount }: ImportCount): string {
  return [addedCount > 0 && `${addedCount} new`, updatedCount > 0 && `${updatedCount} updated`]
    .filter(Boolean)
    .join(', ');
}

export function ImportSummary({ plan }: { plan: ImportPlan }) {
  const rows = plan.counts.map((count) => ({
    label: ENTITY_LABELS[count.entity],
    value: describeCount(count),
  }));
  if (plan.changesSettings) rows.push({ label: ENTITY_LABELS.settings, value: 'From the file' });

  return (
    <>
      <Card variant="panel" className="gap-2">
        {rows.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text>{label}</Text>
            <Text font="semibold" color="teal">
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="muted">
        Your progress on this phone stays. Nothing is deleted.
      </Text>
    </>
  );
}
