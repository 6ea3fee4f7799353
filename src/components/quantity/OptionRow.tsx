import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

type OptionRowProps = {
  title: string;
  detail: string;
  /** Keeps `detail` beside a long title, which wraps. Otherwise `detail` moves below it. */
  isDetailShort?: boolean;
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

/** One choice in a sheet of units or values. */
export function OptionRow({
  title,
  detail,
  isDetailShort = false,
  isSelected,
  ...props
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-button flex-row items-center gap-3 rounded-field px-4 py-2 ${isSelected ? 'bg-panel' : 'bg-transparent'}`}
      {...props}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <RichText font="semibold" className={isDetailShort ? 'flex-1' : ''}>
          {title}
        </RichText>
        <RichText variant="caption" color="muted">
          {detail}
        </RichText>
      </View>
      <View className="w-5">{isSelected && <Icon name="checkmark" color="link" />}</View>
    </Touchable>
  );
}
