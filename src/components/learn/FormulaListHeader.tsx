import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatCount } from '@/domain/text/formatCount';

type FormulaListHeaderProps = {
  formulaCount: number;
  hasDetails: boolean;
  onToggleDetails: () => void;
};

export function FormulaListHeader({
  formulaCount,
  hasDetails,
  onToggleDetails,
}: FormulaListHeaderProps) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-2">
      <SectionHeader title={formatCount(formulaCount, 'formula')} />
      <Button
        variant="link"
        label={hasDetails ? 'Hide details' : 'Show details'}
        onPress={onToggleDetails}
      />
    </View>
  );
}
