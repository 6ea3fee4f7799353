import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

type FindButtonProps = { variableName: string; isSelected: boolean; onPress: () => void };

export function FindButton({ variableName, isSelected, onPress }: FindButtonProps) {
  return (
    <Touchable
      role="radio"
      label={`Find ${variableName}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-w-button items-center justify-center rounded-field px-2.5 ${isSelected ? 'bg-brand' : 'bg-panel'}`}
    >
      <Text variant="caption" font="medium" color={isSelected ? 'onBrand' : 'muted'}>
        Find
      </Text>
    </Touchable>
  );
}
