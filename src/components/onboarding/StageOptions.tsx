import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { STAGE_LABELS, STAGES, type Stage } from '@/domain/catalog/stages';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';
import type { AccentToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

const STAGE_ROWS: Record<Stage, { subtitle: string; icon: IconName; iconColor: AccentToken }> = {
  'middle-school': { subtitle: 'Ages 11–14 · first steps', icon: 'bulb', iconColor: 'yellow' },
  'high-school': { subtitle: 'Ages 14–18 · exam years', icon: 'rocket', iconColor: 'link' },
  'intro-university': { subtitle: 'First year · core courses', icon: 'school', iconColor: 'teal' },
  'advanced-university': {
    subtitle: 'Quantum, relativity & more',
    icon: 'planet',
    iconColor: 'coral',
  },
};

type StageOptionsProps = { value: Stage | null; onChange: (stage: Stage) => void };

export function StageOptions({ value, onChange }: StageOptionsProps) {
  // Large text needs the width of the check mark, which then replaces the stage's icon.
  const isLargeText = useTotalTextScale() > 1;
  return (
    <View role="radiogroup" aria-label="Stage" className="gap-3">
      {STAGES.map((stage) => {
        const isSelected = stage === value;
        return (
          <ListRow
            key={stage}
            {...STAGE_ROWS[stage]}
            icon={isSelected && isLargeText ? 'checkmark-circle' : STAGE_ROWS[stage].icon}
            role="radio"
            aria-checked={isSelected}
            title={STAGE_LABELS[stage]}
            variant={isSelected ? 'selected' : 'outlined'}
            trailing={
              isSelected && !isLargeText && <Icon name="checkmark-circle" size={24} color="link" />
            }
            onPress={() => onChange(stage)}
          />
        );
      })}
    </View>
  );
}
