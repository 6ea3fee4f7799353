import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { AssumptionList } from './AssumptionList';

type ModelIgnoresProps = { items: readonly string[]; title?: string };

export function ModelIgnores({ items, title = 'Model ignores' }: ModelIgnoresProps) {
  return (
    <Card variant="panel" className="gap-0.5">
      <Text variant="caption" font="semibold" color="yellow">
        {title}
      </Text>
      <AssumptionList items={items} />
    </Card>
  );
}
