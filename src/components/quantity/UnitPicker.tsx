import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { formatUnit, formatUnitSpeech } from '@/domain/units/formatUnit';
import { usePickerSheet } from '@/hooks/quantity/usePickerSheet';

import { OptionRow } from './OptionRow';

const NO_UNIT_TEXT = 'no unit';

type UnitPickerProps = {
  /** Titles the sheet and names the button for a screen reader. */
  label: string;
  unitIds: readonly string[];
  value: string;
  onChange: (unitId: string) => void;
  color?: 'foreground' | 'link' | 'onBrand';
};

export function UnitPicker({
  label,
  unitIds,
  value,
  onChange,
  color = 'foreground',
}: UnitPickerProps) {
  const { isOpen, openSheet, closeSheet } = usePickerSheet();
  const options = unitIds.includes(value) ? unitIds : [value, ...unitIds];
  if (options.length === 1 && formatUnit(value) === '') return null;

  return (
    <>
      <Touchable
        label={`${label}: ${formatUnitSpeech(value) || NO_UNIT_TEXT}`}
        className="min-h-touch min-w-touch justify-center"
        onPress={openSheet}
      >
        <View
          className={`min-h-9 flex-row items-center justify-center gap-1 rounded-[10px] px-2.5 ${color === 'onBrand' ? 'bg-onBrand/20' : 'bg-panel'}`}
        >
          <RichText font="medium" color={color}>
            {formatUnit(value) || NO_UNIT_TEXT}
          </RichText>
          <Icon name="chevron-down" size={14} color={color} />
        </View>
      </Touchable>
      <Sheet isOpen={isOpen} title={label} onClose={closeSheet}>
        <View role="radiogroup" aria-label="Units">
          {options.map((unitId) => (
            <OptionRow
              key={unitId}
              title={formatUnit(unitId) || NO_UNIT_TEXT}
              detail={formatUnitSpeech(unitId)}
              label={formatUnitSpeech(unitId) || NO_UNIT_TEXT}
              isSelected={unitId === value}
              onPress={() => {
                closeSheet();
                onChange(unitId);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
