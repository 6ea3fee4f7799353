import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { AccentToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export type AboutSectionProps = {
  title: string;
  icon: IconName;
  color: AccentToken;
  paragraphs: string[];
};

export function AboutSection({ title, icon, color, paragraphs }: AboutSectionProps) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="muted">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
