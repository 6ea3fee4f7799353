import { LabCard } from '@/components/labs/LabCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { LAB_TYPES } from '@/domain/catalog/labTypes';
import { LAB_REGISTRY } from '@/domain/labs/labRegistry';
import type { ScreenProps } from '@/navigation/routes';

export function LabListScreen({ navigation }: ScreenProps<'LabList'>) {
  return (
    <Screen>
      <ScreenTitle title="Labs" />
      {LAB_TYPES.map((labType) => (
        <LabCard
          key={labType}
          lab={LAB_REGISTRY[labType]}
          onOpen={(presetId) => navigation.navigate('Lab', { labType, presetId })}
        />
      ))}
    </Screen>
  );
}
