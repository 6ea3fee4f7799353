import { RichText } from '@/components/math/RichText';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

type ModelIgnoresProps = { items: readonly string[]; title?: string };

export function ModelIgnores({ items, title = 'Model ignores' }: ModelIgnoresProps) {
  return (
    <Card variant="panel" className="gap-0.5">
      <Text variant="caption" font="semibold" color="yellow">
        {title}
      </Text>
      <RichText variant="caption" color="muted">
        {items.join(' · ')}
      </RichText>
    </Card>
  );
}
