import { View } from 'react-native';

import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';

type ScoreHeaderProps = {
  caption: string;
  title: string;
  detail: string;
  count: number;
  totalCount: number;
  /** Completes the spoken form "2 of 5 ...". */
  countLabel: string;
};

/** Three lines of text beside a ring, for use on a GradientCard. */
export function ScoreHeader({
  caption,
  title,
  detail,
  count,
  totalCount,
  countLabel,
}: ScoreHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" color="onBrand">
          {caption}
        </Text>
        <Text role="heading" variant="subtitle" color="onBrand">
          {title}
        </Text>
        <Text variant="caption" color="onBrand">
          {detail}
        </Text>
      </View>
      <ProgressRing
        progress={totalCount > 0 ? count / totalCount : 0}
        size={72}
        color="onBrand"
        label={`${count} of ${totalCount} ${countLabel}`}
      >
        <Text font="semibold" color="onBrand" maxFontSizeMultiplier={1.3}>
          {count}/{totalCount}
        </Text>
      </ProgressRing>
    </View>
  );
}
