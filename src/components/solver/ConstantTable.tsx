import { View } from 'react-native';

import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { searchConstants } from '@/content/solver/searchConstants';
import { printQuantity } from '@/domain/solver/worked/printQuantity';
import type { PhysicalConstant } from '@/domain/units/constants';
import { useCopyText } from '@/hooks/solver/useCopyText';

import { SearchableList } from './SearchableList';

const SOURCE_LABELS: Record<PhysicalConstant['source'], string> = {
  exact: 'Fixed by the SI',
  measured: 'CODATA 2022',
  convention: 'Agreed value',
  reference: 'Approximate',
};

function ConstantRow({ constant }: { constant: PhysicalConstant }) {
  const copyText = useCopyText();
  const { plain, speech } = printQuantity(constant.value, constant.unitId);
  return (
    <Touchable
      label={`${constant.name}, ${speech}`}
      accessibilityHint="Copies the value"
      onPress={() => copyText(plain)}
      className="flex-row items-center gap-3 border-b border-divider py-3"
    >
      <View className="min-h-touch min-w-touch items-center justify-center rounded-field bg-panel px-1">
        <MathView tex={constant.tex} fontSize={19} color="link" />
      </View>
      <View className="flex-1">
        <Text font="semibold">{constant.name}</Text>
        <RichText>{plain}</RichText>
        <Text variant="caption" color="muted">
          {SOURCE_LABELS[constant.source]}
        </Text>
      </View>
      <Icon name="copy-outline" size={16} color="muted" />
    </Touchable>
  );
}

export function ConstantTable() {
  return (
    <SearchableList
      noun="constants"
      hint="Try a name such as Planck or electron mass."
      listItems={searchConstants}
      renderItem={(constant) => <ConstantRow constant={constant} />}
    />
  );
}
