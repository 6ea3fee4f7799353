import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { listStarterEquationSets } from '@/content/solver/starterModels';
import { useAppStore } from '@/contexts/StoreContext';
import type { EquationSet } from '@/domain/solver/equationSet';

import { SituationRow } from './SituationRow';

type MultiStepIntroProps = { onBrowse: () => void; onSelect: (equationSet: EquationSet) => void };

/** Multi-step mode before a situation is chosen. */
export function MultiStepIntro({ onBrowse, onSelect }: MultiStepIntroProps) {
  const stage = useAppStore((state) => state.settings.stage);
  return (
    <>
      <EmptyState
        icon="git-branch"
        title="Know some values, need another?"
        message="Pick the situation and fill in what you know. Fulcrum chains the formulas for you."
        action={{ label: 'Choose a situation', onPress: onBrowse }}
      />
      <SectionHeader title="Or start with one of these" />
      <View>
        {listStarterEquationSets(stage).map((equationSet) => (
          <SituationRow
            key={equationSet.id}
            equationSet={equationSet}
            onPress={() => onSelect(equationSet)}
          />
        ))}
      </View>
    </>
  );
}
